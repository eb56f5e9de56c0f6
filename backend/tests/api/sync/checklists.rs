//! Checks on a walk whose checklist requires "lock" and offers "light".

use super::prelude::*;

async fn replay_checklist(device: &Device, result: &str, item_results: Value) -> Vec<String> {
    let walk_id = Uuid::new_v4();
    device
        .apply_items([build_checklist_walk_start(walk_id)])
        .await;
    let fields = json!({ "itemResults": item_results });
    device
        .replay_items([merge_payload(device.build_check(walk_id, result), fields)])
        .await
}

#[rstest]
#[case::passed(json!({ "lock": "pass" }), "applied")]
#[case::not_applicable(json!({ "lock": "na" }), "applied")]
#[case::only_optional_item(json!({ "light": "pass" }), "checklist_incomplete")]
#[case::no_answers(json!({}), "checklist_incomplete")]
#[sqlx::test]
async fn ok_needs_every_required_item_answered(
    #[case] item_results: Value,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    assert_eq!(
        replay_checklist(&device, "ok", item_results).await,
        [expected]
    );
}

#[rstest]
#[sqlx::test]
async fn other_results_need_no_answers(
    #[values("issue", "unchecked")] result: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    assert_eq!(
        replay_checklist(&device, result, json!({})).await,
        ["applied"]
    );
}

#[rstest]
#[sqlx::test]
async fn failed_item_makes_the_unit_an_issue(
    #[values("ok", "unchecked")] result: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    replay_checklist(&device, result, json!({ "light": "fail" })).await;

    assert_eq!(
        device.pull_first_page().await.unit_checks[0].result,
        CheckResult::Issue
    );
}

#[sqlx::test]
async fn answers_are_stored(pool: PgPool) {
    let device = Device::start(pool).await;
    let item_results = json!({ "lock": "pass", "light": "na" });

    replay_checklist(&device, "ok", item_results.clone()).await;

    assert_eq!(
        json!(device.pull_first_page().await.unit_checks[0].item_results),
        item_results
    );
}

#[sqlx::test]
async fn answer_to_an_unknown_item_is_rejected(pool: PgPool) {
    let device = Device::start(pool).await;

    let outcomes = replay_checklist(&device, "issue", json!({ "roof\u{0}": "fail" })).await;

    assert_eq!(outcomes, ["invalid_request"]);
}

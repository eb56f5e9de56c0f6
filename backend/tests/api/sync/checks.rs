use super::prelude::*;

const STORED_RESULTS: &str = "SELECT result::text FROM unit_checks";

async fn check_one_unit_in_one_batch(device: &Device, results: [&str; 3]) {
    let walk = device.start_walk().await;
    let checks = results.map(|result| device.build_check(walk.id, result));
    device.apply_items(checks).await;
}

#[sqlx::test]
async fn unit_repeated_in_a_batch_stores_only_its_last_check(pool: PgPool) {
    let device = Device::start(pool).await;

    check_one_unit_in_one_batch(&device, ["ok", "unchecked", "issue"]).await;

    assert_eq!(device.app.query_strings(STORED_RESULTS).await, ["issue"]);
}

#[sqlx::test]
async fn unit_repeated_in_a_batch_is_audited_every_time(pool: PgPool) {
    let device = Device::start(pool).await;

    check_one_unit_in_one_batch(&device, ["ok", "unchecked", "issue"]).await;

    assert_eq!(device.app.count_events("unit.checked").await, 3);
}

#[sqlx::test]
async fn last_check_to_arrive_wins_whatever_its_device_time(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device
        .apply_items([device.build_check(walk.id, "ok")])
        .await;
    let check = set_device_time(device.build_check(walk.id, "issue"), "1980-01-01T00:00:00Z");

    device.apply_items([check]).await;

    assert_eq!(device.app.query_strings(STORED_RESULTS).await, ["issue"]);
}

#[sqlx::test]
async fn rejected_check_does_not_replace_an_earlier_one_in_its_batch(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let unknown_item = json!({ "itemResults": { "unknown": "pass" } });
    let invalid_check = merge_payload(device.build_check(walk.id, "issue"), unknown_item);

    device
        .replay_items([device.build_check(walk.id, "ok"), invalid_check])
        .await;

    assert_eq!(device.app.query_strings(STORED_RESULTS).await, ["ok"]);
}

async fn check_deleted_unit(device: &Device, result: &str) {
    let check = device.build_check(device.start_walk().await.id, result);
    device
        .app
        .execute_sql("UPDATE units SET deleted = true")
        .await;
    device.apply_items([check]).await;
}

#[sqlx::test]
async fn check_of_a_deleted_unit_is_stored(pool: PgPool) {
    let device = Device::start(pool).await;

    check_deleted_unit(&device, "ok").await;

    assert_eq!(device.app.query_strings(STORED_RESULTS).await, ["ok"]);
}

#[sqlx::test]
async fn check_of_a_deleted_unit_is_audited(pool: PgPool) {
    let device = Device::start(pool).await;

    check_deleted_unit(&device, "ok").await;

    assert_eq!(device.app.count_events("unit.checked").await, 1);
}

#[rstest]
#[case("issue", vec![IssueReason::Pests, IssueReason::Leak])]
#[case("ok", vec![])]
#[case("unchecked", vec![])]
#[sqlx::test]
async fn only_an_issue_keeps_its_distinct_reasons(
    #[case] result: &str,
    #[case] expected: Vec<IssueReason>,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let check = device.build_check(device.start_walk().await.id, result);
    let reasons = json!({ "issueReasons": ["pests", "leak", "pests"] });

    device.apply_items([merge_payload(check, reasons)]).await;

    assert_eq!(
        device.pull_first_page().await.unit_checks[0].issue_reasons,
        expected
    );
}

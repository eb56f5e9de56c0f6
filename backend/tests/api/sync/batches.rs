//! An invalid item affects only itself.

use super::prelude::*;
use crate::support::{JsonResponse, send_request};

#[rstest]
#[case::unknown_kind("kind", json!("unit.paint"))]
#[case::null_character_in_kind("kind", json!("unit\u{0}check"))]
#[case::payload_of_wrong_type("payload", json!(7))]
#[case::missing_payload_fields("payload", json!({}))]
#[case::invalid_device_time("deviceAt", json!("yesterday"))]
#[case::device_time_out_of_range("deviceAt", json!("-9999-01-01T00:00:00Z"))]
#[sqlx::test]
async fn invalid_item_is_rejected_between_applied_items(
    #[case] field: &str,
    #[case] value: Value,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let mut items = device.build_checks(device.start_walk().await.id, &["ok"; 3]);
    items[1][field] = value;

    let outcomes = device.replay_items(items).await;

    assert_eq!(outcomes, ["applied", "invalid_request", "applied"]);
    assert_eq!(device.app.count_rows("unit_checks").await, 2);
}

#[sqlx::test]
async fn null_character_and_lone_surrogate_do_not_fail_a_valid_note(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let notes = ["a\u{0}b", "SURROGATE", "Door bent"].map(|text| build_note_add(&walk.owner, text));
    let items_json = json!(notes).to_string().replace("SURROGATE", r"\ud83d");

    let outcomes = device.replay_json(&items_json).await;

    assert_eq!(outcomes, ["invalid_text", "invalid_request", "applied"]);
}

#[sqlx::test]
async fn item_without_an_id_has_no_result(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = [
        json!(null),
        json!({ "id": 7 }),
        build_task_create(Uuid::new_v4()),
    ];

    assert_eq!(device.replay_items(items).await, ["applied"]);
}

#[sqlx::test]
async fn unknown_payload_field_is_ignored(pool: PgPool) {
    let device = Device::start(pool).await;
    let item = merge_payload(build_task_create(Uuid::new_v4()), json!({ "newField": 1 }));

    assert_eq!(device.replay_items([item]).await, ["applied"]);
}

#[sqlx::test]
async fn items_are_applied_in_request_order(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = Uuid::new_v4();
    let items = [
        device.build_check(walk_id, "ok"),
        build_walk_start(walk_id),
        device.build_check(walk_id, "ok"),
        build_walk_complete(walk_id),
        device.build_check(walk_id, "ok"),
    ];

    let outcomes = device.replay_items(items).await;

    assert_eq!(
        outcomes,
        [
            "walk_not_found",
            "applied",
            "applied",
            "applied",
            "walk_completed"
        ]
    );
}

#[sqlx::test]
async fn unassigned_facility_rejects_each_item(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.set_assigned(false).await;

    let outcomes = device
        .replay_items(device.build_checks(walk.id, &["ok"; 2]))
        .await;

    assert_eq!(outcomes, ["facility_not_assigned"; 2]);
}

/// Sends a check and a note while the note's insertion fails. Returns the items and the response.
async fn send_batch_during_database_failure(device: &Device) -> ([Value; 2], JsonResponse) {
    let walk = device.start_walk().await;
    let items = [
        device.build_check(walk.id, "ok"),
        build_note_add(&walk.owner, "Door bent"),
    ];
    let add_fault = "ALTER TABLE notes ADD CONSTRAINT injected_fault CHECK (false)";
    device.app.execute_sql(add_fault).await;
    let response = device.send_items(&items).await;
    let remove_fault = "ALTER TABLE notes DROP CONSTRAINT injected_fault";
    device.app.execute_sql(remove_fault).await;
    (items, response)
}

#[sqlx::test]
async fn database_failure_fails_the_request(pool: PgPool) {
    let device = Device::start(pool).await;

    let (_, response) = send_batch_during_database_failure(&device).await;

    assert_eq!(response.get_error(), (500, "internal"));
}

#[sqlx::test]
async fn every_item_is_applied_on_retry_after_a_database_failure(pool: PgPool) {
    let device = Device::start(pool).await;
    let (items, _) = send_batch_during_database_failure(&device).await;

    assert_eq!(device.replay_items(items).await, ["applied"; 2]);
}

#[rstest]
#[case(0, StatusCode::OK)]
#[case(500, StatusCode::OK)]
#[case(501, StatusCode::PAYLOAD_TOO_LARGE)]
#[sqlx::test]
async fn batch_holds_up_to_500_items(
    #[case] item_count: usize,
    #[case] expected: StatusCode,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let items = Vec::from_iter((0..item_count).map(|_| device.build_check(walk.id, "ok")));

    assert_eq!(device.send_items(items).await.status, expected);
}

#[sqlx::test]
async fn body_over_one_mebibyte_is_refused(pool: PgPool) {
    let device = Device::start(pool).await;
    let items_json = json!(["x".repeat(1024 * 1024)]).to_string();

    let response = send_request(device.build_replay_request(&items_json)).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

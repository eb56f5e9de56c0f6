use chrono::TimeDelta;

use super::prelude::*;

const COPIED_UNIT_NUMBERS: &str = "SELECT number FROM walk_units ORDER BY sort_index";

/// Returns the counts of units, checked units and issues.
async fn get_last_walk_counts(device: &Device) -> (i32, i32, i32) {
    let walk = device.pull_first_page().await.facility.last_walk.unwrap();
    (walk.unit_count, walk.checked_count, walk.issue_count)
}

async fn start_walk_of_first_group(device: &Device) -> Uuid {
    let walk_id = Uuid::new_v4();
    let scope = json!({ "groupIds": [device.facility.group_id] });
    device
        .apply_items([merge_payload(build_walk_start(walk_id), scope)])
        .await;
    walk_id
}

#[sqlx::test]
async fn completion_keeps_the_device_time_beside_the_server_time(pool: PgPool) {
    let device = Device::start(pool).await;

    device.create_completed_walk(&[]).await;

    let walk = &device.pull_first_page().await.walks[0];
    assert_eq!(walk.completed_at, Some(device.app.clock.now()));
    assert_eq!(json!(walk.device_completed_at), DEVICE_AT);
}

#[sqlx::test]
async fn checked_count_includes_ok_and_issue(pool: PgPool) {
    let device = Device::start(pool).await;

    device
        .create_completed_walk(&["ok", "issue", "unchecked"])
        .await;

    assert_eq!(get_last_walk_counts(&device).await, (3, 2, 1));
}

#[sqlx::test]
async fn deleted_unit_is_not_counted(pool: PgPool) {
    let device = Device::start(pool).await;
    device
        .app
        .execute_sql("UPDATE units SET deleted = true WHERE number = '101'")
        .await;

    device.create_completed_walk(&["issue", "ok"]).await;

    assert_eq!(get_last_walk_counts(&device).await, (2, 1, 0));
}

#[sqlx::test]
async fn units_are_copied_in_walking_order(pool: PgPool) {
    let device = Device::start(pool).await;
    device.move_unit_to_new_group("101").await;

    device.create_completed_walk(&[]).await;

    assert_eq!(
        device.app.query_strings(COPIED_UNIT_NUMBERS).await,
        ["102", "103", "101"]
    );
}

#[sqlx::test]
async fn unit_outside_the_scope_is_not_copied(pool: PgPool) {
    let device = Device::start(pool).await;
    device.move_unit_to_new_group("101").await;
    let walk_id = start_walk_of_first_group(&device).await;

    device.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(
        device.app.query_strings(COPIED_UNIT_NUMBERS).await,
        ["102", "103"]
    );
}

#[sqlx::test]
async fn checked_unit_that_left_the_scope_is_counted(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = start_walk_of_first_group(&device).await;
    device
        .apply_items([device.build_check(walk_id, "issue")])
        .await;
    device.move_unit_to_new_group("101").await;

    device.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(get_last_walk_counts(&device).await, (3, 1, 1));
}

#[sqlx::test]
async fn second_completion_leaves_the_walk_unchanged(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;
    let expected_walks = device.pull_first_page().await.walks;
    device.app.clock.advance_by(TimeDelta::hours(1));

    device.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(device.pull_first_page().await.walks, expected_walks);
}

#[sqlx::test]
async fn second_completion_is_not_audited(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;

    device.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(device.app.count_events("walk.completed").await, 1);
}

#[sqlx::test]
async fn completed_walk_accepts_no_check_note_or_photo(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.apply_items([walk.completion]).await;
    let items = build_unit_items(walk.id, device.facility.unit_ids[0]);

    assert_eq!(device.replay_items(items).await, ["walk_completed"; 3]);
}

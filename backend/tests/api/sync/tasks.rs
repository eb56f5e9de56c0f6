use chrono::TimeDelta;

use super::prelude::*;

fn build_task(fields: Value) -> Value {
    merge_payload(build_task_create(Uuid::new_v4()), fields)
}

#[sqlx::test]
async fn task_is_returned_with_its_fields(pool: PgPool) {
    let device = Device::start(pool).await;
    let fields = json!({
        "unitId": device.facility.unit_ids[0],
        "walkId": device.start_walk().await.id,
        "title": "Fix <b>100%</b>",
        "description": "The latch\nis bent",
        "priority": "high",
        "dueDate": "2027-01-09",
    });

    device.apply_items([build_task(fields.clone())]).await;

    let task = json!(device.pull_first_page().await.tasks[0]);
    for (name, expected) in fields.as_object().unwrap() {
        assert_eq!(&task[name], expected, "{name}");
    }
}

#[rstest]
#[case::blank_title(json!({ "title": "  " }), "invalid_text")]
#[case::longest_title(json!({ "title": "é".repeat(120) }), "applied")]
#[case::title_too_long(json!({ "title": "é".repeat(121) }), "invalid_text")]
#[case::description_too_long(json!({ "description": "x".repeat(2_001) }), "invalid_text")]
#[sqlx::test]
async fn text_length_is_limited(
    #[case] fields: Value,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    assert_eq!(device.replay_items([build_task(fields)]).await, [expected]);
}

#[rstest]
#[case::synced_days_later("2027-01-04T15:00:00Z", "2027-01-04", "applied")]
#[case::already_tomorrow_in_utc("2027-01-05T05:59:00Z", "2027-01-04", "applied")]
#[case::past_local_midnight("2027-01-05T06:00:00Z", "2027-01-04", "due_date_in_past")]
#[case::nonexistent_date("2027-01-04T15:00:00Z", "2027-02-30", "invalid_request")]
#[case::year_out_of_range("2027-01-04T15:00:00Z", "+20270-01-04", "invalid_request")]
#[sqlx::test]
async fn due_date_is_validated_against_the_device_day_in_the_facility_timezone(
    #[case] device_at: &str,
    #[case] due_date: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let task = set_device_time(build_task(json!({ "dueDate": due_date })), device_at);

    assert_eq!(device.replay_items([task]).await, [expected]);
}

#[sqlx::test]
async fn task_of_a_discarded_walk_is_stored_without_a_walk(pool: PgPool) {
    let device = Device::start(pool).await;

    device
        .apply_items([build_task(json!({ "walkId": Uuid::new_v4() }))])
        .await;

    assert_eq!(device.pull_first_page().await.tasks[0].walk_id, None);
}

#[sqlx::test]
async fn task_of_a_completed_walk_keeps_its_walk(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&[]).await;

    device
        .apply_items([build_task(json!({ "walkId": walk_id }))])
        .await;

    assert_eq!(
        device.pull_first_page().await.tasks[0].walk_id,
        Some(walk_id)
    );
}

#[sqlx::test]
async fn first_completion_sets_the_user_and_server_time(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let task_id = device.create_task().await.id;
    let completed_at = device.app.clock.now();
    colleague.apply_items([build_task_complete(task_id)]).await;
    device.app.clock.advance_by(TimeDelta::hours(1));

    device.apply_items([build_task_complete(task_id)]).await;

    let task = &device.pull_first_page().await.tasks[0];
    assert_eq!(task.state, TaskState::Complete);
    assert_eq!(task.completed_by, Some(colleague.user.id));
    assert_eq!(task.completed_at, Some(completed_at));
}

#[sqlx::test]
async fn later_completion_keeps_its_note_and_photo(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let task = device.create_task().await;
    colleague.apply_items([build_task_complete(task.id)]).await;
    let items = [
        build_photo_add(Uuid::new_v4(), &task.owner),
        build_note_add(&task.owner, "Replaced"),
        task.completion,
    ];

    device.apply_items(items).await;

    let page = device.pull_first_page().await;
    assert_eq!((page.notes.len(), page.photos.len()), (1, 1));
}

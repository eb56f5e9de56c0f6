use super::prelude::*;

#[sqlx::test]
async fn changes_during_a_walk_are_in_its_audit_trail_in_order(pool: PgPool) {
    let device = Device::start(pool).await;
    let earlier_task = device.create_task().await;
    let walk = device.start_walk().await;
    let photo_id = Uuid::new_v4();
    let items = [
        device.build_check(walk.id, "issue"),
        build_note_add(&walk.owner, "Door bent"),
        build_photo_add(photo_id, &walk.owner),
        build_photo_delete(photo_id, &walk.owner),
        merge_payload(
            build_task_create(Uuid::new_v4()),
            json!({ "walkId": walk.id }),
        ),
        earlier_task.completion,
        walk.completion,
    ];

    device.apply_items(items).await;

    let sql =
        "SELECT action::text FROM audit_events WHERE walk_id IS NOT NULL ORDER BY sequence_number";
    let expected = [
        "walk.started",
        "unit.checked",
        "note.added",
        "photo.added",
        "photo.deleted",
        "task.created",
        "task.completed",
        "walk.completed",
    ];
    assert_eq!(device.app.query_strings(sql).await, expected);
}

#[sqlx::test]
async fn event_holds_the_user_the_server_time_and_the_device_time(pool: PgPool) {
    let device = Device::start(pool.clone()).await;

    device.start_walk().await;

    let event = sqlx::query_as("SELECT user_id, at, device_at FROM audit_events")
        .fetch_one(&pool)
        .await;
    let device_at: chrono::DateTime<chrono::Utc> = DEVICE_AT.parse().unwrap();
    assert_eq!(
        (device.user.id, device.app.clock.now(), device_at),
        event.unwrap()
    );
}

#[sqlx::test]
async fn every_task_event_requires_the_tasks_permission(pool: PgPool) {
    let device = Device::start(pool).await;
    let task = device.create_task().await;
    let deletion = build_photo_delete(device.add_photo(&task.owner).await, &task.owner);

    device
        .apply_items([
            deletion,
            build_note_add(&task.owner, "Replaced"),
            task.completion,
        ])
        .await;

    let sql = "SELECT required_permission::text FROM audit_events";
    assert_eq!(device.app.query_strings(sql).await, ["tasks"; 5]);
}

#[sqlx::test]
async fn report_setting_is_audited_as_it_was_stored(pool: PgPool) {
    let device = Device::start(pool).await;
    let update = build_report_setting_update(&[" Owner@example.com", "owner@example.com"]);

    device.apply_items([update]).await;

    let sql = "SELECT jsonb_array_elements_text(details -> 'recipients') FROM audit_events";
    assert_eq!(device.app.query_strings(sql).await, ["owner@example.com"]);
}

#[sqlx::test]
async fn rejected_item_is_not_audited(pool: PgPool) {
    let device = Device::start(pool).await;

    let outcomes = device
        .replay_items([build_report_setting_update(&["not an address"])])
        .await;

    assert_eq!(outcomes, ["invalid_recipient"]);
    assert_eq!(device.app.count_rows("audit_events").await, 0);
}

#[rstest]
#[case::update("UPDATE audit_events SET at = now()")]
#[case::delete("DELETE FROM audit_events")]
#[case::truncate("TRUNCATE audit_events")]
#[sqlx::test]
async fn events_cannot_be_changed(#[case] sql: &'static str, #[ignore] pool: PgPool) {
    Device::start(pool.clone()).await.start_walk().await;

    let error = sqlx::query(sql).execute(&pool).await.unwrap_err();

    assert!(error.to_string().contains("append-only"), "{error}");
}

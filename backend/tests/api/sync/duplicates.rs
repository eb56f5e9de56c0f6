//! A repeated item returns its first result and has no second effect.

use futures_util::future::join_all;

use super::prelude::*;

fn build_items_of_every_kind(device: &Device) -> Vec<Value> {
    let [walk_id, task_id, photo_id] = std::array::from_fn(|_| Uuid::new_v4());
    let owner = build_task_owner(task_id);
    vec![
        build_report_setting_update(&["manager@example.com"]),
        build_walk_start(walk_id),
        device.build_check(walk_id, "ok"),
        build_task_create(task_id),
        build_note_add(&owner, "Part ordered"),
        build_photo_add(photo_id, &owner),
        build_photo_delete(photo_id, &owner),
        build_task_complete(task_id),
        build_walk_complete(walk_id),
    ]
}

#[sqlx::test]
async fn repeated_item_of_every_kind_is_a_duplicate(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = build_items_of_every_kind(&device);
    device.apply_items(&items).await;

    let outcomes = device.replay_items(&items).await;

    assert_eq!(outcomes, ["duplicate"; 9]);
    assert_eq!(device.app.count_rows("audit_events").await, 9);
}

/// Sends one note in five concurrent requests, and returns their outcomes in sorted order.
async fn replay_note_concurrently(device: &Device) -> Vec<String> {
    let walk = device.start_walk().await;
    let items = [build_note_add(&walk.owner, "Door bent")];
    let replays = (0..5).map(|_| device.replay_items(&items));
    let mut outcomes = join_all(replays).await.concat();
    outcomes.sort();
    outcomes
}

#[sqlx::test]
async fn concurrent_repeats_of_a_note_are_duplicates(pool: PgPool) {
    let device = Device::start(pool).await;

    let outcomes = replay_note_concurrently(&device).await;

    assert_eq!(
        outcomes,
        [
            "applied",
            "duplicate",
            "duplicate",
            "duplicate",
            "duplicate"
        ]
    );
}

#[sqlx::test]
async fn concurrently_repeated_note_is_stored_once(pool: PgPool) {
    let device = Device::start(pool).await;

    replay_note_concurrently(&device).await;

    assert_eq!(device.app.count_rows("notes").await, 1);
}

#[sqlx::test]
async fn concurrently_repeated_note_is_audited_once(pool: PgPool) {
    let device = Device::start(pool).await;

    replay_note_concurrently(&device).await;

    assert_eq!(device.app.count_events("note.added").await, 1);
}

#[sqlx::test]
async fn item_repeated_within_its_batch_is_a_duplicate(pool: PgPool) {
    let device = Device::start(pool).await;
    let check = device.build_check(device.start_walk().await.id, "ok");

    let outcomes = device.replay_items([check.clone(), check]).await;

    assert_eq!(outcomes, ["applied", "duplicate"]);
    assert_eq!(device.app.count_events("unit.checked").await, 1);
}

#[sqlx::test]
async fn repeated_check_does_not_undo_a_later_one(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let items = ["ok", "issue"].map(|result| device.build_check(walk.id, result));
    device.apply_items(&items).await;

    device.replay_items(&items[..1]).await;

    assert_eq!(
        device.pull_first_page().await.unit_checks[0].result,
        CheckResult::Issue
    );
}

#[sqlx::test]
async fn tenth_photo_repeated_after_completion_is_a_duplicate(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.add_photos(&walk.owner, 9).await;
    let tenth_photo = build_photo_add(Uuid::new_v4(), &walk.owner);
    device
        .apply_items([tenth_photo.clone(), walk.completion])
        .await;

    assert_eq!(device.replay_items([tenth_photo]).await, ["duplicate"]);
}

#[sqlx::test]
async fn applied_item_is_a_duplicate_after_the_facility_is_unassigned(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = [build_task_create(Uuid::new_v4())];
    device.apply_items(&items).await;
    device.set_assigned(false).await;

    assert_eq!(device.replay_items(&items).await, ["duplicate"]);
}

/// Returns an item that was rejected while the facility was unassigned.
async fn reject_item_temporarily(device: &Device) -> Value {
    let item = build_task_create(Uuid::new_v4());
    device.set_assigned(false).await;
    device.replay_items([item.clone()]).await;
    device.set_assigned(true).await;
    item
}

#[sqlx::test]
async fn rejected_item_stays_rejected_under_its_id(pool: PgPool) {
    let device = Device::start(pool).await;
    let item = reject_item_temporarily(&device).await;

    assert_eq!(device.replay_items([item]).await, ["facility_not_assigned"]);
}

#[sqlx::test]
async fn rejected_item_is_applied_under_a_new_id(pool: PgPool) {
    let device = Device::start(pool).await;
    let item = reject_item_temporarily(&device).await;

    assert_eq!(
        device.replay_items([copy_with_new_id(&item)]).await,
        ["applied"]
    );
}

#[sqlx::test]
async fn item_id_of_another_user_is_not_a_duplicate(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let items = [build_report_setting_update(&["manager@example.com"])];
    device.apply_items(&items).await;

    assert_eq!(colleague.replay_items(&items).await, ["applied"]);
}

fn build_record_items() -> [Value; 4] {
    let task_id = Uuid::new_v4();
    let owner = build_task_owner(task_id);
    [
        build_walk_start(Uuid::new_v4()),
        build_task_create(task_id),
        build_note_add(&owner, "Part ordered"),
        build_photo_add(Uuid::new_v4(), &owner),
    ]
}

#[sqlx::test]
async fn same_record_under_a_new_item_id_has_no_second_effect(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = build_record_items();
    device.apply_items(&items).await;

    let outcomes = device
        .replay_items(items.each_ref().map(copy_with_new_id))
        .await;

    assert_eq!(outcomes, ["applied"; 4]);
    assert_eq!(device.app.count_rows("audit_events").await, 4);
}

#[sqlx::test]
async fn record_id_of_another_user_is_a_conflict(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let items = build_record_items();
    device.apply_items(&items).await;

    assert_eq!(colleague.replay_items(&items).await, ["id_conflict"; 4]);
}

#[sqlx::test]
async fn note_id_with_other_text_is_a_conflict(pool: PgPool) {
    let device = Device::start(pool).await;
    let note = build_note_add(&device.start_walk().await.owner, "Door bent");
    let other_note = merge_payload(copy_with_new_id(&note), json!({ "text": "Roof leaks" }));

    assert_eq!(
        device.replay_items([note, other_note]).await,
        ["applied", "id_conflict"]
    );
}

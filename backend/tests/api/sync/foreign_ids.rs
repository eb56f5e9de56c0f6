//! Payloads that name records of another facility or another user's walk.

use super::prelude::*;

fn build_items_for_walk(device: &Device, walk_id: Uuid) -> Vec<Value> {
    let mut items = build_unit_items(walk_id, device.facility.unit_ids[0]).to_vec();
    items.push(merge_payload(
        build_task_create(Uuid::new_v4()),
        json!({ "walkId": walk_id }),
    ));
    items.push(build_walk_complete(walk_id));
    items
}

#[sqlx::test]
async fn walk_of_a_colleague_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device
        .create_colleague(ALL_PERMISSIONS)
        .await
        .start_walk()
        .await;

    let outcomes = device
        .replay_items(build_items_for_walk(&device, walk.id))
        .await;

    assert_eq!(outcomes, ["walk_not_found"; 5]);
}

#[sqlx::test]
async fn own_walk_at_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.app.create_facility(1).await;
    device
        .app
        .execute_sql(
            "UPDATE walks SET facility_id = f.id FROM facilities f WHERE f.id <> facility_id",
        )
        .await;

    let outcomes = device
        .replay_items(build_items_for_walk(&device, walk.id))
        .await;

    assert_eq!(outcomes, ["walk_not_found"; 5]);
}

#[sqlx::test]
async fn unit_of_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let unit_id = device.app.create_facility(1).await.unit_ids[0];
    let mut items = build_unit_items(device.start_walk().await.id, unit_id).to_vec();
    items.push(merge_payload(
        build_task_create(Uuid::new_v4()),
        json!({ "unitId": unit_id }),
    ));

    assert_eq!(device.replay_items(items).await, ["unit_not_found"; 4]);
}

#[sqlx::test]
async fn group_of_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let scope = json!({ "groupIds": [device.app.create_facility(1).await.group_id] });

    let outcomes = device
        .replay_items([merge_payload(build_walk_start(Uuid::new_v4()), scope)])
        .await;

    assert_eq!(outcomes, ["not_found"]);
}

#[sqlx::test]
async fn task_of_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let task = device
        .create_user_at_other_facility()
        .await
        .create_task()
        .await;
    let items = [
        build_note_add(&task.owner, "Part ordered"),
        build_photo_add(Uuid::new_v4(), &task.owner),
        task.completion,
    ];

    assert_eq!(device.replay_items(items).await, ["task_not_found"; 3]);
}

#[sqlx::test]
async fn photo_of_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device
        .create_user_at_other_facility()
        .await
        .create_pending_photo()
        .await;
    let deletion = build_photo_delete(photo_id, &device.start_walk().await.owner);

    assert_eq!(device.replay_items([deletion]).await, ["photo_not_found"]);
}

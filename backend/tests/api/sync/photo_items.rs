//! `photo.add` and `photo.delete`, whose rules are the same for units and tasks.

use super::prelude::*;

#[rstest]
#[sqlx::test]
async fn eleventh_photo_is_rejected(
    #[values("unitCheck", "task")] owner_type: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let owner = device.create_owner(owner_type).await.owner;
    device.add_photos(&owner, 10).await;

    let outcomes = device
        .replay_items([build_photo_add(Uuid::new_v4(), &owner)])
        .await;

    assert_eq!(outcomes, ["photo_limit_reached"]);
}

#[sqlx::test]
async fn limit_holds_for_two_users_at_once(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let owner = device.create_task().await.owner;
    let build_photos = || [(); 6].map(|()| build_photo_add(Uuid::new_v4(), &owner));

    tokio::join!(
        device.replay_items(build_photos()),
        colleague.replay_items(build_photos())
    );

    assert_eq!(device.app.count_rows("photos").await, 10);
}

#[sqlx::test]
async fn limit_applies_to_each_unit_separately(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.add_photos(&walk.owner, 10).await;
    let other_owner = build_unit_owner(walk.id, device.facility.unit_ids[1]);

    let outcomes = device
        .replay_items([build_photo_add(Uuid::new_v4(), &other_owner)])
        .await;

    assert_eq!(outcomes, ["applied"]);
}

#[sqlx::test]
async fn limit_applies_to_each_walk_separately(pool: PgPool) {
    let device = Device::start(pool).await;
    let first_walk = device.start_walk().await;
    device.add_photos(&first_walk.owner, 10).await;
    device.apply_items([first_walk.completion]).await;
    let photo = build_photo_add(Uuid::new_v4(), &device.start_walk().await.owner);

    assert_eq!(device.replay_items([photo]).await, ["applied"]);
}

#[sqlx::test]
async fn deleted_photo_does_not_count_toward_the_limit(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = device.start_walk().await.owner;
    device.add_photos(&owner, 9).await;
    let deletion = build_photo_delete(device.add_photo(&owner).await, &owner);

    let outcomes = device
        .replay_items([deletion, build_photo_add(Uuid::new_v4(), &owner)])
        .await;

    assert_eq!(outcomes, ["applied"; 2]);
}

#[sqlx::test]
async fn photo_without_a_positive_size_is_rejected(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo = build_photo_add(Uuid::new_v4(), &device.start_walk().await.owner);

    let outcomes = device
        .replay_items([merge_payload(photo, json!({ "width": 0 }))])
        .await;

    assert_eq!(outcomes, ["invalid_request"]);
}

#[rstest]
#[sqlx::test]
async fn deletion_removes_the_files(
    #[values("unitCheck", "task")] owner_type: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let owner = device.create_owner(owner_type).await.owner;
    let photo_id = device.add_uploaded_photo(&owner).await;

    device
        .apply_items([build_photo_delete(photo_id, &owner)])
        .await;

    assert_eq!(device.count_photo_files(photo_id), 0);
}

#[rstest]
#[case("unitCheck", "walk_completed")]
#[case("task", "task_completed")]
#[sqlx::test]
async fn uploaded_photo_cannot_be_deleted_after_completion(
    #[case] owner_type: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let record = device.create_owner(owner_type).await;
    let photo_id = device.add_uploaded_photo(&record.owner).await;
    device.apply_items([record.completion]).await;

    let outcomes = device
        .replay_items([build_photo_delete(photo_id, &record.owner)])
        .await;

    assert_eq!(outcomes, [expected]);
    assert_eq!(device.count_photo_files(photo_id), 2);
}

#[rstest]
#[sqlx::test]
async fn author_can_always_delete_a_photo_without_bytes(
    #[values("unitCheck", "task")] owner_type: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let record = device.create_owner(owner_type).await;
    let deletion = build_photo_delete(device.add_photo(&record.owner).await, &record.owner);
    device.apply_items([record.completion]).await;
    device.set_profile(Permissions::default()).await;

    device.apply_items([deletion]).await;

    assert_eq!(
        device
            .app
            .count_rows("photos WHERE deleted_at IS NULL")
            .await,
        0
    );
}

#[sqlx::test]
async fn deletion_is_authorized_by_the_stored_owner(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let photo_id = colleague.create_pending_photo().await;
    let deletion = build_photo_delete(photo_id, &device.start_walk().await.owner);

    assert_eq!(device.replay_items([deletion]).await, ["walk_not_found"]);
}

#[sqlx::test]
async fn second_deletion_is_not_audited(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = device.start_walk().await.owner;
    let deletion = build_photo_delete(device.add_photo(&owner).await, &owner);

    device
        .apply_items([copy_with_new_id(&deletion), deletion])
        .await;

    assert_eq!(device.app.count_events("photo.deleted").await, 1);
}

#[sqlx::test]
async fn deletion_of_a_photo_that_was_never_added_succeeds(pool: PgPool) {
    let device = Device::start(pool).await;
    let deletion = build_photo_delete(Uuid::new_v4(), &device.start_walk().await.owner);

    assert_eq!(device.replay_items([deletion]).await, ["applied"]);
}

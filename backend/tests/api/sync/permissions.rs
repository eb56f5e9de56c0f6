//! Tasks and report settings follow the profile flag alone, whatever the facility's FMS supports.

use super::images::build_jpeg;
use super::prelude::*;

async fn set_facility_support(device: &Device, is_supported: bool) {
    sqlx::query("UPDATE facilities SET supports_overlock = $1, supports_delinquency = $1")
        .bind(is_supported)
        .execute(&device.app.state.pool)
        .await
        .unwrap();
}

#[rstest]
#[case::only_tasks(Permissions { can_tasks: true, ..Permissions::default() }, "applied")]
#[case::all_but_tasks(Permissions { can_tasks: false, ..ALL_PERMISSIONS }, "permission_denied")]
#[sqlx::test]
async fn task_items_need_the_tasks_permission(
    #[case] profile: Permissions,
    #[case] expected: &str,
    #[values(true, false)] is_supported: bool,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let task = device.create_task().await;
    let items = [
        build_task_create(Uuid::new_v4()),
        build_note_add(&task.owner, "Part ordered"),
        build_photo_add(Uuid::new_v4(), &task.owner),
        build_photo_delete(device.add_uploaded_photo(&task.owner).await, &task.owner),
        task.completion,
    ];
    device.set_profile(profile).await;
    set_facility_support(&device, is_supported).await;

    assert_eq!(device.replay_items(items).await, [expected; 5]);
}

#[rstest]
#[case::only_reports(Permissions { can_reports: true, ..Permissions::default() }, "applied")]
#[case::all_but_reports(Permissions { can_reports: false, ..ALL_PERMISSIONS }, "permission_denied")]
#[sqlx::test]
async fn report_setting_needs_the_reports_permission(
    #[case] profile: Permissions,
    #[case] expected: &str,
    #[values(true, false)] is_supported: bool,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    device.set_profile(profile).await;
    set_facility_support(&device, is_supported).await;

    let outcomes = device
        .replay_items([build_report_setting_update(&["manager@example.com"])])
        .await;

    assert_eq!(outcomes, [expected]);
}

#[sqlx::test]
async fn upload_of_a_task_photo_needs_the_tasks_permission(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.add_photo(&device.create_task().await.owner).await;
    device.set_profile(Permissions::default()).await;

    let response = device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.get_error(), (403, "permission_denied"));
}

#[sqlx::test]
async fn walk_needs_no_permission(pool: PgPool) {
    let device = Device::start(pool).await;
    device.set_profile(Permissions::default()).await;
    let walk = device.start_walk().await;
    let mut items = build_unit_items(walk.id, device.facility.unit_ids[0]).to_vec();
    items.push(walk.completion);

    assert_eq!(device.replay_items(items).await, ["applied"; 4]);
}

//! A pull with a cursor returns the rows that changed after it.

use super::prelude::*;

#[sqlx::test]
async fn pull_repeats_no_unchanged_record(pool: PgPool) {
    let device = Device::start(pool).await;
    device.create_every_record_type().await;
    let cursor = device.pull_first_page().await.cursor;
    let version = device.send_items([]).await.body["facilityVersion"].as_i64();

    let page = device.pull_page(&cursor).await;

    let empty_page = ChangesPage {
        cursor: page.cursor.clone(),
        facility_version: version,
        ..ChangesPage::new(page.facility.clone(), page.groups_version)
    };
    assert_eq!(page, empty_page);
}

#[sqlx::test]
async fn pull_has_only_the_changed_check(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device
        .apply_items(device.build_checks(walk.id, &["ok"; 3]))
        .await;
    let cursor = device.pull_first_page().await.cursor;
    device
        .apply_items([device.build_check(walk.id, "issue")])
        .await;

    let checks = device.pull_page(&cursor).await.unit_checks;

    assert_eq!(
        Vec::from_iter(checks.iter().map(|check| check.result)),
        [CheckResult::Issue]
    );
}

#[sqlx::test]
async fn pull_has_every_walk_completed_since_the_cursor(pool: PgPool) {
    let device = Device::start(pool).await;
    let cursor = device.pull_first_page().await.cursor;
    for _ in 0..3 {
        device.create_completed_walk(&["ok"]).await;
    }

    assert_eq!(device.pull_page(&cursor).await.walks.len(), 3);
}

#[sqlx::test]
async fn pull_names_a_deleted_photo(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = device.start_walk().await.owner;
    let photo_id = device.add_photo(&owner).await;
    let cursor = device.pull_first_page().await.cursor;
    device
        .apply_items([build_photo_delete(photo_id, &owner)])
        .await;

    let page = device.pull_page(&cursor).await;

    assert_eq!(
        (page.photos, page.deleted_photo_ids),
        (vec![], vec![photo_id])
    );
}

/// Starts a walk with two OK checks and one issue that has a note and a photo.
async fn start_walk_with_issue(device: &Device) -> Uuid {
    let walk = device.start_walk().await;
    device
        .apply_items(device.build_checks(walk.id, &["ok"; 3]))
        .await;
    device
        .apply_items(build_unit_items(walk.id, device.facility.unit_ids[0]))
        .await;
    walk.id
}

fn count_walk_records(page: &ChangesPage) -> [usize; 4] {
    [
        page.walks.len(),
        page.unit_checks.len(),
        page.notes.len(),
        page.photos.len(),
    ]
}

#[sqlx::test]
async fn open_walk_of_a_colleague_is_not_sent(pool: PgPool) {
    let device = Device::start(pool).await;
    let cursor = device.pull_first_page().await.cursor;

    start_walk_with_issue(&device.create_colleague(ALL_PERMISSIONS).await).await;

    assert_eq!(count_walk_records(&device.pull_page(&cursor).await), [0; 4]);
}

#[sqlx::test]
async fn walk_of_a_colleague_is_sent_with_its_issues_on_completion(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let walk_id = start_walk_with_issue(&colleague).await;
    let cursor = device.pull_first_page().await.cursor;

    colleague.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(count_walk_records(&device.pull_page(&cursor).await), [1; 4]);
}

#[sqlx::test]
async fn groups_version_ignores_outbox_writes(pool: PgPool) {
    let device = Device::start(pool).await;

    device.create_completed_walk(&["ok"]).await;

    assert_eq!(device.pull_first_page().await.groups_version, 1);
}

#[sqlx::test]
async fn groups_version_follows_a_deleted_group(pool: PgPool) {
    let device = Device::start(pool).await;

    device
        .app
        .execute_sql("UPDATE unit_groups SET deleted = true, version = 2")
        .await;

    assert_eq!(device.pull_first_page().await.groups_version, 2);
}

#[sqlx::test]
async fn edited_template_is_sent_again(pool: PgPool) {
    let device = Device::start(pool)
        .await
        .restart_with_template("Correct lock")
        .await;
    let cursor = device.pull_first_page().await.cursor;
    let device = device.restart_with_template("Lock is closed").await;

    let templates = device.pull_page(&cursor).await.checklist_templates.unwrap();

    assert_eq!(templates[0].items[0].label, "Lock is closed");
}

#[sqlx::test]
async fn cursor_ahead_of_a_restored_database_starts_a_first_pull(pool: PgPool) {
    let device = Device::start(pool).await;
    device
        .app
        .execute_sql("UPDATE facility_versions SET version = 100")
        .await;
    let cursor = device.pull_first_page().await.cursor;
    device
        .app
        .execute_sql("UPDATE facility_versions SET version = 1")
        .await;
    let task = device.create_task().await;

    assert_eq!(device.pull_page(&cursor).await.tasks[0].id, task.id);
}

#[sqlx::test]
async fn invalid_cursor_is_refused(pool: PgPool) {
    let device = Device::start(pool).await;
    let path = format!("/facilities/{}/changes?cursor=e30", device.facility.id);

    let response = device.app.get_json(&device.user, &path).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

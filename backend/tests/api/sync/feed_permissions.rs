//! The feed holds only what its reader may see, and follows permission changes.

use super::prelude::*;

const ONLY_OVERLOCK: Permissions = Permissions {
    can_overlock: true,
    can_delinquency: false,
    can_tasks: false,
    can_reports: false,
};

/// Names the restricted kinds of data that `page` holds.
fn list_restricted_data(page: &ChangesPage) -> Vec<&'static str> {
    let is_task = |owner| matches!(owner, Owner::Task { .. });
    let is_action = |owner| matches!(owner, Owner::Delinquency { .. });
    let kinds = [
        ("task", !page.tasks.is_empty()),
        (
            "task note",
            page.notes.iter().any(|note| is_task(note.owner)),
        ),
        (
            "task photo",
            page.photos.iter().any(|photo| is_task(photo.owner)),
        ),
        ("follow-up", !page.delinquency_actions.is_empty()),
        (
            "follow-up note",
            page.notes.iter().any(|note| is_action(note.owner)),
        ),
        ("report setting", page.report_setting.is_some()),
        ("report send", !page.report_sends.is_empty()),
    ];
    kinds
        .into_iter()
        .filter_map(|(kind, is_present)| is_present.then_some(kind))
        .collect()
}

#[rstest]
#[case::overlock(ONLY_OVERLOCK, &[])]
#[case::tasks(
    Permissions { can_tasks: true, ..Permissions::default() },
    &["task", "task note", "task photo"]
)]
#[case::delinquency(
    Permissions { can_delinquency: true, ..Permissions::default() },
    &["follow-up", "follow-up note"]
)]
#[case::reports(
    Permissions { can_reports: true, ..Permissions::default() },
    &["report setting", "report send"]
)]
#[sqlx::test]
async fn each_permission_reveals_only_its_data(
    #[case] profile: Permissions,
    #[case] expected: &[&str],
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    device.create_every_record_type().await;
    device.set_profile(profile).await;

    assert_eq!(
        list_restricted_data(&device.pull_first_page().await),
        expected
    );
}

#[sqlx::test]
async fn overlock_action_needs_the_overlock_permission(pool: PgPool) {
    let device = Device::start(pool).await;
    device.insert_action("overlock").await;
    let profile = Permissions {
        can_overlock: false,
        ..ALL_PERMISSIONS
    };
    device.set_profile(profile).await;

    assert_eq!(device.pull_first_page().await.delinquency_actions, []);
}

#[rstest]
#[case(ALL_PERMISSIONS, Some("Unit is paid"))]
#[case(ONLY_OVERLOCK, None)]
#[sqlx::test]
async fn fms_message_of_an_overlock_needs_the_delinquency_permission(
    #[case] profile: Permissions,
    #[case] expected_message: Option<&str>,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    device.insert_action("overlock").await;
    device.set_profile(profile).await;

    let actions = device.pull_first_page().await.delinquency_actions;

    let messages = Vec::from_iter(actions.iter().map(|action| action.fms_message.as_deref()));
    assert_eq!(messages, [expected_message]);
}

#[rstest]
#[case(ALL_PERMISSIONS, &[IssueReason::PaidStillOverlocked, IssueReason::Leak])]
#[case(ONLY_OVERLOCK, &[IssueReason::Leak])]
#[sqlx::test]
async fn paid_still_overlocked_reason_needs_the_delinquency_permission(
    #[case] profile: Permissions,
    #[case] expected: &[IssueReason],
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let check = device.build_check(device.start_walk().await.id, "issue");
    let reasons = json!({ "issueReasons": ["paidStillOverlocked", "leak"] });
    device.apply_items([merge_payload(check, reasons)]).await;
    device.set_profile(profile).await;

    assert_eq!(
        device.pull_first_page().await.unit_checks[0].issue_reasons,
        expected
    );
}

#[sqlx::test]
async fn permission_change_is_reported_once(pool: PgPool) {
    let device = Device::start(pool).await;
    let first_page = device.pull_first_page().await;
    device
        .app
        .execute_sql("UPDATE facilities SET supports_overlock = false")
        .await;

    let second_page = device.pull_page(&first_page.cursor).await;
    let third_page = device.pull_page(&second_page.cursor).await;

    let flags = [first_page, second_page, third_page].map(|page| page.permissions_changed);
    assert_eq!(flags, [false, true, false]);
}

#[sqlx::test]
async fn granted_permissions_backfill_the_rows_that_were_filtered_out(pool: PgPool) {
    let device = Device::start(pool).await;
    device.create_every_record_type().await;
    let expected = ChangesPage {
        permissions_changed: true,
        checklist_templates: None,
        ..device.pull_first_page().await
    };
    device.set_profile(Permissions::default()).await;
    let cursor = device.pull_first_page().await.cursor;
    device.set_profile(ALL_PERMISSIONS).await;

    assert_eq!(device.pull_page(&cursor).await, expected);
}

#[sqlx::test]
async fn permission_change_skips_no_update(pool: PgPool) {
    let device = Device::start(pool).await;
    let task = device.create_task().await;
    let cursor = device.pull_first_page().await.cursor;
    device
        .create_colleague(ALL_PERMISSIONS)
        .await
        .apply_items([task.completion])
        .await;
    // Too old for a first pull, so only the cursor's baseline selects it.
    device
        .app
        .execute_sql("UPDATE tasks SET completed_at = completed_at - interval '1 year'")
        .await;
    device
        .set_profile(Permissions {
            can_reports: false,
            ..ALL_PERMISSIONS
        })
        .await;

    assert_eq!(
        device.pull_page(&cursor).await.tasks[0].state,
        TaskState::Complete
    );
}

use super::prelude::*;

const WITHOUT_DELINQUENCY: Permissions = Permissions {
    can_delinquency: false,
    ..ALL_PERMISSIONS
};
const WITHOUT_REPORTS: Permissions = Permissions {
    can_reports: false,
    ..ALL_PERMISSIONS
};

/// Concatenates every response and mail part that `reader` can get about the walk.
async fn read_all_text(reader: &Device, walk_id: Uuid) -> String {
    let mut responses = vec![reader.get_history("").await];
    for suffix in ["", "/audit", "/report", "/report/print"] {
        responses.push(reader.get_walk_route(walk_id, suffix).await);
    }
    let mail = reader.render_mail(walk_id).await;
    let mut parts = vec![mail.html, mail.text, String::from_utf8(mail.csv).unwrap()];
    for response in responses {
        assert!(!response.status.is_server_error(), "{}", response.body);
        parts.push(response.body.to_string());
    }
    parts.concat()
}

#[rstest]
#[case::delinquency(WITHOUT_DELINQUENCY, &[
    "delinquent", "daysPastDue", "Days past due", "34 days late", "paidStillOverlocked",
    "Paid, still overlocked", "Unit is paid", "Will pay on Friday", "followUps", "Follow-ups",
])]
#[case::tasks(
    Permissions { can_tasks: false, ..ALL_PERMISSIONS },
    &["Replace the latch", "task.created", "\"tasks\"", "1 task"],
)]
#[case::overlock(
    Permissions { can_overlock: false, ..ALL_PERMISSIONS },
    &["overlocks", "Overlock actions"],
)]
#[case::reports(WITHOUT_REPORTS, &[RECIPIENT, "report.requested"])]
#[sqlx::test]
async fn data_of_a_missing_permission_is_absent_everywhere(
    #[case] profile: Permissions,
    #[case] restricted_texts: &[&str],
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;
    device.email_report(walk_id, &[RECIPIENT]).await;
    let unrestricted = read_all_text(&device, walk_id).await;

    let restricted = read_all_text(&device.create_colleague(profile).await, walk_id).await;

    for text in restricted_texts {
        assert!(
            unrestricted.contains(text),
            "{text:?} is absent with the permission"
        );
        assert!(
            !restricted.contains(text),
            "{text:?} is present without the permission"
        );
    }
}

#[rstest]
#[case("", StatusCode::OK)]
#[case("/audit", StatusCode::OK)]
#[case("/report", StatusCode::FORBIDDEN)]
#[case("/report/print", StatusCode::FORBIDDEN)]
#[sqlx::test]
async fn only_the_report_needs_a_permission(
    #[case] suffix: &str,
    #[case] expected_status: StatusCode,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;
    let reader = device.create_colleague(Permissions::default()).await;

    assert_eq!(
        reader.get_walk_route(walk_id, suffix).await.status,
        expected_status
    );
}

#[sqlx::test]
async fn walk_in_progress_has_no_report(pool: PgPool) {
    let device = Device::start(pool).await;

    let response = device
        .get_walk_route(device.start_walk().await.id, "/report")
        .await;

    assert_eq!(response.get_error(), (409, "walk_not_completed"));
}

#[rstest]
#[case::permission_removed(
    "UPDATE users SET can_reports = false WHERE id = (SELECT updated_by FROM report_settings)"
)]
#[case::deactivated(
    "UPDATE users SET is_active = false WHERE id = (SELECT updated_by FROM report_settings)"
)]
#[case::unassigned(
    "UPDATE users SET facility_codes = '{}' WHERE id = (SELECT updated_by FROM report_settings)"
)]
#[sqlx::test]
async fn queued_mail_fails_when_its_requester_loses_access(
    #[case] revocation: &'static str,
    #[ignore] pool: PgPool,
) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    device
        .create_colleague(ALL_PERMISSIONS)
        .await
        .queue_report(&[RECIPIENT])
        .await;
    device.app.execute_sql(revocation).await;

    device.deliver_due_mail(&mailer).await;

    assert!(mailer.list_recipients().is_empty());
    assert_eq!(device.get_latest_send().await["state"], "failed");
}

use chrono::TimeDelta;
use latchwalk_server::config::Config;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn me_describes_the_user(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;

    let response = app.get_json(&user, "/me").await;

    let expected = json!({
        "id": user.id,
        "email": "staff@example.com",
        "name": "Site Staff",
        "orgId": ORG_ID,
        "orgName": "Summit Storage",
        "accessProfile": ALL_PERMISSIONS,
        "facilityIds": [facility.id],
    });
    assert_eq!(response.body, expected);
}

#[rstest]
#[case::last_second(TimeDelta::hours(12) - TimeDelta::seconds(1), 200)]
#[case::expired(TimeDelta::hours(12), 401)]
#[sqlx::test]
async fn session_lasts_12_hours(
    #[case] age: TimeDelta,
    #[case] expected_status: u16,
    #[ignore] pool: PgPool,
) {
    let (app, _, user) = start_with_user(pool, 1).await;
    app.clock.advance_by(age);

    let response = app.get_json(&user, "/me").await;

    assert_eq!(response.status, expected_status);
}

#[sqlx::test]
async fn sign_out_leaves_the_other_device_signed_in(pool: PgPool) {
    let (app, _, user) = start_with_user(pool, 1).await;
    let other_device = app.create_session(user.id).await;

    app.sign_out(&user).await;

    assert_eq!(app.get_json(&other_device, "/me").await.status, 200);
}

#[rstest]
#[case::unchanged(|_: &mut Config| {}, 200)]
#[case::new_session_secret(|config: &mut Config| config.session_secret = "t".repeat(32).into(), 401)]
#[case::sso_disabled(|config: &mut Config| config.organizations[0].sso_enabled = false, 401)]
#[case::organization_removed(|config: &mut Config| config.organizations.clear(), 401)]
#[sqlx::test]
async fn another_instance_validates_a_session_with_its_own_config(
    #[case] edit_config: fn(&mut Config),
    #[case] expected_status: u16,
    #[ignore] pool: PgPool,
) {
    let (_app, _, user) = start_with_user(pool.clone(), 1).await;
    let other_instance = TestApp::start_with_config(pool, edit_config).await;

    let response = other_instance.get_json(&user, "/me").await;

    assert_eq!(response.status, expected_status);
}

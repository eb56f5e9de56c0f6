use latchwalk_server::models::Permissions;
use reqwest::StatusCode;
use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::documents::build_rejected_action;
use super::fixture::FmsFixture;
use crate::support::ALL_PERMISSIONS;

fn get_expected_status(is_permitted: bool) -> StatusCode {
    if is_permitted {
        StatusCode::OK
    } else {
        StatusCode::FORBIDDEN
    }
}

#[rstest]
#[sqlx::test]
async fn action_needs_its_profile_flag_and_its_facility_flag(
    #[values(true, false)] can_overlock: bool,
    #[values(true, false)] supports_overlock: bool,
    #[values(true, false)] can_delinquency: bool,
    #[values(true, false)] supports_delinquency: bool,
    #[ignore] pool: PgPool,
) {
    let mut fixture = FmsFixture::start(pool).await;
    fixture
        .switch_user(Permissions {
            can_overlock,
            can_delinquency,
            ..ALL_PERMISSIONS
        })
        .await;
    sqlx::query("UPDATE facilities SET supports_overlock = $1, supports_delinquency = $2")
        .bind(supports_overlock)
        .bind(supports_delinquency)
        .execute(&fixture.app.state.pool)
        .await
        .unwrap();

    let statuses = [
        fixture.post_overlock(json!({})).await.status,
        fixture.post_follow_up(json!({})).await.status,
    ];

    let expected = [
        get_expected_status(can_overlock && supports_overlock),
        get_expected_status(can_delinquency && supports_delinquency),
    ];
    assert_eq!(statuses, expected);
}

#[sqlx::test]
async fn forbidden_action_does_not_reach_the_fms(pool: PgPool) {
    let mut fixture = FmsFixture::start(pool).await;
    fixture.switch_user(Permissions::default()).await;

    fixture.post_overlock(json!({})).await;

    assert!(fixture.list_requests("POST", "/actions").await.is_empty());
}

#[sqlx::test]
async fn unit_of_an_unassigned_facility_is_not_found(pool: PgPool) {
    let mut fixture = FmsFixture::start(pool).await;
    fixture.facility = fixture.app.create_facility(1).await;

    let response = fixture.post_overlock(json!({})).await;

    assert_eq!(response.get_error(), (404, "unit_not_found"));
}

#[sqlx::test]
async fn fms_message_is_withheld_without_the_delinquency_permission(pool: PgPool) {
    let mut fixture = FmsFixture::start_with_action_response(pool, build_rejected_action()).await;
    fixture
        .switch_user(Permissions {
            can_delinquency: false,
            ..ALL_PERMISSIONS
        })
        .await;

    let response = fixture.post_overlock(json!({})).await;

    assert_eq!(response.body.get("fmsMessage"), Some(&Value::Null));
}

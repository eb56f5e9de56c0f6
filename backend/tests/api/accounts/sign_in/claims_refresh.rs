use chrono::TimeDelta;
use latchwalk_server::jobs::{StepOutcome, claims_refresh};
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use super::fake_provider::{DISCOVERY_PATH, ProviderState};
use super::fixture::*;
use crate::support::ORG_ID;

async fn run_job_after(fixture: &SignInFixture, minutes: i64) -> StepOutcome {
    fixture.app.clock.advance_by(TimeDelta::minutes(minutes));
    claims_refresh::run_step(fixture.app.state.clone(), ORG_ID.into())
        .await
        .unwrap()
}

fn list_presented_tokens(fixture: &SignInFixture) -> Vec<String> {
    let requests = &fixture.provider.lock_state().token_requests;
    requests
        .iter()
        .filter_map(|form| form.get("refresh_token").cloned())
        .collect()
}

#[sqlx::test]
async fn claims_are_read_every_15_minutes(pool: PgPool) {
    use StepOutcome::{Idle, Processed};
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;

    let mut outcomes = vec![];
    for minutes in [14, 1, 14, 1] {
        outcomes.push(run_job_after(&fixture, minutes).await);
    }

    assert_eq!(outcomes, [Idle, Processed, Idle, Processed]);
}

#[sqlx::test]
async fn withdrawn_permission_reaches_an_open_session(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.set_claim("permissions", json!(["tasks"]));
    let user = fixture.sign_in().await;
    fixture.provider.remove_claim("permissions");

    run_job_after(&fixture, 15).await;

    let response = fixture.app.get_json(&user, "/me").await;
    assert_eq!(response.body["accessProfile"]["canTasks"], false);
}

#[sqlx::test]
async fn refresh_without_an_id_token_reads_user_info(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let user = fixture.sign_in().await;
    fixture.provider.lock_state().grants_id_token = false;
    fixture.provider.lock_state().user_info_claims =
        json!({ "active": true, "permissions": "tasks" });

    run_job_after(&fixture, 15).await;

    let response = fixture.app.get_json(&user, "/me").await;
    assert_eq!(response.body["accessProfile"]["canTasks"], true);
}

#[rstest]
#[case::revoked_grant(|state: &mut ProviderState| state.token_error = Some("invalid_grant"))]
#[case::inactive(|state: &mut ProviderState| state.id_token_claims["active"] = json!(false))]
#[case::no_active_claim(|state: &mut ProviderState| state.id_token_claims["active"] = json!(null))]
#[case::another_subject(|state: &mut ProviderState| state.id_token_claims["sub"] = json!("other"))]
#[sqlx::test]
async fn refusal_ends_the_session(
    #[case] edit_provider: fn(&mut ProviderState),
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    let user = fixture.sign_in().await;
    edit_provider(&mut fixture.provider.lock_state());

    run_job_after(&fixture, 15).await;

    assert_eq!(fixture.app.get_json(&user, "/me").await.status, 401);
}

#[rstest]
#[case::discovery(|state: &mut ProviderState| state.unavailable_path = Some(DISCOVERY_PATH))]
#[case::token_endpoint(|state: &mut ProviderState| state.unavailable_path = Some("/token"))]
#[case::user_info(|state: &mut ProviderState| state.unavailable_path = Some("/userinfo"))]
#[case::server_error(|state: &mut ProviderState| state.token_error = Some("server_error"))]
#[case::expired_client_secret(|state: &mut ProviderState| state.token_error = Some("invalid_client"))]
#[sqlx::test]
async fn outage_keeps_the_session(
    #[case] edit_provider: fn(&mut ProviderState),
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    let user = fixture.sign_in().await;
    edit_provider(&mut fixture.provider.lock_state());

    run_job_after(&fixture, 15).await;

    assert_eq!(fixture.app.get_json(&user, "/me").await.status, 200);
}

#[sqlx::test]
async fn retry_after_a_user_info_outage_presents_the_rotated_token(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;
    fixture.provider.lock_state().unavailable_path = Some("/userinfo");
    run_job_after(&fixture, 15).await;

    run_job_after(&fixture, 2).await;

    assert_eq!(
        list_presented_tokens(&fixture),
        ["refresh-token-1", "refresh-token-2"]
    );
}

#[sqlx::test]
async fn concurrent_steps_refresh_a_session_once(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;

    tokio::join!(run_job_after(&fixture, 15), run_job_after(&fixture, 0));

    assert_eq!(list_presented_tokens(&fixture), ["refresh-token-1"]);
}

#[sqlx::test]
async fn step_skips_the_sessions_of_other_organizations(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;
    fixture.app.clock.advance_by(TimeDelta::minutes(15));

    let outcome = claims_refresh::run_step(fixture.app.state.clone(), "valley".into()).await;

    assert_eq!(outcome.unwrap(), StepOutcome::Idle);
}

#[sqlx::test]
async fn session_without_a_refresh_token_is_not_refreshed(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().grants_refresh_token = false;
    fixture.sign_in().await;

    let outcome = run_job_after(&fixture, 15).await;

    assert_eq!(outcome, StepOutcome::Idle);
}

#[sqlx::test]
async fn refresh_token_is_not_sent_to_a_new_issuer(pool: PgPool) {
    let old_fixture = SignInFixture::start(pool.clone()).await;
    old_fixture.sign_in().await;
    let new_fixture = SignInFixture::start(pool).await;

    run_job_after(&new_fixture, 15).await;

    assert!(list_presented_tokens(&new_fixture).is_empty());
}

#[sqlx::test]
async fn refresh_token_is_not_stored_in_plain_text(pool: PgPool) {
    let fixture = SignInFixture::start(pool.clone()).await;

    fixture.sign_in().await;

    let query = sqlx::query_scalar("SELECT encrypted_refresh_token FROM sessions");
    let stored_bytes: Vec<u8> = query.fetch_one(&pool).await.unwrap();
    assert!(!String::from_utf8_lossy(&stored_bytes).contains("refresh-token"));
}

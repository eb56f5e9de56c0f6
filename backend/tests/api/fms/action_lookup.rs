use latchwalk_server::fms::ActionOutcome;
use latchwalk_server::jobs::StepOutcome;
use latchwalk_server::jobs::fms::look_up_next_action;
use latchwalk_server::services::delinquency::resolve_action;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::documents::{build_applied_action, build_response};
use super::fixture::FmsFixture;

async fn start_with_pending_overlock(pool: PgPool) -> FmsFixture {
    let fixture = FmsFixture::start_with_action_response(pool, ResponseTemplate::new(504)).await;
    fixture.post_overlock(json!({})).await;
    fixture
}

async fn run_lookup(fixture: &FmsFixture, elapsed_seconds: u32, response: ResponseTemplate) {
    fixture.mock_route("GET", "/actions/", response).await;
    fixture.advance_seconds(elapsed_seconds);
    let outcome = look_up_next_action(fixture.app.state.clone(), fixture.fms.clone()).await;
    assert_eq!(outcome.unwrap(), StepOutcome::Processed);
}

fn build_not_found() -> ResponseTemplate {
    build_response(404, json!({ "error": "action_not_found" }))
}

#[rstest]
#[case::found(5, build_applied_action(), "applied")]
#[case::absent_before_expiry(59, build_not_found(), "pending")]
#[case::absent_after_expiry(60, build_not_found(), "rejected")]
#[case::proxy_not_found(3600, ResponseTemplate::new(404), "pending")]
#[case::outage(86_400, ResponseTemplate::new(503), "pending")]
#[sqlx::test]
async fn only_a_definitive_response_resolves_a_pending_action(
    #[case] elapsed_seconds: u32,
    #[case] response: ResponseTemplate,
    #[case] expected: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = start_with_pending_overlock(pool).await;

    run_lookup(&fixture, elapsed_seconds, response).await;

    assert_eq!(fixture.list_action_states().await, [expected]);
}

#[sqlx::test]
async fn action_is_audited_when_a_repeated_lookup_finds_it(pool: PgPool) {
    let fixture = start_with_pending_overlock(pool).await;
    run_lookup(&fixture, 3600, ResponseTemplate::new(503)).await;

    run_lookup(&fixture, 60, build_applied_action()).await;

    assert_eq!(fixture.app.list_audit_actions().await, ["overlock.applied"]);
}

#[sqlx::test]
async fn action_that_the_fms_never_received_is_not_sent_again(pool: PgPool) {
    let fixture = start_with_pending_overlock(pool).await;

    run_lookup(&fixture, 60, build_not_found()).await;

    assert_eq!(fixture.list_requests("POST", "/actions").await.len(), 1);
}

#[sqlx::test]
async fn second_resolution_adds_no_audit_event(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let id = Uuid::new_v4();
    fixture.post_overlock(json!({ "id": id })).await;

    resolve_action(
        &fixture.app.state,
        fixture.facility.id,
        id,
        ActionOutcome::applied(),
    )
    .await
    .unwrap();

    assert_eq!(fixture.app.list_audit_actions().await, ["overlock.applied"]);
}

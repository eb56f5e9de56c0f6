use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::documents::{build_applied_action, build_rejected_action};
use super::fixture::FmsFixture;

const NOTE_TEXTS: &str = "SELECT text FROM notes WHERE delinquency_action_id IS NOT NULL";

#[rstest]
#[case::applied(build_applied_action(), "followUp.logged")]
#[case::rejected(build_rejected_action(), "followUp.rejected")]
#[sqlx::test]
async fn follow_up_has_one_audit_event_under_the_delinquency_permission(
    #[case] fms_response: ResponseTemplate,
    #[case] expected_action: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start_with_action_response(pool, fms_response).await;

    fixture
        .post_follow_up(json!({ "note": "Call after 5" }))
        .await;

    let sql = "SELECT concat(action, ' ', required_permission) FROM audit_events";
    assert_eq!(
        fixture.app.query_strings(sql).await,
        [format!("{expected_action} delinquency")]
    );
}

#[sqlx::test]
async fn fms_receives_the_outcome_note_author_and_expiry(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    fixture
        .post_follow_up(json!({ "outcome": " Will pay ", "note": "On Friday" }))
        .await;

    let requests = fixture.list_requests("POST", "/actions").await;
    let expected = json!({
        "unit_id": "101",
        "type": "call",
        "text": "Will pay\nOn Friday",
        "performed_by": "Site Staff",
        "expires_at": "2027-01-08T14:00:30Z",
    });
    assert_eq!(requests[0].body_json::<Value>().unwrap(), expected);
}

#[sqlx::test]
async fn repeated_follow_up_stores_its_note_once(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let fields = json!({ "id": Uuid::new_v4(), "note": "On Friday" });
    fixture.post_follow_up(fields.clone()).await;

    fixture.post_follow_up(fields).await;

    assert_eq!(fixture.app.query_strings(NOTE_TEXTS).await, ["On Friday"]);
}

#[rstest]
#[case::blank_note(json!({ "note": " \n" }))]
#[case::longest_outcome(json!({ "outcome": "🔒".repeat(200) }))]
#[case::longest_note(json!({ "note": "🔒".repeat(2000) }))]
#[sqlx::test]
async fn text_within_the_limits_is_accepted(#[case] fields: Value, #[ignore] pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    let response = fixture.post_follow_up(fields).await;

    assert_eq!(response.body["fmsState"], "applied");
}

#[rstest]
#[case::blank_outcome(json!({ "outcome": "  " }), (422, "invalid_text"))]
#[case::long_outcome(json!({ "outcome": "🔒".repeat(201) }), (422, "invalid_text"))]
#[case::long_note(json!({ "note": "🔒".repeat(2001) }), (422, "invalid_text"))]
#[case::null_character(json!({ "note": "a\0b" }), (422, "invalid_text"))]
#[case::overlock_type(json!({ "type": "overlock" }), (400, "invalid_request"))]
#[sqlx::test]
async fn invalid_follow_up_is_refused(
    #[case] fields: Value,
    #[case] expected: (u16, &str),
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start(pool).await;

    let response = fixture.post_follow_up(fields).await;

    assert_eq!(response.get_error(), expected);
}

use latchwalk_server::jobs::StepOutcome;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;
use wiremock::{Request, ResponseTemplate};

use super::documents::*;
use super::fixture::{FmsFixture, POLL_INTERVAL_SECONDS};

fn build_first_page() -> ResponseTemplate {
    let data = build_units(&["101"]);
    build_response(
        200,
        json!({ "data": data, "next_cursor": "2", "as_of": LISTING_TIME }),
    )
}

#[rstest]
#[case::server_error(ResponseTemplate::new(500))]
#[case::wrong_api_key(ResponseTemplate::new(401))]
#[case::redirect(ResponseTemplate::new(302).insert_header("Location", "/login"))]
#[case::empty_body(ResponseTemplate::new(200))]
#[case::html(ResponseTemplate::new(200).set_body_string("<html>Maintenance</html>"))]
#[case::empty_list(build_page(&[]))]
#[case::unknown_status(build_page(&[build_unit("101", json!({ "status": "auction" }))]))]
#[case::cursor_cycle(build_first_page())]
#[case::missing_cursor(build_response(
    200,
    json!({ "data": build_units(&["101"]), "as_of": LISTING_TIME }),
))]
#[sqlx::test]
async fn failed_poll_keeps_the_units_and_their_age(
    #[case] response: ResponseTemplate,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start(pool).await;

    fixture.poll_route("/units$", response).await;

    let facilities = fixture.app.get_json(&fixture.user, "/facilities").await;
    assert_eq!(fixture.list_unit_numbers().await, ["101", "102", "103"]);
    assert_eq!(facilities.body[0]["fmsSyncedAt"], START_TIME);
}

#[sqlx::test]
async fn failed_second_page_deletes_no_unit(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let responder = |request: &Request| match request.url.query() {
        Some("cursor=2") => ResponseTemplate::new(500),
        _ => build_first_page(),
    };

    fixture.poll_route("/units$", responder).await;

    assert_eq!(fixture.list_unit_numbers().await, ["101", "102", "103"]);
}

#[rstest]
#[case::before_the_interval(503, POLL_INTERVAL_SECONDS - 1, StepOutcome::Idle)]
#[case::at_the_interval(503, POLL_INTERVAL_SECONDS, StepOutcome::Processed)]
#[case::before_retry_after(429, 299, StepOutcome::Idle)]
#[case::at_retry_after(429, 300, StepOutcome::Processed)]
#[sqlx::test]
async fn failed_poll_is_repeated_on_schedule(
    #[case] status: u16,
    #[case] elapsed_seconds: u32,
    #[case] expected: StepOutcome,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start(pool).await;
    let response = ResponseTemplate::new(status).insert_header("Retry-After", "300");
    fixture.poll_route("/units$", response).await;

    fixture.advance_seconds(elapsed_seconds);

    assert_eq!(fixture.run_poll_step().await, expected);
}

#[sqlx::test]
async fn concurrent_workers_poll_a_facility_once(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    tokio::join!(fixture.run_poll_step(), fixture.run_poll_step());

    assert_eq!(fixture.list_requests("GET", "/units").await.len(), 1);
}

#[sqlx::test]
async fn units_are_imported_while_the_task_list_fails(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    fixture
        .mock_route("GET", "/tasks$", ResponseTemplate::new(500))
        .await;

    fixture.poll_units(&build_units(&["101", "104"])).await;

    assert_eq!(fixture.list_unit_numbers().await, ["101", "104"]);
}

use axum::Router;
use axum::body::{Body, to_bytes};
use axum::extract::Request;
use axum::routing::get;
use latchwalk_server::middleware::layers::apply_layers;
use reqwest::Method;
use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;
use tower::ServiceExt;

use crate::support::*;

#[rstest]
#[case::unknown_route(Method::GET, "/unknown", (404, "not_found"))]
#[case::wrong_method(Method::DELETE, "/me", (405, "method_not_allowed"))]
#[sqlx::test]
async fn unmatched_request_gets_the_error_body(
    #[case] method: Method,
    #[case] path: &str,
    #[case] expected: (u16, &str),
    #[ignore] pool: PgPool,
) {
    let app = TestApp::start(pool).await;

    let response = send_request(app.build_anonymous_request(method, path)).await;

    assert_eq!(response.get_error(), expected);
}

#[tokio::test]
async fn panic_gets_the_error_body_without_its_message() {
    async fn raise_panic() {
        panic!("private detail");
    }
    let router = apply_layers(Router::new().route("/", get(raise_panic)));

    let response = router.oneshot(Request::new(Body::empty())).await.unwrap();

    let bytes = to_bytes(response.into_body(), usize::MAX).await.unwrap();
    assert_eq!(
        serde_json::from_slice::<Value>(&bytes).unwrap(),
        json!({ "error": { "code": "internal", "message": "internal server error" } })
    );
}

#[rstest]
#[sqlx::test]
async fn error_response_is_not_cacheable(
    #[values("/me", "/unknown")] path: &str,
    #[ignore] pool: PgPool,
) {
    let app = TestApp::start(pool).await;

    let response = app.build_anonymous_request(Method::GET, path).send().await;

    assert_eq!(response.unwrap().headers()["cache-control"], "no-store");
}

#[rstest]
#[case::at_the_limit(256 * 1024, (400, "invalid_request"))]
#[case::past_the_limit(256 * 1024 + 1, (413, "payload_too_large"))]
#[sqlx::test]
async fn default_body_limit_is_256_kib(
    #[case] byte_count: usize,
    #[case] expected: (u16, &str),
    #[ignore] pool: PgPool,
) {
    let app = TestApp::start(pool).await;
    let request = app
        .build_anonymous_request(Method::POST, "/auth/sso/complete")
        .header("Content-Type", "application/json");

    let response = send_request(request.body(" ".repeat(byte_count))).await;

    assert_eq!(response.get_error(), expected);
}

#[sqlx::test]
async fn unit_page_is_compressed(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 50).await;
    let path = format!("/groups/{}/units", facility.group_id);
    let request = app.build_request(&user, Method::GET, &path);

    let response = request.header("Accept-Encoding", "gzip").send().await;

    assert_eq!(response.unwrap().headers()["content-encoding"], "gzip");
}

#[rstest]
#[case::liveness("/health", 200)]
#[case::readiness("/ready", 503)]
#[case::authenticated_route("/me", 503)]
#[sqlx::test]
async fn database_outage_fails_only_the_routes_that_query_it(
    #[case] path: &str,
    #[case] expected_status: u16,
    #[ignore] pool: PgPool,
) {
    let (app, _, user) = start_with_user(pool, 1).await;
    app.state.pool.close().await;

    let response = app.build_request(&user, Method::GET, path).send().await;

    assert_eq!(response.unwrap().status(), expected_status);
}

use chrono::TimeDelta;
use futures_util::future::join_all;
use latchwalk_server::services::rate_limit::{RateLimit, enforce_limit};
use reqwest::{Method, Response};
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const LIMIT: RateLimit = RateLimit {
    name: "test",
    max_request_count: 3,
    window: TimeDelta::minutes(1),
};

/// Makes ten requests at once.
async fn count_allowed_requests(app: &TestApp, subject: &str) -> usize {
    let now = app.state.clock.now();
    let requests = (0..10).map(|_| enforce_limit(&app.state.pool, &LIMIT, subject, now));
    join_all(requests).await.into_iter().flatten().count()
}

async fn exhaust_sign_in_limit(app: &TestApp, address: &str) {
    sqlx::query(
        "INSERT INTO rate_limit_windows (limit_name, subject, request_count, expires_at)
         VALUES ('sign-in', $1, 600, $2)",
    )
    .bind(address)
    .bind(app.state.clock.now() + TimeDelta::seconds(45))
    .execute(&app.state.pool)
    .await
    .unwrap();
}

/// Within the limit, this request is answered 400.
async fn start_sign_in(app: &TestApp, forwarded_for: &str) -> Response {
    app.build_anonymous_request(Method::POST, "/auth/sso/start")
        .header("X-Forwarded-For", forwarded_for)
        .json(&json!({ "redirectUri": "", "codeChallenge": "" }))
        .send()
        .await
        .unwrap()
}

#[sqlx::test]
async fn concurrent_requests_stop_at_the_limit(pool: PgPool) {
    let app = TestApp::start(pool).await;

    assert_eq!(count_allowed_requests(&app, "first").await, 3);
}

#[sqlx::test]
async fn instances_share_a_limit(pool: PgPool) {
    count_allowed_requests(&TestApp::start(pool.clone()).await, "first").await;
    let other_instance = TestApp::start(pool).await;

    assert_eq!(count_allowed_requests(&other_instance, "first").await, 0);
}

#[sqlx::test]
async fn subjects_are_counted_separately(pool: PgPool) {
    let app = TestApp::start(pool).await;
    count_allowed_requests(&app, "first").await;

    assert_eq!(count_allowed_requests(&app, "second").await, 3);
}

#[sqlx::test]
async fn limit_resets_when_its_window_ends(pool: PgPool) {
    let app = TestApp::start(pool).await;
    count_allowed_requests(&app, "first").await;
    app.clock.advance_by(LIMIT.window);

    assert_eq!(count_allowed_requests(&app, "first").await, 3);
}

#[sqlx::test]
async fn rate_limited_sign_in_has_a_retry_after_header(pool: PgPool) {
    let app = TestApp::start(pool).await;
    exhaust_sign_in_limit(&app, "127.0.0.1").await;

    let response = start_sign_in(&app, "").await;

    assert_eq!(response.headers()["retry-after"], "45");
}

#[sqlx::test]
async fn forwarded_address_is_ignored_unless_configured(pool: PgPool) {
    let app = TestApp::start(pool).await;
    exhaust_sign_in_limit(&app, "127.0.0.1").await;

    let response = start_sign_in(&app, "192.0.2.1").await;

    assert_eq!(response.status(), 429);
}

#[rstest]
#[case::same_client("192.0.2.1", "192.0.2.1", 429)]
#[case::another_client("192.0.2.1", "192.0.2.2", 400)]
#[case::entry_written_by_the_client("192.0.2.1", "192.0.2.2, 192.0.2.1", 429)]
#[case::same_ipv6_network("2001:db8::", "2001:db8::7", 429)]
#[sqlx::test]
async fn sign_in_behind_a_proxy_is_limited_per_client(
    #[case] exhausted_address: &str,
    #[case] forwarded_for: &str,
    #[case] expected_status: u16,
    #[ignore] pool: PgPool,
) {
    let app = TestApp::start_with_config(pool, |config| {
        config.client_ip_header = "X-Forwarded-For".parse().ok();
    })
    .await;
    exhaust_sign_in_limit(&app, exhausted_address).await;

    let response = start_sign_in(&app, forwarded_for).await;

    assert_eq!(response.status(), expected_status);
}

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::TimeDelta;
use serde_json::{Map, Value, json};
use sqlx::PgPool;

use super::fixture::*;
use crate::support::APP_REDIRECT_URL;

#[sqlx::test]
async fn granted_token_identifies_the_user(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let user = fixture.sign_in().await;

    let response = fixture.app.get_json(&user, "/me").await;

    assert_eq!(response.body["email"], "staff@summit.example");
}

#[sqlx::test]
async fn token_holds_only_a_session_id(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;

    let token = fixture.sign_in().await.token;

    let payload = BASE64_URL_SAFE_NO_PAD.decode(token.split('.').nth(1).unwrap());
    let claims: Map<String, Value> = serde_json::from_slice(&payload.unwrap()).unwrap();
    assert_eq!(Vec::from_iter(claims.keys()), ["sid"]);
}

#[sqlx::test]
async fn callback_redirects_to_the_app_with_only_a_code(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;

    let response = fixture
        .request_callback(&url, ("code", "provider-code"))
        .await;

    let expected = format!("{APP_REDIRECT_URL}?code={}", get_app_code(&response));
    assert_eq!(get_location(&response).as_str(), expected);
}

#[sqlx::test]
async fn repeated_completion_returns_the_same_response(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let code = fixture.fetch_app_code().await;
    let first = fixture.post_complete(&code, CODE_VERIFIER).await;
    fixture.app.clock.advance_by(TimeDelta::seconds(59));

    let second = fixture.post_complete(&code, CODE_VERIFIER).await;

    assert_eq!((second.status.as_u16(), second.body), (200, first.body));
}

#[sqlx::test]
async fn concurrent_completions_leave_one_session(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let code = fixture.fetch_app_code().await;

    tokio::join!(
        fixture.post_complete(&code, CODE_VERIFIER),
        fixture.post_complete(&code, CODE_VERIFIER)
    );

    assert_eq!(fixture.app.count_rows("sessions").await, 1);
}

#[sqlx::test]
async fn code_with_another_verifier_is_refused(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let code = fixture.fetch_app_code().await;

    let response = fixture.post_complete(&code, "another-verifier").await;

    assert_eq!(response.get_error(), (400, "sign_in_failed"));
}

#[sqlx::test]
async fn code_expires_after_60_seconds(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let code = fixture.fetch_app_code().await;
    fixture.app.clock.advance_by(TimeDelta::seconds(60));

    let response = fixture.post_complete(&code, CODE_VERIFIER).await;

    assert_eq!(response.get_error(), (400, "sign_in_failed"));
}

#[sqlx::test]
async fn code_does_not_restore_a_session_after_sign_out(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let code = fixture.fetch_app_code().await;
    let user = parse_grant(fixture.post_complete(&code, CODE_VERIFIER).await);
    fixture.app.sign_out(&user).await;

    let response = fixture.post_complete(&code, CODE_VERIFIER).await;

    assert_eq!(response.get_error(), (400, "sign_in_failed"));
}

#[sqlx::test]
async fn inactive_account_is_forbidden(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.set_claim("active", json!(false));

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.get_error(), (403, "account_inactive"));
}

#[sqlx::test]
async fn refused_sign_in_of_an_inactive_account_ends_its_sessions(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;
    fixture.provider.set_claim("active", json!(false));

    fixture.attempt_sign_in().await;

    assert_eq!(fixture.app.count_rows("sessions").await, 0);
}

#[sqlx::test]
async fn repeated_callback_does_not_present_the_code_again(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;
    fixture.authorize_request(&url).await;

    fixture
        .request_callback(&url, ("code", "provider-code"))
        .await;

    assert_eq!(fixture.provider.lock_state().token_requests.len(), 1);
}

#[sqlx::test]
async fn repeated_callback_reveals_no_code(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;
    fixture.authorize_request(&url).await;

    let response = fixture
        .request_callback(&url, ("code", "provider-code"))
        .await;

    assert_eq!(response.headers().get("location"), None);
}

#[sqlx::test]
async fn late_callback_shows_the_expiry_page(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;
    fixture.app.clock.advance_by(TimeDelta::minutes(30));

    let response = fixture
        .request_callback(&url, ("code", "provider-code"))
        .await;

    let page = response.text().await.unwrap();
    assert!(page.contains("This sign-in link has expired"), "{page}");
}

use openidconnect::IssuerUrl;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use super::fake_provider::{DISCOVERY_PATH, ProviderState};
use super::fixture::*;

#[sqlx::test]
async fn sign_in_works_after_a_key_rotation(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.sign_in().await;
    fixture.provider.lock_state().signing_key_seed = 2;
    fixture.provider.lock_state().published_key_seed = 2;

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn start_reports_a_provider_outage(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().unavailable_path = Some(DISCOVERY_PATH);

    let response = fixture.post_start(&build_start_body()).await;

    assert_eq!(response.get_error(), (503, "provider_unavailable"));
}

#[sqlx::test]
async fn start_times_out_on_an_unresponsive_provider(pool: PgPool) {
    let unresponsive_listener = std::net::TcpListener::bind("127.0.0.1:0").unwrap();
    let issuer = format!("http://{}", unresponsive_listener.local_addr().unwrap());
    let fixture = SignInFixture::start_with_config(pool, |config| {
        config.organizations[0].oidc.issuer = IssuerUrl::new(issuer).unwrap();
    })
    .await;

    let response = fixture.post_start(&build_start_body()).await;

    assert_eq!(response.get_error(), (503, "provider_unavailable"));
}

#[sqlx::test]
async fn sign_in_works_once_an_outage_ends(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().unavailable_path = Some(DISCOVERY_PATH);
    fixture.post_start(&build_start_body()).await;
    fixture.provider.lock_state().unavailable_path = None;

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn user_info_outage_fails_the_sign_in_instead_of_dropping_claims(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().unavailable_path = Some("/userinfo");

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.get_error(), (503, "provider_unavailable"));
}

#[rstest]
#[case::wrong_client_secret("invalid_client", (503, "provider_unavailable"))]
#[case::redeemed_code("invalid_grant", (400, "sign_in_failed"))]
#[sqlx::test]
async fn token_error_is_not_an_inactive_account(
    #[case] token_error: &'static str,
    #[case] expected: (u16, &str),
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    fixture.provider.lock_state().token_error = Some(token_error);

    let response = fixture.attempt_sign_in().await;

    assert_eq!(response.get_error(), expected);
}

#[rstest]
#[case::refused_account("access_denied", (403, "account_inactive"))]
#[case::outage("temporarily_unavailable", (503, "provider_unavailable"))]
#[case::setup_fault("invalid_scope", (400, "sign_in_failed"))]
#[sqlx::test]
async fn callback_error_reaches_the_app(
    #[case] callback_error: &str,
    #[case] expected: (u16, &str),
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;
    let redirect = fixture
        .request_callback(&url, ("error", callback_error))
        .await;

    let response = fixture
        .post_complete(&get_app_code(&redirect), CODE_VERIFIER)
        .await;

    assert_eq!(response.get_error(), expected);
}

#[rstest]
#[case::unpublished_key(|state: &mut ProviderState| state.signing_key_seed = 2)]
#[case::another_audience(|state: &mut ProviderState| state.id_token_claims["aud"] = json!("other"))]
#[case::another_issuer(|state: &mut ProviderState| state.id_token_claims["iss"] = json!("https://example.org"))]
#[case::expired(|state: &mut ProviderState| state.id_token_claims["exp"] = json!(1))]
#[case::no_id_token(|state: &mut ProviderState| state.grants_id_token = false)]
#[case::user_info_of_another_subject(|state: &mut ProviderState| state.user_info_claims["sub"] = json!("other"))]
#[sqlx::test]
async fn unverifiable_identity_opens_no_session(
    #[case] edit_provider: fn(&mut ProviderState),
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    edit_provider(&mut fixture.provider.lock_state());

    fixture.attempt_sign_in().await;

    assert_eq!(fixture.app.count_rows("sessions").await, 0);
}

#[sqlx::test]
async fn id_token_of_another_attempt_opens_no_session(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;
    fixture.provider.set_claim("nonce", json!("another-nonce"));

    fixture
        .request_callback(&url, ("code", "provider-code"))
        .await;

    assert_eq!(fixture.app.count_rows("sessions").await, 0);
}

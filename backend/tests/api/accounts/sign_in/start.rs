use openidconnect::{PkceCodeChallenge, PkceCodeVerifier};
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::*;

#[rstest]
#[case::asks_for_credentials("prompt", "login")]
#[case::code_flow("response_type", "code")]
#[case::pkce("code_challenge_method", "S256")]
#[case::configured_scopes("scope", "openid email profile")]
#[sqlx::test]
async fn authorization_url_has_parameter(
    #[case] name: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;

    let url = fixture.fetch_authorization_url().await;

    assert_eq!(get_parameter(&url, name), expected);
}

#[sqlx::test]
async fn single_organization_starts_at_its_provider(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;

    let url = fixture.fetch_authorization_url().await;

    assert_eq!(
        url.origin().ascii_serialization(),
        fixture.provider.get_issuer()
    );
}

#[sqlx::test]
async fn callback_url_keeps_the_path_prefix_of_public_url(pool: PgPool) {
    let fixture = SignInFixture::start_with_config(pool, |config| {
        config.public_url = "https://example.com/latchwalk/".parse().unwrap();
    })
    .await;

    let url = fixture.fetch_authorization_url().await;

    assert_eq!(
        get_parameter(&url, "redirect_uri"),
        "https://example.com/latchwalk/auth/sso/callback"
    );
}

#[sqlx::test]
async fn token_request_proves_the_pkce_challenge(pool: PgPool) {
    let fixture = SignInFixture::start(pool).await;
    let url = fixture.fetch_authorization_url().await;

    fixture.authorize_request(&url).await;

    let verifier = fixture.provider.lock_state().token_requests[0]["code_verifier"].clone();
    let challenge = PkceCodeChallenge::from_code_verifier_sha256(&PkceCodeVerifier::new(verifier));
    assert_eq!(challenge.as_str(), get_parameter(&url, "code_challenge"));
}

#[rstest]
#[case::another_host("redirectUri", "https://example.org/sign-in")]
#[case::allowed_prefix("redirectUri", "latchwalk://sign-in.example.org")]
#[case::extra_path("redirectUri", "latchwalk://sign-in/other")]
#[case::empty_challenge("codeChallenge", "")]
#[case::base64_challenge("codeChallenge", "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM")]
#[sqlx::test]
async fn start_refuses_an_invalid_field(
    #[case] field: &str,
    #[case] value: &str,
    #[ignore] pool: PgPool,
) {
    let fixture = SignInFixture::start(pool).await;
    let mut body = build_start_body();
    body[field] = json!(value);

    let response = fixture.post_start(&body).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[sqlx::test]
async fn start_is_forbidden_while_sso_is_disabled(pool: PgPool) {
    let fixture = SignInFixture::start_with_config(pool, |config| {
        config.organizations[0].sso_enabled = false
    })
    .await;

    let response = fixture.post_start(&build_start_body()).await;

    assert_eq!(response.get_error(), (403, "account_inactive"));
}

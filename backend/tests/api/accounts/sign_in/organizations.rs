use reqwest::{Method, Response};
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use super::fixture::*;
use crate::support::{JsonResponse, build_organization};

/// Configures "summit", "valley" on the same provider, and "closed" with SSO disabled.
async fn start_with_organizations(pool: PgPool) -> SignInFixture {
    SignInFixture::start_with_config(pool, |config| {
        let mut valley = build_organization("valley");
        valley.oidc = config.organizations[0].oidc.clone();
        let mut closed = build_organization("closed");
        closed.sso_enabled = false;
        config.organizations.extend([valley, closed]);
    })
    .await
}

async fn submit_email(fixture: &SignInFixture, email: &str) -> Response {
    let page_url = fixture.fetch_authorization_url().await;
    let attempt = get_parameter(&page_url, "attempt");
    let request = fixture
        .app
        .build_anonymous_request(Method::POST, page_url.path());
    request
        .form(&[("attempt", attempt.as_str()), ("email", email)])
        .send()
        .await
        .unwrap()
}

async fn sign_in_with_email(fixture: &SignInFixture, email: &str) -> JsonResponse {
    let authorization_url = get_location(&submit_email(fixture, email).await);
    let code = fixture.authorize_request(&authorization_url).await;
    fixture.post_complete(&code, CODE_VERIFIER).await
}

#[sqlx::test]
async fn several_organizations_start_at_the_work_email_page(pool: PgPool) {
    let fixture = start_with_organizations(pool).await;
    let url = fixture.fetch_authorization_url().await;

    let response = fixture.app.state.http_client.get(url).send().await.unwrap();

    let page = response.text().await.unwrap();
    assert!(page.contains("Work email"), "{page}");
}

#[rstest]
#[case::plain("staff@valley.example")]
#[case::capitals("Staff@Valley.EXAMPLE")]
#[case::surrounding_space(" staff@valley.example\u{a0}")]
#[case::copied_from_contacts("Site Staff <staff@valley.example>")]
#[sqlx::test]
async fn email_domain_selects_the_organization(#[case] email: &str, #[ignore] pool: PgPool) {
    let fixture = start_with_organizations(pool).await;

    let response = sign_in_with_email(&fixture, email).await;

    assert_eq!(response.body["user"]["orgId"], "valley");
}

#[sqlx::test]
async fn provider_receives_the_email_as_login_hint(pool: PgPool) {
    let fixture = start_with_organizations(pool).await;

    let response = submit_email(&fixture, "staff@valley.example").await;

    assert_eq!(
        get_parameter(&get_location(&response), "login_hint"),
        "staff@valley.example"
    );
}

#[rstest]
#[case::empty("", "Enter your whole email address")]
#[case::no_domain("staff", "Enter your whole email address")]
#[case::unknown_domain("staff@example.org", "No organization here uses example.org.")]
#[case::suffix_of_a_domain("staff@notvalley.example", "No organization here uses")]
#[case::input_is_kept("staff@example.org", r#"value="staff@example.org""#)]
#[case::markup_is_escaped("\"><script>", r#"value="&#34;&#62;&#60;script&#62;""#)]
#[sqlx::test]
async fn unusable_email_shows_the_form_again(
    #[case] email: &str,
    #[case] expected_html: &str,
    #[ignore] pool: PgPool,
) {
    let fixture = start_with_organizations(pool).await;

    let response = submit_email(&fixture, email).await;

    let page = response.text().await.unwrap();
    assert!(page.contains(expected_html), "{page}");
}

#[sqlx::test]
async fn organization_with_sso_disabled_is_forbidden_in_the_app(pool: PgPool) {
    let fixture = start_with_organizations(pool).await;
    let code = get_app_code(&submit_email(&fixture, "staff@closed.example").await);

    let response = fixture.post_complete(&code, CODE_VERIFIER).await;

    assert_eq!(response.get_error(), (403, "account_inactive"));
}

#[sqlx::test]
async fn same_subject_in_another_organization_is_another_user(pool: PgPool) {
    let fixture = start_with_organizations(pool).await;
    let summit_user = parse_grant(sign_in_with_email(&fixture, "staff@summit.example").await);

    let valley_user = parse_grant(sign_in_with_email(&fixture, "staff@valley.example").await);

    assert_ne!(valley_user.id, summit_user.id);
}

#[sqlx::test]
async fn facility_code_of_another_organization_assigns_nothing(pool: PgPool) {
    let fixture = start_with_organizations(pool).await;
    let summit_facility = fixture.app.create_facility(1).await;
    fixture
        .provider
        .set_claim("facilities", json!([summit_facility.code]));

    let response = sign_in_with_email(&fixture, "staff@valley.example").await;

    assert_eq!(response.body["user"]["facilityIds"], json!([]));
}

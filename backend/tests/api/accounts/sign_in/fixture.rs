use latchwalk_server::config::Config;
use latchwalk_server::models::SessionGrant;
use openidconnect::IssuerUrl;
use reqwest::{Method, Response};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use sqlx::PgPool;
use url::Url;

use super::fake_provider::FakeProvider;
use crate::support::*;

pub const CODE_VERIFIER: &str = "the-verifier-that-the-app-holds";

/// Sends the requests of the app and the browser to an application with a fake provider.
pub struct SignInFixture {
    pub app: TestApp,
    pub provider: FakeProvider,
}

impl SignInFixture {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_config(pool, |_| {}).await
    }

    pub async fn start_with_config(pool: PgPool, edit_config: impl FnOnce(&mut Config)) -> Self {
        let provider = FakeProvider::start().await;
        let app = TestApp::start_with_config(pool, |config| {
            config.organizations[0].oidc.issuer = IssuerUrl::new(provider.get_issuer()).unwrap();
            edit_config(config);
        })
        .await;
        Self { app, provider }
    }

    pub async fn post_start(&self, body: &Value) -> JsonResponse {
        let request = self
            .app
            .build_anonymous_request(Method::POST, "/auth/sso/start");
        send_request(request.json(body)).await
    }

    pub async fn post_complete(&self, code: &str, code_verifier: &str) -> JsonResponse {
        let request = self
            .app
            .build_anonymous_request(Method::POST, "/auth/sso/complete");
        send_request(request.json(&json!({ "code": code, "codeVerifier": code_verifier }))).await
    }

    pub async fn fetch_authorization_url(&self) -> Url {
        let body = self.post_start(&build_start_body()).await.body;
        body["authorizationUrl"].as_str().unwrap().parse().unwrap()
    }

    /// Returns from the provider's page with one parameter besides `state`.
    pub async fn request_callback(
        &self,
        authorization_url: &Url,
        parameter: (&str, &str),
    ) -> Response {
        let state = get_parameter(authorization_url, "state");
        let request = self
            .app
            .build_anonymous_request(Method::GET, "/auth/sso/callback");
        request
            .query(&[("state", state.as_str()), parameter])
            .send()
            .await
            .unwrap()
    }

    /// Signs in at the provider and returns the code that the app receives.
    pub async fn authorize_request(&self, authorization_url: &Url) -> String {
        self.provider
            .set_claim("nonce", json!(get_parameter(authorization_url, "nonce")));
        get_app_code(
            &self
                .request_callback(authorization_url, ("code", "provider-code"))
                .await,
        )
    }

    pub async fn fetch_app_code(&self) -> String {
        self.authorize_request(&self.fetch_authorization_url().await)
            .await
    }

    /// Runs the whole flow and returns the response to its last request.
    pub async fn attempt_sign_in(&self) -> JsonResponse {
        self.post_complete(&self.fetch_app_code().await, CODE_VERIFIER)
            .await
    }

    pub async fn sign_in(&self) -> TestUser {
        parse_grant(self.attempt_sign_in().await)
    }
}

pub fn parse_grant(response: JsonResponse) -> TestUser {
    let grant: SessionGrant = serde_json::from_value(response.body).unwrap();
    TestUser {
        id: grant.user.id,
        token: grant.token,
    }
}

pub fn build_start_body() -> Value {
    json!({
        "redirectUri": APP_REDIRECT_URL,
        "codeChallenge": format!("{:x}", Sha256::digest(CODE_VERIFIER)),
    })
}

pub fn get_location(response: &Response) -> Url {
    response.headers()["location"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap()
}

pub fn get_app_code(response: &Response) -> String {
    get_parameter(&get_location(response), "code")
}

pub fn get_parameter(url: &Url, name: &str) -> String {
    let (_, value) = url.query_pairs().find(|(key, _)| key == name).unwrap();
    value.into()
}

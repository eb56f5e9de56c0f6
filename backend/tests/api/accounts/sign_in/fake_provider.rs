use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard};

use base64::Engine;
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD};
use openidconnect::PrivateSigningKey;
use openidconnect::core::{CoreEdDsaPrivateSigningKey, CoreJwsSigningAlgorithm};
use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, ResponseTemplate, matchers};

use crate::support::OIDC_CLIENT_ID;

pub const DISCOVERY_PATH: &str = "/.well-known/openid-configuration";
/// 2100-01-01, later than any test's clock.
const ID_TOKEN_EXPIRY: u64 = 4_102_444_800;

/// An OpenID provider whose responses a test edits. It rotates its refresh token on every use.
pub struct FakeProvider {
    server: MockServer,
    state: Arc<Mutex<ProviderState>>,
}

pub struct ProviderState {
    pub metadata: Value,
    pub id_token_claims: Value,
    /// Sent in addition to the ID token's `sub`.
    pub user_info_claims: Value,
    pub signing_key_seed: u8,
    pub published_key_seed: u8,
    pub grants_id_token: bool,
    pub grants_refresh_token: bool,
    pub token_error: Option<&'static str>,
    pub unavailable_path: Option<&'static str>,
    pub token_requests: Vec<HashMap<String, String>>,
}

impl FakeProvider {
    pub async fn start() -> Self {
        let server = MockServer::start().await;
        let state = Arc::new(Mutex::new(ProviderState::new(&server.uri())));
        let responder_state = state.clone();
        Mock::given(matchers::any())
            .respond_with(move |request: &Request| {
                responder_state.lock().unwrap().handle_request(request)
            })
            .mount(&server)
            .await;
        Self { server, state }
    }

    pub fn get_issuer(&self) -> String {
        self.server.uri()
    }

    pub fn lock_state(&self) -> MutexGuard<'_, ProviderState> {
        self.state.lock().unwrap()
    }

    pub fn set_claim(&self, name: &str, value: Value) {
        self.lock_state().id_token_claims[name] = value;
    }

    pub fn remove_claim(&self, name: &str) {
        let mut state = self.lock_state();
        state.id_token_claims.as_object_mut().unwrap().remove(name);
    }
}

impl ProviderState {
    fn new(issuer: &str) -> Self {
        Self {
            metadata: json!({
                "issuer": issuer,
                "authorization_endpoint": format!("{issuer}/authorize"),
                "token_endpoint": format!("{issuer}/token"),
                "userinfo_endpoint": format!("{issuer}/userinfo"),
                "jwks_uri": format!("{issuer}/keys"),
                "response_types_supported": ["code"],
                "subject_types_supported": ["public"],
                "id_token_signing_alg_values_supported": ["EdDSA"],
            }),
            id_token_claims: json!({
                "iss": issuer,
                "aud": OIDC_CLIENT_ID,
                "iat": 0,
                "exp": ID_TOKEN_EXPIRY,
                "sub": "subject-1",
                "name": "Site Staff",
                "email": "staff@summit.example",
                "active": true,
            }),
            user_info_claims: json!({}),
            signing_key_seed: 1,
            published_key_seed: 1,
            grants_id_token: true,
            grants_refresh_token: true,
            token_error: None,
            unavailable_path: None,
            token_requests: vec![],
        }
    }

    fn handle_request(&mut self, request: &Request) -> ResponseTemplate {
        let (status, body) = match request.url.path() {
            path if Some(path) == self.unavailable_path => (503, json!({})),
            DISCOVERY_PATH => (200, self.metadata.clone()),
            "/keys" => {
                let key = build_key(self.published_key_seed).as_verification_key();
                (200, json!({ "keys": [key] }))
            }
            "/token" => self.issue_tokens(request),
            "/userinfo" => {
                let mut claims = self.user_info_claims.as_object().unwrap().clone();
                claims
                    .entry("sub")
                    .or_insert(self.id_token_claims["sub"].clone());
                (200, claims.into())
            }
            _ => (404, json!({})),
        };
        ResponseTemplate::new(status).set_body_json(body)
    }

    fn issue_tokens(&mut self, request: &Request) -> (u16, Value) {
        let form = url::form_urlencoded::parse(&request.body).into_owned();
        self.token_requests.push(form.collect());
        if let Some(error) = self.token_error {
            return (400, json!({ "error": error }));
        }
        let refresh_token = format!("refresh-token-{}", self.token_requests.len());
        let tokens = json!({
            "token_type": "Bearer",
            "access_token": "access-token",
            "id_token": self.grants_id_token.then(|| self.sign_id_token()),
            "refresh_token": self.grants_refresh_token.then_some(refresh_token),
        });
        (200, tokens)
    }

    fn sign_id_token(&self) -> String {
        let header = BASE64_URL_SAFE_NO_PAD.encode(r#"{"alg":"EdDSA"}"#);
        let payload = BASE64_URL_SAFE_NO_PAD.encode(self.id_token_claims.to_string());
        let message = format!("{header}.{payload}");
        let signature = build_key(self.signing_key_seed)
            .sign(&CoreJwsSigningAlgorithm::EdDsa, message.as_bytes())
            .unwrap();
        format!("{message}.{}", BASE64_URL_SAFE_NO_PAD.encode(signature))
    }
}

fn build_key(seed: u8) -> CoreEdDsaPrivateSigningKey {
    let pkcs8_prefix = b"\x30\x2e\x02\x01\x00\x30\x05\x06\x03\x2b\x65\x70\x04\x22\x04\x20";
    let body = BASE64_STANDARD.encode([pkcs8_prefix.as_slice(), &[seed; 32]].concat());
    let pem = format!("-----BEGIN PRIVATE KEY-----\n{body}\n-----END PRIVATE KEY-----");
    CoreEdDsaPrivateSigningKey::from_ed25519_pem(&pem, None).unwrap()
}

use std::sync::Arc;
use std::time::Duration;

use latchwalk_server::config::Config;
use latchwalk_server::server::serve_requests;
use latchwalk_server::state::AppState;
use reqwest::{Method, RequestBuilder, StatusCode};
use serde_json::Value;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use super::{FakeClock, TestUser, build_config};

/// Fails a test whose request would otherwise block forever.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(120);

/// The real router on a loopback port. Jobs do not run; a test calls their step functions.
pub struct TestApp {
    pub state: AppState,
    pub clock: Arc<FakeClock>,
    pub base_url: String,
    _media_directory: TempDir,
}

pub struct JsonResponse {
    pub status: StatusCode,
    pub body: Value,
}

impl JsonResponse {
    /// Returns the status and the error code, which is empty where the body is not an error.
    pub fn get_error(&self) -> (u16, &str) {
        let code = self.body["error"]["code"].as_str();
        (self.status.as_u16(), code.unwrap_or_default())
    }
}

impl TestApp {
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_config(pool, |_| {}).await
    }

    pub async fn start_with_config(pool: PgPool, edit_config: impl FnOnce(&mut Config)) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let listen_address = listener.local_addr().unwrap();
        let base_url = format!("http://{listen_address}");
        let media_directory = TempDir::new().unwrap();
        let mut config = build_config(listen_address, media_directory.path());
        edit_config(&mut config);
        let clock = Arc::new(FakeClock::new());
        let state = AppState::new(pool, config, clock.clone()).unwrap();
        tokio::spawn(serve_requests(
            listener,
            state.clone(),
            CancellationToken::new(),
        ));
        Self {
            state,
            clock,
            base_url,
            _media_directory: media_directory,
        }
    }

    pub fn build_anonymous_request(&self, method: Method, path: &str) -> RequestBuilder {
        let url = format!("{}{path}", self.base_url);
        let request = self.state.http_client.request(method, url);
        request.timeout(REQUEST_TIMEOUT)
    }

    pub fn build_request(&self, user: &TestUser, method: Method, path: &str) -> RequestBuilder {
        self.build_anonymous_request(method, path)
            .bearer_auth(&user.token)
    }

    pub async fn get_json(&self, user: &TestUser, path: &str) -> JsonResponse {
        send_request(self.build_request(user, Method::GET, path)).await
    }

    pub async fn post_json(&self, user: &TestUser, path: &str, body: &Value) -> JsonResponse {
        send_request(self.build_request(user, Method::POST, path).json(body)).await
    }

    pub async fn sign_out(&self, user: &TestUser) {
        let request = self.build_request(user, Method::POST, "/auth/sign-out");
        request.send().await.unwrap().error_for_status().unwrap();
    }
}

pub async fn send_request(request: RequestBuilder) -> JsonResponse {
    let response = request.send().await.unwrap();
    JsonResponse {
        status: response.status(),
        body: response.json().await.unwrap(),
    }
}

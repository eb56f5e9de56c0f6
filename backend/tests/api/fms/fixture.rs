//! An application whose one FMS connection is a mock server.

use std::sync::Arc;
use std::sync::atomic::{AtomicU8, Ordering};

use chrono::TimeDelta;
use latchwalk_server::config::FmsConnection;
use latchwalk_server::fms::FmsClient;
use latchwalk_server::jobs::{self, StepOutcome};
use latchwalk_server::models::{FmsType, Permissions};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::matchers::{method, path_regex};
use wiremock::{Mock, MockServer, Request, Respond, ResponseTemplate};

use super::documents::{build_applied_action, build_page, build_units};
use crate::support::{
    ALL_PERMISSIONS, JsonResponse, ORG_ID, TestApp, TestFacility, TestUser, merge_fields,
};

pub const POLL_INTERVAL_SECONDS: u32 = 60;

pub struct FmsFixture {
    pub app: TestApp,
    pub fms: Arc<FmsClient>,
    /// Has units 101, 102 and 103, and has not been polled.
    pub facility: TestFacility,
    pub user: TestUser,
    server: MockServer,
    next_priority: AtomicU8,
}

impl FmsFixture {
    /// Starts with an fmsA that lists the stored units and applies every action.
    pub async fn start(pool: PgPool) -> Self {
        Self::start_with_action_response(pool, build_applied_action()).await
    }

    pub async fn start_with_action_response(pool: PgPool, response: ResponseTemplate) -> Self {
        let fixture = Self::start_with_type(pool, FmsType::FmsA).await;
        fixture.mock_route("GET", "/tasks$", build_page(&[])).await;
        fixture
            .mock_route(
                "GET",
                "/units$",
                build_page(&build_units(&["101", "102", "103"])),
            )
            .await;
        fixture.mock_route("POST", "/actions$", response).await;
        fixture
    }

    pub async fn start_with_type(pool: PgPool, fms_type: FmsType) -> Self {
        let server = MockServer::start().await;
        let connection = FmsConnection {
            id: "main".into(),
            fms_type,
            base_url: server.uri().parse().unwrap(),
            username: None,
            secret: "fms-secret".into(),
            poll_interval_seconds: POLL_INTERVAL_SECONDS,
        };
        let app = TestApp::start_with_config(pool, |config| {
            config.organizations[0].fms_connections = vec![connection.clone()];
        })
        .await;
        let facility = app.create_facility(3).await;
        let fixture = Self {
            fms: Arc::new(FmsClient::new(&app.state, ORG_ID, &connection)),
            user: app.create_user(&facility, ALL_PERMISSIONS).await,
            app,
            facility,
            server,
            next_priority: AtomicU8::new(u8::MAX),
        };
        fixture
            .app
            .execute_sql("INSERT INTO fms_polls SELECT id, 'epoch' FROM facilities")
            .await;
        fixture
    }

    pub async fn switch_user(&mut self, profile: Permissions) {
        self.user = self.app.create_user(&self.facility, profile).await;
    }

    /// A later mock takes precedence over an earlier one.
    pub async fn mock_route(
        &self,
        http_method: &str,
        path_pattern: &str,
        responder: impl Respond + 'static,
    ) {
        Mock::given(method(http_method))
            .and(path_regex(path_pattern))
            .respond_with(responder)
            .with_priority(self.next_priority.fetch_sub(1, Ordering::Relaxed))
            .mount(&self.server)
            .await;
    }

    pub async fn list_requests(&self, http_method: &str, path_suffix: &str) -> Vec<Request> {
        let mut requests = self.server.received_requests().await.unwrap();
        requests.retain(|request| {
            request.method == http_method && request.url.path().ends_with(path_suffix)
        });
        requests
    }

    pub fn advance_seconds(&self, seconds: u32) {
        self.app
            .clock
            .advance_by(TimeDelta::seconds(seconds.into()));
    }

    pub async fn run_poll_step(&self) -> StepOutcome {
        jobs::fms::poll_next_facility(self.app.state.clone(), self.fms.clone())
            .await
            .unwrap()
    }

    /// Runs the next scheduled poll, in which the FMS answers `path_pattern` with `responder`.
    pub async fn poll_route(&self, path_pattern: &str, responder: impl Respond + 'static) {
        self.mock_route("GET", path_pattern, responder).await;
        self.advance_seconds(POLL_INTERVAL_SECONDS);
        assert_eq!(self.run_poll_step().await, StepOutcome::Processed);
    }

    pub async fn poll_units(&self, units: &[Value]) {
        self.poll_route("/units$", build_page(units)).await;
    }

    /// Requests an overlock of unit 101; `fields` overwrite those of the request.
    pub async fn post_overlock(&self, fields: Value) -> JsonResponse {
        let body = json!({ "id": Uuid::new_v4(), "overlocked": true });
        self.post_action("overlock", merge_fields(body, fields))
            .await
    }

    /// Logs a call for unit 101; `fields` overwrite those of the request.
    pub async fn post_follow_up(&self, fields: Value) -> JsonResponse {
        let body = json!({ "id": Uuid::new_v4(), "type": "call", "outcome": "No answer" });
        self.post_action("delinquency", merge_fields(body, fields))
            .await
    }

    async fn post_action(&self, route: &str, body: Value) -> JsonResponse {
        let path = format!("/units/{}/{route}", self.facility.unit_ids[0]);
        self.app.post_json(&self.user, &path, &body).await
    }

    pub async fn replay_item(&self, item: Value) {
        let body = json!({ "facilityId": self.facility.id, "items": [item] });
        let response = self
            .app
            .post_json(&self.user, "/outbox/replay", &body)
            .await;
        assert_eq!(response.body["results"][0]["status"], "applied");
    }

    pub async fn list_unit_numbers(&self) -> Vec<String> {
        self.app
            .query_strings("SELECT number FROM units WHERE NOT deleted ORDER BY walk_order")
            .await
    }

    pub async fn list_action_states(&self) -> Vec<String> {
        self.app
            .query_strings("SELECT fms_state::text FROM delinquency_actions")
            .await
    }

    pub async fn get_facility_version(&self) -> i64 {
        sqlx::query_scalar("SELECT version FROM facility_versions")
            .fetch_one(&self.app.state.pool)
            .await
            .unwrap()
    }
}

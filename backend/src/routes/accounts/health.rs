//! Probes for a process supervisor and a load balancer.

use std::time::Duration;

use axum::extract::State;
use axum::http::StatusCode;

use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorBody, ErrorCode};
use crate::state::AppState;

const READINESS_TIMEOUT: Duration = Duration::from_secs(5);

/// Report that the process is running
#[utoipa::path(
    get, path = "/health", operation_id = "getHealth", tag = "operations", security(()),
    responses((status = 200, description = "The process is running"))
)]
pub async fn get_health() -> StatusCode {
    StatusCode::OK
}

/// Report whether this instance reaches its database
#[utoipa::path(
    get, path = "/ready", operation_id = "getReadiness", tag = "operations", security(()),
    responses(
        (status = 200, description = "The database answers"),
        (status = 503, description = "The database does not answer", body = ErrorBody),
    )
)]
pub async fn get_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    // The pool pings a connection before it hands it out.
    match tokio::time::timeout(READINESS_TIMEOUT, state.pool.acquire()).await {
        Ok(Ok(_)) => Ok(StatusCode::OK),
        _ => Err(ApiError::new(
            ErrorCode::Unavailable,
            "the database does not answer",
        )),
    }
}

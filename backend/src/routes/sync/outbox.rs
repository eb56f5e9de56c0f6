use axum::extract::State;

use crate::error::ApiResult;
use crate::middleware::extract::Json;
use crate::models::{ErrorBody, ReplayRequest, ReplayResponse};
use crate::services::access::CurrentUser;
use crate::services::facility_transaction::run_detached;
use crate::services::replay;
use crate::state::AppState;

/// Four times the size at which the app ends a batch.
pub const MAX_BODY_SIZE: usize = 1024 * 1024;

/// Applies up to 500 outbox items in order, each exactly once.
#[utoipa::path(
    post,
    path = "/outbox/replay",
    operation_id = "replayOutbox",
    tag = "sync",
    request_body = ReplayRequest,
    responses(
        (status = OK, description = "One result per item", body = ReplayResponse),
        (status = "default", description = "No item was applied", body = ErrorBody),
    ),
)]
pub async fn replay_outbox(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<ReplayRequest>,
) -> ApiResult<Json<ReplayResponse>> {
    let task_state = state.clone();
    run_detached(&state, async move {
        replay::replay_items(&task_state, &user, request).await
    })
    .await
    .map(Json)
}

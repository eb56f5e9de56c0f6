use axum::extract::State;

use crate::error::ApiResult;
use crate::middleware::extract::Json;
use crate::models::{ErrorBody, StartWalkRequest, StartWalkResponse};
use crate::services::access::{self, CurrentUser};
use crate::services::replay;
use crate::state::AppState;

/// Starts a walk, or resumes the one that the user has open at the facility.
#[utoipa::path(
    post,
    path = "/walks",
    operation_id = "startWalk",
    tag = "sync",
    request_body = StartWalkRequest,
    responses(
        (status = OK, description = "The open walk", body = StartWalkResponse),
        (status = "default", description = "No walk was started", body = ErrorBody),
    ),
)]
pub async fn start_walk(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<StartWalkRequest>,
) -> ApiResult<Json<StartWalkResponse>> {
    let access = access::authorize_facility(&state.pool, &user, request.facility_id).await?;
    let templates = replay::get_checklist_templates(&state.config, &user.org_id);
    replay::start_or_resume_walk(&state, access, templates, request)
        .await
        .map(Json)
}

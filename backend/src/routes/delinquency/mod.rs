//! Overlocks and follow-ups.

use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::middleware::extract::{Json, Path};
use crate::models::{DelinquencyAction, ErrorBody, FollowUpRequest, OverlockRequest, Permission};
use crate::services::access::CurrentUser;
use crate::services::delinquency::{self, NewAction};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_overlock))
        .routes(routes!(log_follow_up))
}

/// Apply or remove an overlock
///
/// The FMS decides. An action whose `fmsState` is `pending` is resolved later, in the changes feed.
#[utoipa::path(
    post, path = "/units/{unitId}/overlock", operation_id = "setOverlock", tag = "delinquency",
    params(("unitId" = Uuid, Path)),
    request_body = OverlockRequest,
    responses(
        (status = 200, description = "The applied, rejected or pending action", body = DelinquencyAction),
        (status = 403, description = "The overlock permission is missing", body = ErrorBody),
        (status = 404, description = "The unit or walk is not the user's", body = ErrorBody),
        (status = 409, description = "The unit has a pending overlock action, or `id` is in use", body = ErrorBody),
    )
)]
async fn set_overlock(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(unit_id): Path<Uuid>,
    Json(request): Json<OverlockRequest>,
) -> ApiResult<Json<DelinquencyAction>> {
    let unit = delinquency::authorize_unit(&state, &user, unit_id, Permission::Overlock).await?;
    let action = NewAction::from(request);
    Ok(Json(
        delinquency::perform_action(&state, unit, action).await?,
    ))
}

/// Log a delinquency follow-up
///
/// The FMS decides. An action whose `fmsState` is `pending` is resolved later, in the changes feed.
#[utoipa::path(
    post, path = "/units/{unitId}/delinquency", operation_id = "logFollowUp", tag = "delinquency",
    params(("unitId" = Uuid, Path)),
    request_body = FollowUpRequest,
    responses(
        (status = 200, description = "The applied, rejected or pending action", body = DelinquencyAction),
        (status = 403, description = "The delinquency permission is missing", body = ErrorBody),
        (status = 404, description = "The unit or walk is not the user's", body = ErrorBody),
        (status = 409, description = "`id` is in use", body = ErrorBody),
        (status = 422, description = "`outcome` or `note` is invalid", body = ErrorBody),
    )
)]
async fn log_follow_up(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(unit_id): Path<Uuid>,
    Json(request): Json<FollowUpRequest>,
) -> ApiResult<Json<DelinquencyAction>> {
    let unit = delinquency::authorize_unit(&state, &user, unit_id, Permission::Delinquency).await?;
    let action = NewAction::try_from(request)?;
    Ok(Json(
        delinquency::perform_action(&state, unit, action).await?,
    ))
}

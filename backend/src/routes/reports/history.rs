//! The routes that everyone assigned to a facility may read.

use axum::extract::State;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::middleware::extract::{Json, Path, Query};
use crate::models::{
    AuditPage, AuditQuery, CompletedWalk, ErrorBody, WalkHistoryPage, WalkHistoryQuery,
};
use crate::services::access::{CurrentUser, authorize_facility};
use crate::services::history;
use crate::state::AppState;

/// Lists a facility's completed walks, 20 a page.
#[utoipa::path(
    get,
    path = "/facilities/{facilityId}/walks",
    operation_id = "listWalks",
    params(("facilityId" = Uuid, Path), WalkHistoryQuery),
    responses(
        (status = OK, body = WalkHistoryPage),
        (status = NOT_FOUND, description = "The facility is not assigned", body = ErrorBody),
    ),
)]
pub async fn list_walks(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(facility_id): Path<Uuid>,
    Query(query): Query<WalkHistoryQuery>,
) -> ApiResult<Json<WalkHistoryPage>> {
    let connection = &mut *state.pool.acquire().await?;
    let access = authorize_facility(&mut *connection, &user, facility_id).await?;
    let page = history::list_walks(connection, &access, &query).await?;
    Ok(Json(page))
}

/// Returns a completed walk with its units, checks, notes and photos.
#[utoipa::path(
    get,
    path = "/walks/{walkId}",
    operation_id = "getCompletedWalk",
    params(("walkId" = Uuid, Path)),
    responses(
        (status = OK, body = CompletedWalk),
        (status = NOT_FOUND, description = "No such walk in the user's facilities", body = ErrorBody),
        (status = CONFLICT, description = "The walk is in progress", body = ErrorBody),
    ),
)]
pub async fn get_completed_walk(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(walk_id): Path<Uuid>,
) -> ApiResult<Json<CompletedWalk>> {
    let connection = &mut *state.pool.acquire().await?;
    let access = history::authorize_walk(connection, &user, walk_id).await?;
    let walk = history::load_completed_walk(connection, &access, walk_id).await?;
    Ok(Json(walk))
}

/// Lists the audit events of a walk in any state, 200 a page.
#[utoipa::path(
    get,
    path = "/walks/{walkId}/audit",
    operation_id = "listAuditEvents",
    params(("walkId" = Uuid, Path), AuditQuery),
    responses(
        (status = OK, body = AuditPage),
        (status = NOT_FOUND, description = "No such walk in the user's facilities", body = ErrorBody),
    ),
)]
pub async fn list_audit_events(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(walk_id): Path<Uuid>,
    Query(query): Query<AuditQuery>,
) -> ApiResult<Json<AuditPage>> {
    let connection = &mut *state.pool.acquire().await?;
    let access = history::authorize_walk(connection, &user, walk_id).await?;
    let page = history::list_audit_events(connection, &access, walk_id, query.cursor).await?;
    Ok(Json(page))
}

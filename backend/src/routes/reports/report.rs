//! The routes that need the reports permission.

use axum::extract::State;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::middleware::extract::{Json, Path};
use crate::models::{
    ErrorBody, Permission, PrintableReport, Report, ReportEmailRequest, ReportSend,
};
use crate::services::access::{CurrentUser, FacilityAccess};
use crate::services::facility_transaction::run_detached;
use crate::services::{history, report_mail, reports};
use crate::state::AppState;

async fn authorize_report(
    state: &AppState,
    user: &CurrentUser,
    walk_id: Uuid,
) -> ApiResult<FacilityAccess> {
    let access = history::authorize_walk(&mut *state.pool.acquire().await?, user, walk_id).await?;
    access.require_permission(Permission::Reports)?;
    Ok(access)
}

/// Returns the report of a completed walk.
#[utoipa::path(
    get,
    path = "/walks/{walkId}/report",
    operation_id = "getReport",
    params(("walkId" = Uuid, Path)),
    responses(
        (status = OK, body = Report),
        (status = FORBIDDEN, description = "No reports permission", body = ErrorBody),
        (status = NOT_FOUND, description = "No such walk in the user's facilities", body = ErrorBody),
        (status = CONFLICT, description = "The walk is in progress", body = ErrorBody),
    ),
)]
pub async fn get_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(walk_id): Path<Uuid>,
) -> ApiResult<Json<Report>> {
    let access = authorize_report(&state, &user, walk_id).await?;
    let report = reports::load_report(&state.pool, &access, walk_id).await?;
    Ok(Json(report))
}

/// Returns the report of a completed walk as HTML for printing.
#[utoipa::path(
    get,
    path = "/walks/{walkId}/report/print",
    operation_id = "getPrintableReport",
    params(("walkId" = Uuid, Path)),
    responses(
        (status = OK, body = PrintableReport),
        (status = FORBIDDEN, description = "No reports permission", body = ErrorBody),
        (status = NOT_FOUND, description = "No such walk in the user's facilities", body = ErrorBody),
        (status = CONFLICT, description = "The walk is in progress", body = ErrorBody),
    ),
)]
pub async fn get_printable_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(walk_id): Path<Uuid>,
) -> ApiResult<Json<PrintableReport>> {
    let access = authorize_report(&state, &user, walk_id).await?;
    let printable = reports::render_report(&state, &access, walk_id, reports::render_print).await?;
    Ok(Json(printable))
}

/// Queues the report of a completed walk for email.
#[utoipa::path(
    post,
    path = "/walks/{walkId}/report/email",
    operation_id = "emailReport",
    params(("walkId" = Uuid, Path)),
    request_body = ReportEmailRequest,
    responses(
        (status = OK, body = ReportSend),
        (status = FORBIDDEN, description = "No reports permission", body = ErrorBody),
        (status = NOT_FOUND, description = "No such walk in the user's facilities", body = ErrorBody),
        (status = CONFLICT, description = "The walk is in progress", body = ErrorBody),
        (status = UNPROCESSABLE_ENTITY, description = "Missing or invalid recipients", body = ErrorBody),
        (status = TOO_MANY_REQUESTS, description = "Rate limit exceeded", body = ErrorBody),
    ),
)]
pub async fn email_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(walk_id): Path<Uuid>,
    Json(request): Json<ReportEmailRequest>,
) -> ApiResult<Json<ReportSend>> {
    let access = authorize_report(&state, &user, walk_id).await?;
    let task = report_mail::request_send(state.clone(), access, walk_id, request);
    Ok(Json(run_detached(&state, task).await?))
}

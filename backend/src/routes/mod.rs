//! The HTTP routes and the OpenAPI document that is generated from them.

mod accounts;
mod delinquency;
mod reports;
mod sync;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::models::*;
use crate::state::AppState;

#[derive(OpenApi)]
#[openapi(
    info(title = "Latchwalk API"),
    components(schemas(
        ErrorBody,
        FacilityVersionEvent,
        SsoStartRequest,
        SsoStartResponse,
        SsoCompleteRequest,
        SessionGrant,
        UnitGroup,
        UnitPage,
        ReplayRequest,
        ReplayResponse,
        PhotoUploadResponse,
        ChangesPage
    ))
)]
struct ApiDocument;

fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(accounts::build_router())
        .merge(sync::build_router())
        .merge(delinquency::build_router())
        .merge(reports::build_router())
}

pub fn build_router(state: AppState) -> Router {
    Router::from(build_api_router()).with_state(state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    build_api_router().into_openapi()
}

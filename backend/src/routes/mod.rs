//! The HTTP routes and the OpenAPI document that is generated from them.

mod accounts;
mod delinquency;
mod openapi;
mod reports;
mod sync;

use axum::Router;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::middleware::layers::apply_layers;
use crate::state::AppState;

fn build_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::ApiDocument::openapi())
        .merge(accounts::build_router())
        .merge(sync::build_router())
        .merge(delinquency::build_router())
        .merge(reports::build_router())
}

pub fn build_router(state: AppState) -> Router {
    apply_layers(Router::from(build_api_router()).with_state(state))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    openapi::complete_document(build_api_router().into_openapi())
}

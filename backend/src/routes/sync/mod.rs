//! Outbox replay, the changes feed and photo files.

mod changes;
mod outbox;
mod photos;
mod walks;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::{OpenApiRouter, UtoipaMethodRouterExt};
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(walks::start_walk))
        .routes(routes!(outbox::replay_outbox).layer(DefaultBodyLimit::max(outbox::MAX_BODY_SIZE)))
        .routes(routes!(changes::list_changes))
        .routes(routes!(photos::upload_photo).layer(DefaultBodyLimit::max(photos::MAX_BODY_SIZE)))
        .routes(routes!(photos::get_photo))
}

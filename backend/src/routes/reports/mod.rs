//! Walk history, audit trails and reports.

mod history;
mod report;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(history::list_walks))
        .routes(routes!(history::get_completed_walk))
        .routes(routes!(history::list_audit_events))
        .routes(routes!(report::get_report))
        .routes(routes!(report::get_printable_report))
        .routes(routes!(report::email_report))
}

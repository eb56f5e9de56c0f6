//! Sign-in, facilities, units and live updates.

mod facilities;
mod health;
mod live;
mod pages;
mod sessions;
mod sso_browser;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(health::get_health))
        .routes(routes!(health::get_readiness))
        .routes(routes!(sessions::start_sso))
        .routes(routes!(
            sso_browser::get_work_email_page,
            sso_browser::submit_work_email
        ))
        .routes(routes!(sso_browser::handle_sso_callback))
        .routes(routes!(sessions::complete_sso))
        .routes(routes!(sessions::sign_out))
        .routes(routes!(sessions::get_me))
        .routes(routes!(facilities::list_facilities))
        .routes(routes!(facilities::list_groups))
        .routes(routes!(facilities::list_units))
        .routes(routes!(live::open_live_updates))
}

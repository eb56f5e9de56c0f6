//! Refreshes the claims of one due session per step.

use std::time::Duration;

use tokio_util::sync::CancellationToken;

use super::{StepOutcome, spawn_loop_with_delay};
use crate::error::ApiResult;
use crate::services::auth::claims_refresh;
use crate::state::AppState;

const IDLE_DELAY: Duration = Duration::from_secs(2);

/// Starts one loop per organization, so that a slow provider delays only its own users.
pub fn spawn_jobs(state: &AppState, shutdown: &CancellationToken) {
    for organization in &state.config.organizations {
        let org_id = organization.id.clone();
        spawn_loop_with_delay(
            "claims_refresh",
            IDLE_DELAY,
            state,
            shutdown,
            move |state| run_step(state, org_id.clone()),
        );
    }
}

pub async fn run_step(state: AppState, org_id: String) -> ApiResult<StepOutcome> {
    let Some(session) = claims_refresh::lease_due_session(&state, &org_id).await? else {
        return Ok(StepOutcome::Idle);
    };
    claims_refresh::refresh_session(&state, &session).await?;
    Ok(StepOutcome::Processed)
}

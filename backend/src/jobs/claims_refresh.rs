//! Refreshes the claims of one due session per step.

use super::StepOutcome;
use crate::error::ApiResult;
use crate::services::auth::claims_refresh;
use crate::state::AppState;

pub async fn run_step(state: AppState) -> ApiResult<StepOutcome> {
    let Some(session) = claims_refresh::lease_due_session(&state).await? else {
        return Ok(StepOutcome::Idle);
    };
    claims_refresh::refresh_session(&state, &session).await?;
    Ok(StepOutcome::Processed)
}

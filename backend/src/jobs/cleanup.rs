//! Deletes expired sessions, sign-in attempts and rate limit windows.

use super::StepOutcome;
use crate::error::ApiResult;
use crate::state::AppState;

pub async fn run_step(state: AppState) -> ApiResult<StepOutcome> {
    let now = state.clock.now();
    for statement in [
        sqlx::query!("DELETE FROM sign_in_attempts WHERE expires_at <= $1", now),
        sqlx::query!("DELETE FROM sessions WHERE expires_at <= $1", now),
        sqlx::query!("DELETE FROM rate_limit_windows WHERE expires_at <= $1", now),
    ] {
        statement.execute(&state.pool).await?;
    }
    Ok(StepOutcome::Idle)
}

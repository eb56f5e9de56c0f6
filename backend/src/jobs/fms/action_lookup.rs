//! Asks the FMS what became of a pending action. It never sends the action again.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::fms::{ActionOutcome, FmsClient};
use crate::jobs::StepOutcome;
use crate::services::delinquency::{ACTION_LIFETIME, resolve_action};
use crate::state::AppState;

const LEASE_DURATION: TimeDelta = TimeDelta::seconds(15);
const CLOCK_SKEW_TOLERANCE: TimeDelta = TimeDelta::seconds(30);
const MIN_RETRY_DELAY: TimeDelta = TimeDelta::seconds(2);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(1);
const NOT_RECEIVED_MESSAGE: &str = "Your FMS didn't record this request. Try again.";

struct PendingAction {
    id: Uuid,
    facility_id: Uuid,
    facility_code: String,
    created_at: DateTime<Utc>,
}

pub async fn look_up_next_action(state: AppState, fms: Arc<FmsClient>) -> ApiResult<StepOutcome> {
    let Some(action) = claim_action(&state, &fms).await? else {
        return Ok(StepOutcome::Idle);
    };
    // Read before the lookup: only an answer given after the expiry proves that none will follow.
    let age = state.clock.now() - action.created_at;
    let is_expired = age >= ACTION_LIFETIME + CLOCK_SKEW_TOLERANCE;
    let retry_delay = (age / 4).clamp(MIN_RETRY_DELAY, MAX_RETRY_DELAY);
    match fms
        .connector
        .find_action(&action.facility_code, action.id)
        .await
    {
        Ok(Some(outcome)) => resolve_action(&state, action.facility_id, action.id, outcome).await?,
        Ok(None) if is_expired => {
            let outcome = ActionOutcome::rejected(NOT_RECEIVED_MESSAGE);
            resolve_action(&state, action.facility_id, action.id, outcome).await?;
        }
        Ok(None) => schedule_lookup(&state, action.id, retry_delay).await?,
        Err(error) => {
            error.log_warning("find_action", &fms, Some(&action.facility_code));
            schedule_lookup(&state, action.id, error.get_retry_delay(retry_delay)).await?;
        }
    }
    Ok(StepOutcome::Processed)
}

async fn claim_action(state: &AppState, fms: &FmsClient) -> sqlx::Result<Option<PendingAction>> {
    let now = state.clock.now();
    sqlx::query_as!(
        PendingAction,
        "WITH due AS (
             SELECT a.id, f.code
             FROM delinquency_actions a
             JOIN facilities f ON f.id = a.facility_id
             WHERE f.org_id = $1 AND f.fms_connection_id = $2
               AND a.fms_state = 'pending' AND a.next_lookup_at <= $3
             ORDER BY a.next_lookup_at
             LIMIT 1
             FOR NO KEY UPDATE OF a SKIP LOCKED
         )
         UPDATE delinquency_actions a
         SET next_lookup_at = $4
         FROM due
         WHERE a.id = due.id
         RETURNING a.id, a.facility_id, due.code AS facility_code, a.created_at",
        fms.org_id,
        fms.connection_id,
        now,
        now + LEASE_DURATION,
    )
    .fetch_optional(&state.pool)
    .await
}

async fn schedule_lookup(state: &AppState, action_id: Uuid, delay: TimeDelta) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE delinquency_actions
         SET next_lookup_at = $2
         WHERE id = $1 AND fms_state = 'pending'",
        action_id,
        state.clock.now() + delay,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

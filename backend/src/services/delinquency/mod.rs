//! Overlocks and follow-ups, confirmed by the FMS.
//!
//! An action commits as pending, is sent to the FMS once, outside any transaction, and is then
//! resolved. Where the outcome is unknown it stays pending, and a job asks the FMS what happened.

mod new_action;
mod pending;
mod reading;
mod resolution;
mod unit_access;

use chrono::{DateTime, TimeDelta, Utc};

pub use new_action::NewAction;
pub use resolution::resolve_action;
pub use unit_access::{UnitAccess, authorize_unit};

use crate::error::ApiResult;
use crate::fms::{ActionOutcome, FmsAction, FmsError};
use crate::models::DelinquencyAction;
use crate::services::facility_transaction::run_detached;
use crate::state::AppState;

/// How long after its creation the FMS may still apply an action.
pub const ACTION_LIFETIME: TimeDelta = TimeDelta::seconds(30);

pub async fn perform_action(
    state: &AppState,
    unit: UnitAccess,
    action: NewAction,
) -> ApiResult<DelinquencyAction> {
    let (action_id, permissions) = (action.id, unit.access.permissions);
    run_detached(state, submit_action(state.clone(), unit, action)).await?;
    reading::wait_for_submission(&state.pool, action_id).await?;
    Ok(reading::load_action(&state.pool, action_id, permissions).await?)
}

async fn submit_action(state: AppState, unit: UnitAccess, action: NewAction) -> ApiResult<()> {
    let created_at = state.clock.now();
    let is_new = pending::insert_action(&state.pool, &unit, &action, created_at).await?;
    if !is_new {
        return Ok(());
    }
    match send_to_fms(&unit, &action, created_at).await {
        Some(outcome) => {
            resolve_action(&state, unit.access.facility_id, action.id, outcome).await?
        }
        None => pending::end_submission(&state.pool, action.id).await?,
    }
    Ok(())
}

/// Returns `None` where the outcome is unknown.
async fn send_to_fms(
    unit: &UnitAccess,
    action: &NewAction,
    created_at: DateTime<Utc>,
) -> Option<ActionOutcome> {
    let request = FmsAction {
        id: action.id,
        fms_unit_id: unit.fms_unit_id.clone(),
        action_type: action.action_type,
        text: action.format_fms_text(),
        author_name: unit.user_name.clone(),
        expires_at: created_at + ACTION_LIFETIME,
    };
    match unit
        .fms
        .connector
        .submit_action(&unit.facility_code, &request)
        .await
    {
        Ok(outcome) => Some(outcome),
        Err(error) => {
            error.log_warning("submit_action", &unit.fms, Some(&unit.facility_code));
            (!error.is_outcome_unknown()).then(|| ActionOutcome::rejected(get_user_message(&error)))
        }
    }
}

fn get_user_message(error: &FmsError) -> &'static str {
    match error {
        FmsError::RateLimited { .. } => "Your FMS is busy. Try again in a minute.",
        FmsError::Transport(_) => "Your FMS can't be reached. Try again later.",
        _ => "Your FMS refused the request. Ask your administrator to check its connection.",
    }
}

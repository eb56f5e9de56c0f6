//! Records the outcome of an action.

use uuid::Uuid;

use crate::fms::{ActionOutcome, UnitRefresh, sanitize_text};
use crate::models::{AuditAction, AuditDetails, DelinquencyActionType, FmsState};
use crate::services::audit::{self, NewAuditEvent};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::fms_import;
use crate::state::AppState;

const MAX_MESSAGE_LENGTH: usize = 500;

/// Stores `outcome` with its audit event and the refreshed unit. Only the first call for an action
/// has an effect, so its request and the lookup job may both make one.
pub async fn resolve_action(
    state: &AppState,
    facility_id: Uuid,
    action_id: Uuid,
    outcome: ActionOutcome,
) -> sqlx::Result<()> {
    let fms_state = if outcome.is_applied {
        FmsState::Applied
    } else {
        FmsState::Rejected
    };
    let fms_message = outcome
        .message
        .map(|message| sanitize_text(&message, MAX_MESSAGE_LENGTH));
    let mut transaction = FacilityTransaction::begin(&state.pool, facility_id).await?;
    let action = sqlx::query!(
        r#"UPDATE delinquency_actions
           SET fms_state = $2, fms_message = $3, version = $4,
               is_in_flight = false, next_lookup_at = NULL
           WHERE id = $1 AND fms_state = 'pending'
           RETURNING unit_id, walk_id, author_id, created_at,
                     action_type AS "action_type: DelinquencyActionType""#,
        action_id,
        fms_state as FmsState,
        fms_message,
        transaction.version,
    )
    .fetch_optional(transaction.connection())
    .await?;
    let Some(action) = action else {
        return Ok(());
    };

    let now = state.clock.now();
    match outcome.unit_refresh {
        Some(UnitRefresh::Record(unit)) => {
            fms_import::store_units(&mut transaction, &[unit]).await?;
        }
        Some(UnitRefresh::Poll) => {
            fms_import::schedule_poll(transaction.connection(), facility_id, now).await?
        }
        None => {}
    }
    let event = NewAuditEvent {
        walk_id: action.walk_id,
        action: get_audit_action(action.action_type, outcome.is_applied),
        target_id: action_id,
        unit_id: Some(action.unit_id),
        details: AuditDetails {
            action_type: Some(action.action_type),
            fms_message,
            ..AuditDetails::default()
        },
        required_permission: Some(action.action_type.get_permission()),
        device_at: action.created_at,
    };
    audit::append_events(&mut transaction, action.author_id, now, &[event]).await?;
    transaction.commit().await
}

fn get_audit_action(action_type: DelinquencyActionType, is_applied: bool) -> AuditAction {
    use DelinquencyActionType::*;
    match (action_type, is_applied) {
        (Overlock, true) => AuditAction::OverlockApplied,
        (RemoveOverlock, true) => AuditAction::OverlockRemoved,
        (Overlock | RemoveOverlock, false) => AuditAction::OverlockRejected,
        (Call | Letter | Visit, true) => AuditAction::FollowUpLogged,
        (Call | Letter | Visit, false) => AuditAction::FollowUpRejected,
    }
}

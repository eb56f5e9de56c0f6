//! Authorizes the owner of a note or photo, and locates its audit events.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::batch::Batch;
use super::references;
use crate::error::{ApiError, ApiResult};
use crate::models::{AuditAction, AuditDetails, ErrorCode, Owner, Permission};
use crate::services::audit::NewAuditEvent;

/// Checks that the user may add a note or photo to `owner`. A completed task still accepts both,
/// because a colleague can complete it while they wait in an outbox.
pub async fn authorize_addition(batch: &mut Batch, owner: Owner) -> ApiResult<()> {
    match owner {
        Owner::UnitCheck { walk_id, unit_id } => {
            references::require_open_walk(batch, walk_id).await?;
            batch.facility_units.require_unit(unit_id)
        }
        Owner::Task { task_id } => references::require_task(batch, task_id).await.map(drop),
        Owner::Delinquency { .. } => Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "owner.type is delinquency; expected unitCheck or task",
        )),
    }
}

/// Audits a change to `owner`, or to the note or photo `target_id` that it owns. A change to a
/// task appears in the audit trail of the walk that the user has open.
pub async fn record_event(
    batch: &mut Batch,
    owner: Owner,
    action: AuditAction,
    target_id: Uuid,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    let columns = owner.to_columns();
    let mut event = NewAuditEvent {
        walk_id: columns.walk_id,
        action,
        target_id,
        unit_id: columns.unit_id,
        details: AuditDetails::default(),
        required_permission: None,
        device_at,
    };
    if let Owner::Task { task_id } = owner {
        let task = sqlx::query!(
            "SELECT title, unit_id
             FROM tasks
             WHERE id = $1",
            task_id,
        )
        .fetch_one(batch.connection())
        .await?;
        event.walk_id = references::find_open_walk_id(batch).await?;
        event.unit_id = task.unit_id;
        event.details.task_title = Some(task.title);
        event.required_permission = Some(Permission::Tasks);
    }
    batch.audit_events.push(event);
    Ok(())
}

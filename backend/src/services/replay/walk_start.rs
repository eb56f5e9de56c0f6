//! `walk.start`.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::batch::Batch;
use super::checklists::validate_checklist;
use super::references::require_same_record;
use crate::error::{ApiError, ApiResult};
use crate::models::{AuditAction, AuditDetails, ErrorCode, WalkStart, WalkType};
use crate::services::audit::NewAuditEvent;

/// Returns the id of the walk that later items must address: a matching open walk of the user, or
/// else the new one.
pub async fn start_walk(
    batch: &mut Batch,
    walk: &WalkStart,
    device_at: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let is_same_walk = sqlx::query_scalar!(
        r#"SELECT facility_id = $2 AND user_id = $3 AS "is_same!"
           FROM walks
           WHERE id = $1"#,
        walk.walk_id,
        batch.access.facility_id,
        batch.access.user_id,
    )
    .fetch_optional(batch.connection())
    .await?;
    if let Some(is_same_walk) = is_same_walk {
        require_same_record(is_same_walk, "walkId", walk.walk_id)?;
        return Ok(walk.walk_id);
    }
    validate_template(walk)?;
    let group_ids = resolve_group_ids(batch, &walk.group_ids).await?;
    if walk.has_pending_completion != Some(true)
        && let Some(open_walk_id) = find_matching_walk_id(batch, walk, &group_ids).await?
    {
        return Ok(open_walk_id);
    }
    insert_walk(batch, walk, &group_ids, device_at).await?;
    batch.audit_events.push(build_walk_event(
        AuditAction::WalkStarted,
        walk.walk_id,
        device_at,
    ));
    Ok(walk.walk_id)
}

pub fn build_walk_event(
    action: AuditAction,
    walk_id: Uuid,
    device_at: DateTime<Utc>,
) -> NewAuditEvent {
    NewAuditEvent {
        walk_id: Some(walk_id),
        action,
        target_id: walk_id,
        unit_id: None,
        details: AuditDetails::default(),
        required_permission: None,
        device_at,
    }
}

fn validate_template(walk: &WalkStart) -> ApiResult<()> {
    match (walk.walk_type, &walk.template_id, &walk.template_name) {
        (WalkType::Full, None, None) if walk.checklist_items.is_empty() => Ok(()),
        (WalkType::Checklist, Some(id), Some(name)) => {
            validate_checklist(id, name, &walk.checklist_items)
        }
        _ => Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "type checklist requires a template, and type full allows none",
        )),
    }
}

/// Returns the distinct ids in ascending order, so that equal scopes are equal arrays.
async fn resolve_group_ids(batch: &mut Batch, requested_ids: &[Uuid]) -> ApiResult<Vec<Uuid>> {
    let stored_ids = sqlx::query_scalar!(
        "SELECT id
         FROM unit_groups
         WHERE id = ANY($1) AND facility_id = $2",
        requested_ids,
        batch.access.facility_id,
    )
    .fetch_all(batch.connection())
    .await?;
    let stored_ids = BTreeSet::from_iter(stored_ids);
    match requested_ids.iter().find(|id| !stored_ids.contains(id)) {
        Some(id) => Err(ApiError::new(
            ErrorCode::NotFound,
            format!("this facility has no group {id}"),
        )),
        None => Ok(Vec::from_iter(stored_ids)),
    }
}

async fn find_matching_walk_id(
    batch: &mut Batch,
    walk: &WalkStart,
    group_ids: &[Uuid],
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM walks
         WHERE facility_id = $1 AND user_id = $2 AND state = 'inProgress' AND NOT is_conflict_copy
             AND walk_type = $3 AND template_id IS NOT DISTINCT FROM $4 AND checklist_items = $5
             AND group_ids = $6",
        batch.access.facility_id,
        batch.access.user_id,
        walk.walk_type as _,
        walk.template_id,
        Json(&walk.checklist_items) as _,
        group_ids,
    )
    .fetch_optional(batch.connection())
    .await
}

async fn insert_walk(
    batch: &mut Batch,
    walk: &WalkStart,
    group_ids: &[Uuid],
    started_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO walks (id, facility_id, user_id, walk_type, template_id, template_name,
                            checklist_items, group_ids, started_at, version, is_conflict_copy)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10,
                 EXISTS (SELECT
                         FROM walks
                         WHERE facility_id = $2 AND user_id = $3 AND state = 'inProgress'
                             AND NOT is_conflict_copy))",
        walk.walk_id,
        batch.access.facility_id,
        batch.access.user_id,
        walk.walk_type as _,
        walk.template_id,
        walk.template_name,
        Json(&walk.checklist_items) as _,
        group_ids,
        started_at,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    Ok(())
}

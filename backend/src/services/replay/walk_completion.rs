//! `walk.complete`.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::batch::Batch;
use super::references::UserWalks;
use super::walk_start::build_walk_event;
use crate::error::ApiResult;
use crate::models::{AuditAction, WalkComplete};
use crate::services::{report_mail, reports};

/// A second completion succeeds and changes nothing.
pub async fn complete_walk(
    batch: &mut Batch,
    completion: &WalkComplete,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    let walk_id = completion.walk_id;
    let walks = UserWalks::load(batch, &[walk_id]).await?;
    if !walks.require_walk(walk_id)?.is_open {
        return Ok(());
    }
    copy_units(batch, walk_id).await?;
    mark_completed(batch, walk_id, device_at).await?;
    publish_findings(batch, walk_id).await?;
    reports::copy_tasks_and_actions(&mut batch.transaction, walk_id).await?;
    report_mail::queue_automatic_send(&mut batch.transaction, walk_id, batch.now).await?;
    batch.audit_events.push(build_walk_event(
        AuditAction::WalkCompleted,
        walk_id,
        device_at,
    ));
    Ok(())
}

/// Copies the units in scope. A checked unit that the FMS has since moved to a group outside the
/// scope is copied too, so that its result stays in the report.
async fn copy_units(batch: &mut Batch, walk_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO walk_units (walk_id, unit_id, sort_index, group_name, number, size, status,
                                 delinquent, days_past_due, overlocked)
         SELECT w.id, u.id, row_number() OVER (ORDER BY g.sort_order, g.id, u.walk_order, u.id),
                g.name, u.number, u.size, u.status, u.delinquent, u.days_past_due, u.overlocked
         FROM walks w
         JOIN units u ON u.facility_id = w.facility_id AND NOT u.deleted
         JOIN unit_groups g ON g.id = u.group_id
         WHERE w.id = $1
             AND (w.group_ids = '{}'
                  OR u.group_id = ANY(w.group_ids)
                  OR u.id IN (SELECT unit_id
                              FROM unit_checks
                              WHERE walk_id = $1 AND result <> 'unchecked'))",
        walk_id,
    )
    .execute(batch.connection())
    .await?;
    Ok(())
}

async fn mark_completed(
    batch: &mut Batch,
    walk_id: Uuid,
    device_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    // The planner has no statistics for a new walk, and could make a join here quadratic.
    sqlx::query!(
        "WITH unit_results AS MATERIALIZED (
             SELECT (SELECT result FROM unit_checks WHERE walk_id = $1 AND unit_id = u.unit_id)
             FROM walk_units u
             WHERE u.walk_id = $1
         )
         UPDATE walks
         SET state = 'completed', completed_at = $2, device_completed_at = $3, version = $4,
             (unit_count, checked_count, issue_count) = (
                 SELECT count(*),
                        count(*) FILTER (WHERE result IN ('ok', 'issue')),
                        count(*) FILTER (WHERE result = 'issue')
                 FROM unit_results)
         WHERE id = $1",
        walk_id,
        batch.now,
        device_at,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    Ok(())
}

/// Gives the walk's issues, notes and photos a new version. Colleagues receive them only from now
/// on, and their cursors are already past the old versions.
async fn publish_findings(batch: &mut Batch, walk_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH published_checks AS (
             UPDATE unit_checks SET version = $2 WHERE walk_id = $1 AND result = 'issue'
         ), published_notes AS (
             UPDATE notes SET version = $2 WHERE walk_id = $1
         )
         UPDATE photos SET version = $2 WHERE walk_id = $1 AND deleted_at IS NULL",
        walk_id,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    Ok(())
}

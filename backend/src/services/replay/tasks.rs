//! `task.create` and `task.complete`.

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use uuid::Uuid;

use super::batch::Batch;
use super::owners;
use super::references::{UserWalks, require_same_record, require_task};
use crate::error::{ApiError, ApiResult};
use crate::models::{
    AuditAction, AuditDetails, ErrorCode, Owner, Permission, TaskComplete, TaskCreate, TaskState,
};
use crate::services::audit::NewAuditEvent;
use crate::services::dates::validate_year;
use crate::services::text::{MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, validate_text};

pub async fn create_task(
    batch: &mut Batch,
    task: &TaskCreate,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    batch.access.require_permission(Permission::Tasks)?;
    let title = validate_text("title", &task.title, 1..=MAX_TITLE_LENGTH)?;
    let description = validate_text("description", &task.description, 0..=MAX_DESCRIPTION_LENGTH)?;
    if let Some(due_date) = task.due_date {
        validate_due_date(due_date, device_at, batch.access.timezone)?;
    }
    if let Some(unit_id) = task.unit_id {
        batch.facility_units.require_unit(unit_id)?;
    }
    let walk_id = resolve_walk_id(batch, task.walk_id).await?;
    let insertion = sqlx::query!(
        "INSERT INTO tasks (id, facility_id, unit_id, walk_id, title, description, priority,
                            due_date, created_by, created_at, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT (id) DO NOTHING",
        task.task_id,
        batch.access.facility_id,
        task.unit_id,
        walk_id,
        title,
        description,
        task.priority as _,
        task.due_date,
        batch.access.user_id,
        device_at,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    if insertion.rows_affected() == 0 {
        return require_same_task(batch, task.task_id, title, description).await;
    }
    batch.audit_events.push(NewAuditEvent {
        walk_id,
        action: AuditAction::TaskCreated,
        target_id: task.task_id,
        unit_id: task.unit_id,
        details: AuditDetails {
            task_title: Some(title.into()),
            ..AuditDetails::default()
        },
        required_permission: Some(Permission::Tasks),
        device_at,
    });
    Ok(())
}

/// The reference day is the one on which the task was entered, however much later it is replayed.
fn validate_due_date(due_date: NaiveDate, device_at: DateTime<Utc>, timezone: Tz) -> ApiResult<()> {
    validate_year("dueDate", due_date)?;
    let device_date = device_at.with_timezone(&timezone).date_naive();
    if due_date >= device_date {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::DueDateInPast,
        format!("dueDate {due_date} is before {device_date}, the day of deviceAt in {timezone}"),
    ))
}

/// Returns `None` for a walk that was never stored, so that a task outlives a discarded walk.
async fn resolve_walk_id(batch: &mut Batch, walk_id: Option<Uuid>) -> ApiResult<Option<Uuid>> {
    let stored_id = sqlx::query_scalar!("SELECT id FROM walks WHERE id = $1", walk_id)
        .fetch_optional(batch.connection())
        .await?;
    if let Some(walk_id) = stored_id {
        UserWalks::load(batch, &[walk_id])
            .await?
            .require_walk(walk_id)?;
    }
    Ok(stored_id)
}

async fn require_same_task(
    batch: &mut Batch,
    task_id: Uuid,
    title: &str,
    description: &str,
) -> ApiResult<()> {
    let is_same_task = sqlx::query_scalar!(
        r#"SELECT (facility_id, created_by, title, description)
                      IS NOT DISTINCT FROM ($2, $3, $4, $5) AS "is_same!"
           FROM tasks
           WHERE id = $1"#,
        task_id,
        batch.access.facility_id,
        batch.access.user_id,
        title,
        description,
    )
    .fetch_one(batch.connection())
    .await?;
    require_same_record(is_same_task, "taskId", task_id)
}

/// The first completion wins; a later one succeeds and changes nothing.
pub async fn complete_task(
    batch: &mut Batch,
    completion: &TaskComplete,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    let task_id = completion.task_id;
    if require_task(batch, task_id).await? == TaskState::Complete {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE tasks
         SET state = 'complete', completed_by = $2, completed_at = $3, version = $4
         WHERE id = $1",
        task_id,
        batch.access.user_id,
        batch.now,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    let owner = Owner::Task { task_id };
    owners::record_event(batch, owner, AuditAction::TaskCompleted, task_id, device_at).await
}

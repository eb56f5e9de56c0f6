//! Sends new and completed tasks to the FMS, and retries without limit.

use std::sync::Arc;

use chrono::{NaiveDate, TimeDelta};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::fms::{FmsClient, FmsError, FmsResult, TaskConnector, TaskContent};
use crate::jobs::StepOutcome;
use crate::models::{TaskPriority, TaskState};
use crate::services::facility_transaction::FacilityTransaction;
use crate::state::AppState;

const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(2);
/// Limits the retry delay to about 17 minutes.
const MAX_BACKOFF_EXPONENT: i32 = 9;

struct TaskPush {
    id: Uuid,
    facility_id: Uuid,
    facility_code: String,
    fms_task_id: Option<String>,
    fms_unit_id: Option<String>,
    title: String,
    description: String,
    priority: TaskPriority,
    due_date: Option<NaiveDate>,
    failed_push_count: i32,
}

/// Makes one request. A task that is both new and completed takes two steps.
pub async fn push_next_task(state: AppState, fms: Arc<FmsClient>) -> ApiResult<StepOutcome> {
    let Some(connector) = fms.connector.as_task_connector() else {
        return Ok(StepOutcome::Idle);
    };
    let Some(task) = claim_task(&state, &fms).await? else {
        return Ok(StepOutcome::Idle);
    };
    match send_task(connector, &task).await {
        Ok((fms_task_id, pushed_state)) => {
            record_push(&state, &task, &fms_task_id, pushed_state).await?
        }
        Err(error) => {
            error.log_warning("push_task", &fms, Some(&task.facility_code));
            schedule_retry(&state, &task, &error).await?;
        }
    }
    Ok(StepOutcome::Processed)
}

async fn claim_task(state: &AppState, fms: &FmsClient) -> sqlx::Result<Option<TaskPush>> {
    let now = state.clock.now();
    // The planner expects almost every task to match IS DISTINCT FROM, and would scan them all for
    // a plain join. With LIMIT it reads one entry of `tasks_to_push` per facility.
    sqlx::query_as!(
        TaskPush,
        r#"WITH due AS (
               SELECT t.id, f.code
               FROM facilities f
               CROSS JOIN LATERAL (SELECT id, next_push_at, version
                                   FROM tasks
                                   WHERE facility_id = f.id
                                     AND pushed_state IS DISTINCT FROM state
                                     AND next_push_at <= $3
                                   ORDER BY next_push_at, version
                                   LIMIT 1
                                   FOR NO KEY UPDATE SKIP LOCKED) t
               WHERE f.org_id = $1 AND f.fms_connection_id = $2
               ORDER BY t.next_push_at, t.version
               LIMIT 1
           )
           UPDATE tasks
           SET next_push_at = $4
           FROM due
           WHERE tasks.id = due.id
           RETURNING tasks.id, facility_id, due.code AS facility_code, fms_task_id, title,
                     description, priority AS "priority: TaskPriority", due_date, failed_push_count,
                     (SELECT fms_id FROM units WHERE units.id = tasks.unit_id) AS fms_unit_id"#,
        fms.org_id,
        fms.connection_id,
        now,
        now + LEASE_DURATION,
    )
    .fetch_optional(&state.pool)
    .await
}

/// Returns the task's id and state in the FMS.
async fn send_task(
    connector: &dyn TaskConnector,
    task: &TaskPush,
) -> FmsResult<(String, TaskState)> {
    if let Some(fms_task_id) = &task.fms_task_id {
        connector
            .complete_task(&task.facility_code, fms_task_id)
            .await?;
        return Ok((fms_task_id.clone(), TaskState::Complete));
    }
    let content = TaskContent {
        fms_unit_id: task.fms_unit_id.clone(),
        title: task.title.clone(),
        description: task.description.clone(),
        priority: task.priority,
        due_date: task.due_date,
    };
    let fms_task_id = connector
        .create_task(&task.facility_code, task.id, &content)
        .await?;
    Ok((fms_task_id, TaskState::Open))
}

async fn record_push(
    state: &AppState,
    task: &TaskPush,
    fms_task_id: &str,
    pushed_state: TaskState,
) -> sqlx::Result<()> {
    let mut transaction = FacilityTransaction::begin(&state.pool, task.facility_id).await?;
    sqlx::query!(
        "UPDATE tasks
         SET fms_task_id = $2, pushed_state = $3, version = $4,
             next_push_at = DEFAULT, failed_push_count = 0
         WHERE id = $1",
        task.id,
        fms_task_id,
        pushed_state as TaskState,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await
}

async fn schedule_retry(state: &AppState, task: &TaskPush, error: &FmsError) -> sqlx::Result<()> {
    let backoff = FIRST_RETRY_DELAY * (1 << task.failed_push_count.min(MAX_BACKOFF_EXPONENT));
    sqlx::query!(
        "UPDATE tasks
         SET next_push_at = $2, failed_push_count = failed_push_count + 1
         WHERE id = $1",
        task.id,
        state.clock.now() + error.get_retry_delay(backoff),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

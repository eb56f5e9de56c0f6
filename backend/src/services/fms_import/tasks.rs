//! Stores tasks that were created, edited or completed in the FMS.

use sqlx::PgPool;
use uuid::Uuid;

use crate::fms::{FmsTask, sanitize_text};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::text::{MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH};
use crate::services::unnest::collect_column;

pub async fn import_tasks(pool: &PgPool, facility_id: Uuid, tasks: &[FmsTask]) -> sqlx::Result<()> {
    let mut transaction = FacilityTransaction::begin(pool, facility_id).await?;
    let changed_row_count = link_pushed_tasks(&mut transaction, tasks).await?
        + upsert_tasks(&mut transaction, tasks).await?;
    if changed_row_count > 0 {
        transaction.commit().await?;
    }
    Ok(())
}

/// A poll can list our own task before its push has stored the FMS's id.
async fn link_pushed_tasks(
    transaction: &mut FacilityTransaction,
    tasks: &[FmsTask],
) -> sqlx::Result<u64> {
    let result = sqlx::query!(
        "UPDATE tasks
         SET fms_task_id = r.fms_task_id, pushed_state = 'open', version = $2
         FROM UNNEST($3::uuid[], $4::text[]) AS r (task_id, fms_task_id)
         WHERE tasks.id = r.task_id AND tasks.facility_id = $1 AND tasks.fms_task_id IS NULL",
        transaction.facility_id,
        transaction.version,
        collect_column(tasks, |task| task.task_id) as _,
        collect_column(tasks, |task| task.id.as_str()) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(result.rows_affected())
}

/// The FMS's content wins, since the app cannot edit a task. A completed task is left as it is,
/// and a task that was completed before we first saw it is not imported.
async fn upsert_tasks(
    transaction: &mut FacilityTransaction,
    tasks: &[FmsTask],
) -> sqlx::Result<u64> {
    let contents = collect_column(tasks, |task| &task.content);
    let titles = collect_column(&contents, |content| {
        sanitize_text(&content.title, MAX_TITLE_LENGTH)
    });
    let descriptions = collect_column(&contents, |content| {
        sanitize_text(&content.description, MAX_DESCRIPTION_LENGTH)
    });
    let result = sqlx::query!(
        "WITH record AS (
             SELECT DISTINCT ON (fms_task_id) *,
                    CASE WHEN completed_at IS NULL THEN 'open' ELSE 'complete' END::task_state AS state
             FROM UNNEST($3::text[], $4::text[], $5::text[], $6::text[], $7::task_priority[],
                         $8::date[], $9::timestamptz[], $10::timestamptz[])
                 AS r (fms_task_id, fms_unit_id, title, description, priority,
                       due_date, created_at, completed_at)
         )
         INSERT INTO tasks AS t (id, facility_id, version, fms_task_id, unit_id, title, description,
                                 priority, due_date, created_at, completed_at, state, pushed_state)
         SELECT gen_random_uuid(), $1, $2, r.fms_task_id, u.id,
                coalesce(nullif(r.title, ''), 'Task from your FMS'), r.description,
                r.priority, r.due_date, r.created_at, r.completed_at, r.state, r.state
         FROM record r
         LEFT JOIN units u ON u.facility_id = $1 AND u.fms_id = r.fms_unit_id
         WHERE r.state = 'open'
            OR EXISTS (SELECT FROM tasks WHERE facility_id = $1 AND fms_task_id = r.fms_task_id)
         ON CONFLICT (facility_id, fms_task_id) DO UPDATE
         SET unit_id = excluded.unit_id, title = excluded.title, description = excluded.description,
             priority = excluded.priority, due_date = excluded.due_date, state = excluded.state,
             pushed_state = excluded.state, completed_at = excluded.completed_at, version = $2
         WHERE t.state = 'open'
           AND (t.unit_id, t.title, t.description, t.priority, t.due_date, t.state)
               IS DISTINCT FROM
               (excluded.unit_id, excluded.title, excluded.description, excluded.priority,
                excluded.due_date, excluded.state)",
        transaction.facility_id,
        transaction.version,
        collect_column(tasks, |task| task.id.as_str()) as _,
        collect_column(&contents, |content| content.fms_unit_id.as_deref()) as _,
        &titles,
        &descriptions,
        collect_column(&contents, |content| content.priority) as _,
        collect_column(&contents, |content| content.due_date) as _,
        collect_column(tasks, |task| task.created_at) as _,
        collect_column(tasks, |task| task.completed_at) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(result.rows_affected())
}

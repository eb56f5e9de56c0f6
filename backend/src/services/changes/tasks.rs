//! Tasks in the feed.

use sqlx::PgConnection;

use super::paging::{ROW_LIMIT, Rows};
use super::selection::Selection;
use crate::models::{Task, TaskPriority, TaskState};

pub async fn list_tasks(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Rows<Task>> {
    let mut tasks = Rows::new();
    if !selection.access.permissions.can_tasks {
        return Ok(tasks);
    }
    let rows = sqlx::query!(
        r#"SELECT t.id, t.version, t.facility_id, t.unit_id, t.walk_id, t.title, t.description,
                  t.priority AS "priority: TaskPriority", t.due_date, t.state AS "state: TaskState",
                  t.created_by, t.created_at, t.completed_by, t.completed_at, t.fms_task_id,
                  (SELECT name FROM users WHERE id = t.created_by) AS created_by_name,
                  (SELECT name FROM users WHERE id = t.completed_by) AS completed_by_name
           FROM tasks t
           WHERE (t.facility_id = $1 AND (t.version, t.id) > ($2, $3))
               OR ($4 AND (t.version, t.id) > ($5, $6) AND t.id = ANY($7))
           ORDER BY t.version, t.id
           LIMIT $8"#,
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.tasks,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    for row in rows {
        let task = Task {
            id: row.id,
            facility_id: row.facility_id,
            unit_id: row.unit_id,
            walk_id: row.walk_id,
            title: row.title,
            description: row.description,
            priority: row.priority,
            due_date: row.due_date,
            state: row.state,
            created_by: row.created_by,
            created_by_name: row.created_by_name,
            created_at: row.created_at,
            completed_by: row.completed_by,
            completed_by_name: row.completed_by_name,
            completed_at: row.completed_at,
            fms_task_id: row.fms_task_id,
        };
        tasks.push(row.version, row.id, task);
    }
    Ok(tasks)
}

//! Copies the records that a report shows and that can change after the walk.

use uuid::Uuid;

use crate::services::facility_transaction::FacilityTransaction;

/// Runs once, in the transaction that completes the walk. Deleted units are left out: a task
/// loses its unit number, and an action is not copied.
pub async fn copy_tasks_and_actions(
    transaction: &mut FacilityTransaction,
    walk_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH copied_tasks AS (
             INSERT INTO walk_tasks (walk_id, task_id, unit_number, title, description, priority,
                                     due_date, created_at)
             SELECT t.walk_id, t.id, u.number, t.title, t.description, t.priority,
                    t.due_date, t.created_at
             FROM tasks t
             LEFT JOIN units u ON u.id = t.unit_id AND NOT u.deleted
             WHERE t.walk_id = $1
         )
         INSERT INTO walk_actions (walk_id, action_id, unit_number)
         SELECT a.walk_id, a.id, u.number
         FROM delinquency_actions a
         JOIN units u ON u.id = a.unit_id AND NOT u.deleted
         WHERE a.walk_id = $1",
        walk_id,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

//! Loads the report model with only what its reader may see.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::{
    DelinquencyAction, DelinquencyActionType, FmsState, Permissions, Report, ReportAction,
    ReportTask, TaskPriority,
};
use crate::services::access::FacilityAccess;
use crate::services::history::{group_by_owner, load_completed_walk, load_notes};
use crate::services::report_mail::load_latest_sends;

pub async fn load_report(
    pool: &PgPool,
    access: &FacilityAccess,
    walk_id: Uuid,
) -> ApiResult<Report> {
    let connection = &mut *pool.acquire().await?;
    let permissions = access.permissions;
    let completed_walk = load_completed_walk(connection, access, walk_id).await?;
    let facility_name = sqlx::query_scalar!(
        "SELECT name FROM facilities WHERE id = $1",
        access.facility_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let tasks = load_tasks(connection, walk_id).await?;
    let (overlocks, follow_ups) = load_actions(connection, permissions, walk_id)
        .await?
        .into_iter()
        .partition(|entry| {
            matches!(
                entry.action.action_type,
                DelinquencyActionType::Overlock | DelinquencyActionType::RemoveOverlock
            )
        });
    Ok(Report {
        facility_name,
        completed_walk,
        tasks: permissions.can_tasks.then_some(tasks),
        overlocks: permissions.can_overlock.then_some(overlocks),
        follow_ups: permissions.can_delinquency.then_some(follow_ups),
        latest_send: load_latest_sends(connection, &[walk_id])
            .await?
            .remove(&walk_id),
    })
}

async fn load_tasks(connection: &mut PgConnection, walk_id: Uuid) -> sqlx::Result<Vec<ReportTask>> {
    sqlx::query_as!(
        ReportTask,
        r#"SELECT task_id AS id, unit_number, title, description,
                  priority AS "priority: TaskPriority", due_date
           FROM walk_tasks
           WHERE walk_id = $1
           ORDER BY created_at, task_id"#,
        walk_id,
    )
    .fetch_all(connection)
    .await
}

async fn load_actions(
    connection: &mut PgConnection,
    permissions: Permissions,
    walk_id: Uuid,
) -> ApiResult<Vec<ReportAction>> {
    let rows = sqlx::query!(
        r#"SELECT a.id, a.unit_id, w.unit_number,
                  a.action_type AS "action_type: DelinquencyActionType", a.outcome,
                  a.fms_state AS "fms_state: FmsState", a.fms_message, a.author_id,
                  u.name AS author_name, a.created_at
           FROM walk_actions w
           JOIN delinquency_actions a ON a.id = w.action_id
           JOIN users u ON u.id = a.author_id
           WHERE w.walk_id = $1
           ORDER BY a.created_at, a.id"#,
        walk_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let action_ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let notes = if permissions.can_delinquency {
        load_notes(connection, None, &action_ids).await?
    } else {
        Vec::new()
    };
    let mut notes_by_action = group_by_owner(notes, |note| note.owner);
    let entries = rows.into_iter().map(|row| ReportAction {
        unit_number: row.unit_number,
        notes: notes_by_action.remove(&row.id).unwrap_or_default(),
        action: DelinquencyAction {
            id: row.id,
            unit_id: row.unit_id,
            walk_id: Some(walk_id),
            action_type: row.action_type,
            outcome: row.outcome,
            fms_state: row.fms_state,
            fms_message: row.fms_message.filter(|_| permissions.can_delinquency),
            author_id: row.author_id,
            author_name: row.author_name,
            created_at: row.created_at,
        },
    });
    Ok(entries.collect())
}

//! Loads the walks, notes and photos that history and reports show.

use std::collections::HashMap;

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::{ChecklistItem, Note, Owner, Photo, Walk, WalkCounts, WalkState, WalkType};

/// Returns those of `walk_ids` that are completed, most recently completed first.
pub async fn load_completed_walks(
    connection: &mut PgConnection,
    walk_ids: &[Uuid],
) -> sqlx::Result<Vec<(Walk, WalkCounts)>> {
    sqlx::query!(
        r#"SELECT w.id, w.facility_id, w.user_id, u.name AS user_name,
                  w.walk_type AS "walk_type: WalkType", w.template_id, w.template_name,
                  w.checklist_items AS "checklist_items: Json<Vec<ChecklistItem>>", w.group_ids,
                  w.is_conflict_copy, w.started_at, w.completed_at, w.device_completed_at,
                  w.unit_count, w.checked_count, w.issue_count
           FROM walks w
           JOIN users u ON u.id = w.user_id
           WHERE w.id = ANY($1) AND w.state = 'completed'
           ORDER BY w.completed_at DESC, w.id DESC"#,
        walk_ids,
    )
    .map(|row| {
        let walk = Walk {
            id: row.id,
            facility_id: row.facility_id,
            user_id: row.user_id,
            user_name: row.user_name,
            walk_type: row.walk_type,
            template_id: row.template_id,
            template_name: row.template_name,
            checklist_items: row.checklist_items.0,
            group_ids: row.group_ids,
            state: WalkState::Completed,
            is_conflict_copy: row.is_conflict_copy,
            started_at: row.started_at,
            completed_at: row.completed_at,
            device_completed_at: row.device_completed_at,
        };
        let counts = WalkCounts {
            unit_count: row.unit_count,
            checked_count: row.checked_count,
            issue_count: row.issue_count,
        };
        (walk, counts)
    })
    .fetch_all(connection)
    .await
}

/// Returns the notes of the walk's unit checks and of `action_ids`, oldest first.
pub async fn load_notes(
    connection: &mut PgConnection,
    walk_id: Option<Uuid>,
    action_ids: &[Uuid],
) -> ApiResult<Vec<Note>> {
    let rows = sqlx::query!(
        "SELECT n.id, n.walk_id, n.unit_id, n.delinquency_action_id AS action_id, n.text,
                n.author_id, u.name AS author_name, n.created_at
         FROM notes n
         JOIN users u ON u.id = n.author_id
         WHERE n.walk_id = $1 OR n.delinquency_action_id = ANY($2)
         ORDER BY n.created_at, n.id",
        walk_id,
        action_ids,
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(Note {
                id: row.id,
                owner: Owner::from_columns(row.walk_id, row.unit_id, None, row.action_id)?,
                text: row.text,
                author_id: row.author_id,
                author_name: row.author_name,
                created_at: row.created_at,
            })
        })
        .collect()
}

/// Returns the photos of the walk's unit checks, oldest first.
pub async fn load_photos(connection: &mut PgConnection, walk_id: Uuid) -> sqlx::Result<Vec<Photo>> {
    sqlx::query!(
        r#"SELECT p.id, p.unit_id AS "unit_id!", p.storage_path, p.width, p.height, p.author_id,
                  u.name AS author_name, p.taken_at
           FROM photos p
           JOIN users u ON u.id = p.author_id
           WHERE p.walk_id = $1 AND p.deleted_at IS NULL
           ORDER BY p.taken_at, p.id"#,
        walk_id,
    )
    .map(|row| Photo {
        id: row.id,
        owner: Owner::UnitCheck {
            walk_id,
            unit_id: row.unit_id,
        },
        storage_path: row.storage_path,
        width: row.width,
        height: row.height,
        author_id: row.author_id,
        author_name: row.author_name,
        taken_at: row.taken_at,
    })
    .fetch_all(connection)
    .await
}

/// Groups `records` by the id of the unit, task or action that owns each, keeping their order.
pub fn group_by_owner<Record>(
    records: Vec<Record>,
    get_owner: fn(&Record) -> Owner,
) -> HashMap<Uuid, Vec<Record>> {
    let mut groups: HashMap<Uuid, Vec<Record>> = HashMap::new();
    for record in records {
        let (Owner::UnitCheck { unit_id: id, .. }
        | Owner::Task { task_id: id }
        | Owner::Delinquency { action_id: id }) = get_owner(&record);
        groups.entry(id).or_default().push(record);
    }
    groups
}

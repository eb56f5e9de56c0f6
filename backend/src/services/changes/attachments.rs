//! Notes and photos in the feed. Each is visible to those who receive its owner.
//!
//! The long id lists are wrapped in `ARRAY(SELECT …)`: the planner estimates each element of a
//! plain array, which takes longer than the query.

use sqlx::PgConnection;
use uuid::Uuid;

use super::paging::{ROW_LIMIT, Rows};
use super::selection::Selection;
use crate::error::ApiResult;
use crate::models::{Note, Owner, Photo};

pub enum PhotoChange {
    Stored(Photo),
    Deleted(Uuid),
}

pub async fn list_notes(
    connection: &mut PgConnection,
    selection: &Selection,
) -> ApiResult<Rows<Note>> {
    let rows = sqlx::query!(
        "SELECT n.id, n.version, n.walk_id, n.unit_id, n.task_id,
                n.delinquency_action_id AS action_id, n.text, n.author_id, u.name AS author_name,
                n.created_at
         FROM notes n
         JOIN users u ON u.id = n.author_id
         WHERE ((n.facility_id = $1 AND (n.version, n.id) > ($2, $3))
                OR ($4 AND (n.version, n.id) > ($5, $6)
                    AND (n.walk_id = ANY($7)
                         OR n.task_id = ANY(ARRAY(SELECT UNNEST($8::uuid[])))
                         OR n.delinquency_action_id = ANY(ARRAY(SELECT UNNEST($9::uuid[]))))))
             AND CASE WHEN n.task_id IS NOT NULL THEN $10
                      WHEN n.delinquency_action_id IS NOT NULL THEN $11
                      ELSE (SELECT user_id = $12 OR state = 'completed' FROM walks WHERE id = n.walk_id)
                 END
         ORDER BY n.version, n.id
         LIMIT $13",
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.walks,
        &selection.initial_ids.tasks,
        &selection.initial_ids.actions,
        selection.access.permissions.can_tasks,
        selection.access.permissions.can_delinquency,
        selection.access.user_id,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    let mut notes = Rows::new();
    for row in rows {
        let note = Note {
            id: row.id,
            owner: Owner::from_columns(row.walk_id, row.unit_id, row.task_id, row.action_id)?,
            text: row.text,
            author_id: row.author_id,
            author_name: row.author_name,
            created_at: row.created_at,
        };
        notes.push(row.version, row.id, note);
    }
    Ok(notes)
}

pub async fn list_photos(
    connection: &mut PgConnection,
    selection: &Selection,
) -> ApiResult<Rows<PhotoChange>> {
    let rows = sqlx::query!(
        "SELECT p.id, p.version, p.walk_id, p.unit_id, p.task_id, p.storage_path, p.width, p.height,
                p.author_id, u.name AS author_name, p.taken_at, p.deleted_at
         FROM photos p
         JOIN users u ON u.id = p.author_id
         WHERE ((p.facility_id = $1 AND (p.version, p.id) > ($2, $3))
                OR ($4 AND (p.version, p.id) > ($5, $6)
                    AND (p.walk_id = ANY($7)
                         OR p.task_id = ANY(ARRAY(SELECT UNNEST($8::uuid[]))))))
             AND CASE WHEN p.task_id IS NOT NULL THEN $9
                      ELSE (SELECT user_id = $10 OR state = 'completed' FROM walks WHERE id = p.walk_id)
                 END
         ORDER BY p.version, p.id
         LIMIT $11",
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.walks,
        &selection.initial_ids.tasks,
        selection.access.permissions.can_tasks,
        selection.access.user_id,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    let mut changes = Rows::new();
    for row in rows {
        let change = match row.deleted_at {
            Some(_) => PhotoChange::Deleted(row.id),
            None => PhotoChange::Stored(Photo {
                id: row.id,
                owner: Owner::from_columns(row.walk_id, row.unit_id, row.task_id, None)?,
                storage_path: row.storage_path,
                width: row.width,
                height: row.height,
                author_id: row.author_id,
                author_name: row.author_name,
                taken_at: row.taken_at,
            }),
        };
        changes.push(row.version, row.id, change);
    }
    Ok(changes)
}

//! `note.add`.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::batch::Batch;
use super::owners;
use super::references::require_same_record;
use crate::error::ApiResult;
use crate::models::{AuditAction, NoteAdd};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::text::{MAX_NOTE_LENGTH, validate_text};

pub async fn add_note(
    batch: &mut Batch,
    note: &NoteAdd,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    owners::authorize_addition(batch, note.owner).await?;
    if insert_note(
        &mut batch.transaction,
        batch.access.user_id,
        note,
        device_at,
    )
    .await?
    {
        owners::record_event(
            batch,
            note.owner,
            AuditAction::NoteAdded,
            note.note_id,
            device_at,
        )
        .await?;
    }
    Ok(())
}

/// Validates and inserts a note whose owner the caller has authorized. Returns false if the same
/// note is already stored.
pub async fn insert_note(
    transaction: &mut FacilityTransaction,
    author_id: Uuid,
    note: &NoteAdd,
    created_at: DateTime<Utc>,
) -> ApiResult<bool> {
    let text = validate_text("text", &note.text, 1..=MAX_NOTE_LENGTH)?;
    let owner = note.owner.to_columns();
    let insertion = sqlx::query!(
        "INSERT INTO notes (id, facility_id, walk_id, unit_id, task_id, delinquency_action_id,
                            author_id, text, created_at, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO NOTHING",
        note.note_id,
        transaction.facility_id,
        owner.walk_id,
        owner.unit_id,
        owner.task_id,
        owner.action_id,
        author_id,
        text,
        created_at,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    if insertion.rows_affected() == 1 {
        return Ok(true);
    }
    let is_same_note = sqlx::query_scalar!(
        r#"SELECT (walk_id, unit_id, task_id, delinquency_action_id, author_id, text)
                      IS NOT DISTINCT FROM ($2, $3, $4, $5, $6, $7) AS "is_same!"
           FROM notes
           WHERE id = $1"#,
        note.note_id,
        owner.walk_id,
        owner.unit_id,
        owner.task_id,
        owner.action_id,
        author_id,
        text,
    )
    .fetch_one(transaction.connection())
    .await?;
    require_same_record(is_same_note, "noteId", note.note_id)?;
    Ok(false)
}

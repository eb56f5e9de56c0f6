//! `photo.add` and `photo.delete`. The bytes arrive separately, through `services::photos`.

use anyhow::anyhow;
use chrono::{DateTime, Utc};

use super::batch::Batch;
use super::owners;
use super::references::{require_open_walk, require_same_record, require_task};
use crate::error::{ApiError, ApiResult};
use crate::models::{AuditAction, ErrorCode, Owner, PhotoAdd, PhotoDelete, TaskState};

const MAX_PHOTOS_PER_OWNER: i64 = 10;

pub async fn add_photo(
    batch: &mut Batch,
    photo: &PhotoAdd,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    owners::authorize_addition(batch, photo.owner).await?;
    if photo.width < 1 || photo.height < 1 {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "width {} and height {} must be positive",
                photo.width, photo.height
            ),
        ));
    }
    let owner = photo.owner.to_columns();
    let stored = sqlx::query!(
        r#"SELECT count(*) AS "photo_count!",
                  (SELECT (walk_id, unit_id, task_id, author_id) IS NOT DISTINCT FROM ($2, $3, $4, $5)
                   FROM photos
                   WHERE id = $1) AS is_same_photo
           FROM photos
           WHERE ((walk_id = $2 AND unit_id = $3) OR task_id = $4) AND deleted_at IS NULL"#,
        photo.photo_id,
        owner.walk_id,
        owner.unit_id,
        owner.task_id,
        batch.access.user_id,
    )
    .fetch_one(batch.connection())
    .await?;
    if let Some(is_same_photo) = stored.is_same_photo {
        return require_same_record(is_same_photo, "photoId", photo.photo_id);
    }
    if stored.photo_count >= MAX_PHOTOS_PER_OWNER {
        return Err(ApiError::new(
            ErrorCode::PhotoLimitReached,
            format!("owner already has {MAX_PHOTOS_PER_OWNER} photos"),
        ));
    }
    sqlx::query!(
        "INSERT INTO photos (id, facility_id, walk_id, unit_id, task_id, author_id, width, height,
                             taken_at, version)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        photo.photo_id,
        batch.access.facility_id,
        owner.walk_id,
        owner.unit_id,
        owner.task_id,
        batch.access.user_id,
        photo.width,
        photo.height,
        device_at,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    owners::record_event(
        batch,
        photo.owner,
        AuditAction::PhotoAdded,
        photo.photo_id,
        device_at,
    )
    .await
}

/// Succeeds for a photo that is already deleted, or unknown because its `photo.add` was rejected.
pub async fn delete_photo(
    batch: &mut Batch,
    deletion: &PhotoDelete,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    let photo_id = deletion.photo_id;
    let photo = sqlx::query!(
        "SELECT facility_id, walk_id, unit_id, task_id, author_id, storage_path
         FROM photos
         WHERE id = $1 AND deleted_at IS NULL",
        photo_id,
    )
    .fetch_optional(batch.connection())
    .await?;
    let Some(photo) = photo else {
        return Ok(());
    };
    if photo.facility_id != batch.access.facility_id {
        return Err(ApiError::new(
            ErrorCode::PhotoNotFound,
            format!("this facility has no photo {photo_id}"),
        ));
    }
    let owner = Owner::from_columns(photo.walk_id, photo.unit_id, photo.task_id, None)?;
    let is_discarded_upload =
        photo.storage_path.is_none() && photo.author_id == batch.access.user_id;
    if !is_discarded_upload {
        authorize_deletion(batch, owner).await?;
    }
    sqlx::query!(
        "UPDATE photos
         SET deleted_at = $2, storage_path = NULL, version = $3
         WHERE id = $1",
        photo_id,
        batch.now,
        batch.transaction.version,
    )
    .execute(batch.connection())
    .await?;
    batch.deleted_storage_paths.extend(photo.storage_path);
    owners::record_event(batch, owner, AuditAction::PhotoDeleted, photo_id, device_at).await
}

/// `owner` is the stored one. Its walk must be the user's and open, or its task open.
async fn authorize_deletion(batch: &mut Batch, owner: Owner) -> ApiResult<()> {
    match owner {
        Owner::UnitCheck { walk_id, .. } => require_open_walk(batch, walk_id).await,
        Owner::Task { task_id } => match require_task(batch, task_id).await? {
            TaskState::Open => Ok(()),
            TaskState::Complete => Err(ApiError::new(
                ErrorCode::TaskCompleted,
                format!("task {task_id} is complete"),
            )),
        },
        Owner::Delinquency { action_id } => {
            Err(anyhow!("a photo is owned by delinquency action {action_id}").into())
        }
    }
}

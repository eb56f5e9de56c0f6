//! Stores the bytes of a photo whose `photo.add` was applied.

use std::fs::File;

use anyhow::Context;
use futures_util::{Stream, TryStreamExt};
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

use super::conversion::{self, ConvertedPhoto};
use super::storage::{self, convert_storage_error};
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, Permission};
use crate::services::access::{self, CurrentUser};
use crate::services::facility_transaction::FacilityTransaction;
use crate::state::AppState;

pub const MAX_FILE_SIZE: usize = 15 * 1024 * 1024;

/// Writes `chunks` to an anonymous file, so that waiting uploads take no memory.
pub async fn receive_file(
    state: &AppState,
    mut chunks: impl Stream<Item = ApiResult<impl AsRef<[u8]>>> + Unpin,
) -> ApiResult<File> {
    let media_directory = state.config.media_directory.clone();
    let file = run_file_operation(move || tempfile::tempfile_in(media_directory)).await?;
    let mut file = tokio::fs::File::from_std(file);
    let mut byte_count = 0;
    // A write error is returned after the last chunk: a client that is still sending would see
    // a reset connection instead of the response.
    let mut write_result = Ok(());
    while let Some(chunk) = chunks.try_next().await? {
        byte_count += chunk.as_ref().len();
        if byte_count > MAX_FILE_SIZE {
            return Err(ApiError::new(
                ErrorCode::PayloadTooLarge,
                format!("file is over the limit of {MAX_FILE_SIZE} bytes"),
            ));
        }
        if write_result.is_ok() {
            write_result = file.write_all(chunk.as_ref()).await;
        }
    }
    write_result
        .and(file.flush().await)
        .map_err(convert_storage_error)?;
    Ok(file.into_std().await)
}

/// Returns a facility version that includes the upload. The state of the photo's walk or task is
/// irrelevant, and bytes for a deleted or already uploaded photo succeed without an effect.
pub async fn store_photo(
    state: &AppState,
    user: &CurrentUser,
    photo_id: Uuid,
    file: File,
) -> ApiResult<i64> {
    let photo = sqlx::query!(
        r#"SELECT p.facility_id, p.task_id, v.version AS facility_version,
                  p.storage_path IS NULL AND p.deleted_at IS NULL AS "is_pending!"
           FROM photos p
           JOIN facility_versions v USING (facility_id)
           WHERE p.id = $1 AND p.author_id = $2"#,
        photo_id,
        user.id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::PhotoNotFound,
            format!("this user has added no photo {photo_id}"),
        )
    })?;
    let access = access::authorize_facility(&state.pool, user, photo.facility_id).await?;
    if photo.task_id.is_some() {
        access.require_permission(Permission::Tasks)?;
    }
    if !photo.is_pending {
        return Ok(photo.facility_version);
    }

    let converted = conversion::convert_photo(&state.image_semaphore, file).await?;
    let ConvertedPhoto { width, height, .. } = converted;
    let storage_path = storage::build_storage_path(photo_id);
    run_file_operation({
        let (media_directory, storage_path) =
            (state.config.media_directory.clone(), storage_path.clone());
        move || storage::write_files(&media_directory, &storage_path, &converted)
    })
    .await?;

    let mut transaction = FacilityTransaction::begin(&state.pool, photo.facility_id).await?;
    let version = transaction.version;
    let update = sqlx::query!(
        "UPDATE photos
         SET storage_path = $2, width = $3, height = $4, version = $5
         WHERE id = $1 AND deleted_at IS NULL",
        photo_id,
        storage_path,
        width.cast_signed(),
        height.cast_signed(),
        version,
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await?;
    if update.rows_affected() == 0 {
        // The photo was deleted during the conversion.
        storage::remove_files(&state.config.media_directory, &storage_path).await;
    }
    Ok(version)
}

async fn run_file_operation<Output: Send + 'static>(
    operation: impl FnOnce() -> std::io::Result<Output> + Send + 'static,
) -> ApiResult<Output> {
    tokio::task::spawn_blocking(operation)
        .await
        .context("running a file operation")?
        .map_err(convert_storage_error)
}

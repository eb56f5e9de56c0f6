//! Reads a photo for a user who may see it.

use anyhow::Context;

use super::storage;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, Permission, PhotoSize};
use crate::services::access::{self, CurrentUser};
use crate::state::AppState;

pub async fn read_photo(
    state: &AppState,
    user: &CurrentUser,
    storage_path: &str,
    size: PhotoSize,
) -> ApiResult<Vec<u8>> {
    let build_error = || {
        ApiError::new(
            ErrorCode::PhotoNotFound,
            "storagePath names no photo at this user's facilities",
        )
    };
    let photo_id = storage::parse_photo_id(storage_path).ok_or_else(build_error)?;
    let photo = sqlx::query!(
        "SELECT facility_id, task_id
         FROM photos
         WHERE id = $1 AND storage_path = $2 AND deleted_at IS NULL",
        photo_id,
        storage_path,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_error)?;
    let access = access::find_facility_access(&state.pool, user, photo.facility_id)
        .await?
        .ok_or_else(build_error)?;
    if photo.task_id.is_some() {
        access.require_permission(Permission::Tasks)?;
    }
    let media_directory = &state.config.media_directory;
    let path = match size {
        PhotoSize::Full => storage::get_image_path(media_directory, storage_path),
        PhotoSize::Thumbnail => storage::get_thumbnail_path(media_directory, storage_path),
    };
    Ok(tokio::fs::read(&path)
        .await
        .with_context(|| format!("reading {}", path.display()))?)
}

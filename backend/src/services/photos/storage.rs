//! The layout of the media directory, and durable writes to it.

use std::fs::{self, File};
use std::io::{self, Write};
use std::path::{Path, PathBuf};

use tempfile::NamedTempFile;
use uuid::Uuid;

use super::conversion::ConvertedPhoto;
use crate::error::ApiError;
use crate::models::ErrorCode;

const EXTENSION: &str = ".jpg";

pub fn build_storage_path(photo_id: Uuid) -> String {
    format!("{photo_id}{EXTENSION}")
}

pub fn parse_photo_id(storage_path: &str) -> Option<Uuid> {
    storage_path.strip_suffix(EXTENSION)?.parse().ok()
}

pub fn get_image_path(media_directory: &Path, storage_path: &str) -> PathBuf {
    get_sharded_path(&media_directory.join("images"), storage_path)
}

pub fn get_thumbnail_path(media_directory: &Path, storage_path: &str) -> PathBuf {
    get_sharded_path(&media_directory.join("thumbnails"), storage_path)
}

/// Spreads files over 256 subdirectories by the first two digits of the photo id.
fn get_sharded_path(directory: &Path, storage_path: &str) -> PathBuf {
    let shard: String = storage_path.chars().take(2).collect();
    directory.join(shard).join(storage_path)
}

/// Blocks until both files would survive a power failure.
pub fn write_files(
    media_directory: &Path,
    storage_path: &str,
    photo: &ConvertedPhoto,
) -> io::Result<()> {
    write_file(
        media_directory,
        &get_image_path(media_directory, storage_path),
        &photo.image,
    )?;
    write_file(
        media_directory,
        &get_thumbnail_path(media_directory, storage_path),
        &photo.thumbnail,
    )
}

fn write_file(media_directory: &Path, path: &Path, bytes: &[u8]) -> io::Result<()> {
    let directory = path.parent().unwrap_or(media_directory);
    fs::create_dir_all(directory)?;
    let mut file = NamedTempFile::new_in(directory)?;
    file.write_all(bytes)?;
    file.as_file().sync_all()?;
    file.persist(path)?;
    // The rename, and any directory just created, are entries of their parent directories.
    directory
        .ancestors()
        .take_while(|ancestor| ancestor.starts_with(media_directory))
        .try_for_each(|ancestor| File::open(ancestor)?.sync_all())
}

/// Removes the files of a deleted photo. No row refers to them, so a failure is only logged.
pub async fn remove_files(media_directory: &Path, storage_path: &str) {
    for get_path in [get_image_path, get_thumbnail_path] {
        let path = get_path(media_directory, storage_path);
        if let Err(error) = tokio::fs::remove_file(&path).await {
            tracing::warn!("removing {} failed: {error}", path.display());
        }
    }
}

/// A full or unreachable media volume is temporary, so the device keeps the file and retries.
pub fn convert_storage_error(error: io::Error) -> ApiError {
    tracing::error!("writing to LATCHWALK_MEDIA_DIRECTORY failed: {error}");
    ApiError::new(ErrorCode::Unavailable, "the server cannot store photos now")
}

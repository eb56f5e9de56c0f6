//! Chooses the photos that a report embeds, and describes the others.

use std::collections::BTreeMap;
use std::path::Path;

use uuid::Uuid;

use super::labels::format_count;
use super::sections::Section;
use crate::models::{Photo, WalkUnit};
use crate::services::photos::get_thumbnail_path;

/// JPEG bytes by photo id.
pub type Thumbnails = BTreeMap<Uuid, Vec<u8>>;

#[derive(Clone, Copy)]
pub struct ThumbnailBudget {
    pub byte_count: usize,
    pub photo_count: usize,
}

/// Lists the photos of each section's first `entry_limit` entries, most important first: sections
/// in order and, within one, every entry's first photo before any second photo.
pub fn rank_photos<'a>(sections: &[Section<'a>], entry_limit: usize) -> Vec<&'a Photo> {
    let mut ranked_photos = Vec::new();
    for section in sections {
        let entries = section.entries.iter().take(entry_limit);
        let mut photos: Vec<_> = entries
            .flat_map(|entry| entry.photos.iter().enumerate())
            .collect();
        photos.sort_by_key(|(index, _)| *index);
        ranked_photos.extend(photos.into_iter().map(|(_, photo)| photo));
    }
    ranked_photos
}

/// Reads the thumbnails of `photos` in order until the next one would exceed `budget`.
pub fn read_thumbnails(
    media_directory: &Path,
    photos: &[&Photo],
    budget: ThumbnailBudget,
) -> Thumbnails {
    let mut byte_count = 0;
    photos
        .iter()
        .filter_map(|photo| {
            let path = get_thumbnail_path(media_directory, photo.storage_path.as_ref()?);
            let bytes = std::fs::read(&path)
                .inspect_err(|error| tracing::error!("reading {}: {error}", path.display()))
                .ok()?;
            Some((photo.id, bytes))
        })
        .take(budget.photo_count)
        .take_while(|(_, bytes)| {
            byte_count += bytes.len();
            byte_count <= budget.byte_count
        })
        .collect()
}

/// Returns one sentence for the photos without bytes and one for those that are not embedded.
pub fn describe_missing_photos(units: &[WalkUnit], embedded_count: usize) -> Vec<String> {
    let photos = units.iter().flat_map(|unit| &unit.photos);
    let (uploaded, pending): (Vec<_>, Vec<_>) =
        photos.partition(|photo| photo.storage_path.is_some());
    let mut notices = Vec::new();
    if !pending.is_empty() {
        notices.push(format!(
            "{} still to come from the phone. Open the walk in Latchwalk later to see every photo.",
            format_count(pending.len(), "photo")
        ));
    }
    if uploaded.len() > embedded_count {
        notices.push(format!(
            "{} of {} left out of this report. Open the walk in Latchwalk to see every photo.",
            uploaded.len() - embedded_count,
            format_count(uploaded.len(), "photo")
        ));
    }
    notices
}

//! Outbox replay, the changes feed and photo files.

mod audit;
mod batches;
mod checklists;
mod checks;
mod device;
mod disconnects;
mod duplicates;
mod facility_lock;
mod feed_changes;
mod feed_first_pull;
mod feed_paging;
mod feed_permissions;
mod foreign_ids;
pub mod images;
pub mod items;
mod notes;
mod permissions;
mod photo_conversion;
mod photo_items;
mod photo_reads;
mod photo_uploads;
mod tasks;
mod walk_completion;
mod walk_resumption;
mod walk_start;

/// What nearly every test of this directory uses.
pub mod prelude {
    pub use latchwalk_server::clock::Clock;
    pub use latchwalk_server::models::*;
    pub use reqwest::StatusCode;
    pub use rstest::rstest;
    pub use serde_json::{Value, json};
    pub use sqlx::PgPool;
    pub use uuid::Uuid;

    pub use super::device::Device;
    pub use super::items::*;
    pub use crate::support::ALL_PERMISSIONS;
}

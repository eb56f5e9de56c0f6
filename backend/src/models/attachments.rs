//! Notes and photos.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The record that a note or photo belongs to.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum Owner {
    #[serde(rename_all = "camelCase")]
    UnitCheck { walk_id: Uuid, unit_id: Uuid },
    #[serde(rename_all = "camelCase")]
    Task { task_id: Uuid },
    /// Notes only, written by `POST /units/{unitId}/delinquency`.
    #[serde(rename_all = "camelCase")]
    Delinquency { action_id: Uuid },
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Note {
    pub id: Uuid,
    pub owner: Owner,
    pub text: String,
    pub author_id: Uuid,
    pub author_name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Photo {
    pub id: Uuid,
    pub owner: Owner,
    /// Read with `GET /photos/{storagePath}`; null until the bytes arrive.
    pub storage_path: Option<String>,
    pub width: i32,
    pub height: i32,
    pub author_id: Uuid,
    pub author_name: String,
    pub taken_at: DateTime<Utc>,
}

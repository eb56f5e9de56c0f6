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

/// An `Owner` as the nullable columns of `notes` and `photos`.
#[derive(Default)]
pub struct OwnerColumns {
    pub walk_id: Option<Uuid>,
    pub unit_id: Option<Uuid>,
    pub task_id: Option<Uuid>,
    pub action_id: Option<Uuid>,
}

impl Owner {
    pub fn from_columns(
        walk_id: Option<Uuid>,
        unit_id: Option<Uuid>,
        task_id: Option<Uuid>,
        action_id: Option<Uuid>,
    ) -> anyhow::Result<Self> {
        match (walk_id.zip(unit_id), task_id, action_id) {
            (Some((walk_id, unit_id)), None, None) => Ok(Self::UnitCheck { walk_id, unit_id }),
            (None, Some(task_id), None) => Ok(Self::Task { task_id }),
            (None, None, Some(action_id)) => Ok(Self::Delinquency { action_id }),
            columns => anyhow::bail!("owner columns {columns:?} do not name exactly one owner"),
        }
    }

    pub fn to_columns(self) -> OwnerColumns {
        let mut columns = OwnerColumns::default();
        match self {
            Self::UnitCheck { walk_id, unit_id } => {
                columns.walk_id = Some(walk_id);
                columns.unit_id = Some(unit_id);
            }
            Self::Task { task_id } => columns.task_id = Some(task_id),
            Self::Delinquency { action_id } => columns.action_id = Some(action_id),
        }
        columns
    }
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

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum PhotoSize {
    #[default]
    Full,
    Thumbnail,
}

#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct JpegFile(pub Vec<u8>);

/// The fields of `POST /photos`, in this order.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct PhotoUploadForm {
    pub photo_id: Uuid,
    pub file: JpegFile,
}

//! Overlocks and delinquency follow-ups.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Permission;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "delinquency_action_type", rename_all = "camelCase")]
pub enum DelinquencyActionType {
    Call,
    Letter,
    Visit,
    Overlock,
    RemoveOverlock,
}

impl DelinquencyActionType {
    /// Returns the permission that taking or reading an action of this type requires.
    pub fn get_permission(self) -> Permission {
        match self {
            Self::Call | Self::Letter | Self::Visit => Permission::Delinquency,
            Self::Overlock | Self::RemoveOverlock => Permission::Overlock,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "fms_state", rename_all = "camelCase")]
pub enum FmsState {
    Pending,
    Applied,
    Rejected,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DelinquencyAction {
    pub id: Uuid,
    pub unit_id: Uuid,
    pub walk_id: Option<Uuid>,
    #[serde(rename = "type")]
    pub action_type: DelinquencyActionType,
    pub outcome: String,
    pub fms_state: FmsState,
    pub fms_message: Option<String>,
    pub author_id: Uuid,
    pub author_name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OverlockRequest {
    /// The client's UUID of the action; a repeated request returns the same action.
    pub id: Uuid,
    /// True applies an overlock; false removes it.
    pub overlocked: bool,
    /// Ignored unless this walk is stored and in progress.
    pub walk_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum FollowUpType {
    Call,
    Letter,
    Visit,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FollowUpRequest {
    /// The client's UUID of the action; a repeated request returns the same action.
    pub id: Uuid,
    #[serde(rename = "type")]
    pub follow_up_type: FollowUpType,
    /// 1 to 200 characters.
    pub outcome: String,
    /// Up to 2,000 characters, stored as a note that the action owns.
    pub note: Option<String>,
    /// Ignored unless this walk is stored and in progress.
    pub walk_id: Option<Uuid>,
}

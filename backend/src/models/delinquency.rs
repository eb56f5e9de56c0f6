//! Overlocks and delinquency follow-ups.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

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

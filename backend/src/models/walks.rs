//! Walks, checklists and unit checks.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::Permissions;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "walk_type", rename_all = "camelCase")]
pub enum WalkType {
    Full,
    Checklist,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "walk_state", rename_all = "camelCase")]
pub enum WalkState {
    InProgress,
    Completed,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistItem {
    pub id: String,
    pub label: String,
    pub required: bool,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChecklistTemplate {
    pub id: String,
    pub name: String,
    pub items: Vec<ChecklistItem>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Walk {
    pub id: Uuid,
    pub facility_id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    #[serde(rename = "type")]
    pub walk_type: WalkType,
    pub template_id: Option<String>,
    pub template_name: Option<String>,
    pub checklist_items: Vec<ChecklistItem>,
    /// Empty means every group.
    pub group_ids: Vec<Uuid>,
    pub state: WalkState,
    pub is_conflict_copy: bool,
    /// Device time.
    pub started_at: DateTime<Utc>,
    /// Server time.
    pub completed_at: Option<DateTime<Utc>>,
    pub device_completed_at: Option<DateTime<Utc>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartWalkRequest {
    pub facility_id: Uuid,
    #[serde(rename = "type")]
    pub walk_type: WalkType,
    pub template_id: Option<String>,
    /// Empty means every group.
    #[serde(default)]
    pub group_ids: Vec<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StartWalkResponse {
    pub walk_id: Uuid,
    /// Whether the walk was already open.
    pub is_resumed: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "check_result", rename_all = "camelCase")]
pub enum CheckResult {
    Unchecked,
    Ok,
    Issue,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "issue_reason", rename_all = "camelCase")]
pub enum IssueReason {
    PaidStillOverlocked,
    OverlockMissing,
    UnexpectedOverlock,
    NoLock,
    UnexpectedLock,
    DoorOrLatch,
    Leak,
    Pests,
    Trash,
    Other,
}

/// Removes `PaidStillOverlocked`, which is delinquency data, for a reader without that permission.
pub fn filter_issue_reasons(
    mut reasons: Vec<IssueReason>,
    permissions: Permissions,
) -> Vec<IssueReason> {
    reasons.retain(|&reason| {
        permissions.can_delinquency || reason != IssueReason::PaidStillOverlocked
    });
    reasons
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ItemResult {
    Pass,
    Fail,
    Na,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitCheck {
    pub id: Uuid,
    pub walk_id: Uuid,
    pub unit_id: Uuid,
    pub result: CheckResult,
    pub issue_reasons: Vec<IssueReason>,
    /// Keyed by checklist item id.
    pub item_results: BTreeMap<String, ItemResult>,
    pub checked_at: DateTime<Utc>,
}

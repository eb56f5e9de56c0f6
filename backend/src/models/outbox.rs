//! The request and response of `POST /outbox/replay`.

use std::collections::BTreeMap;

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    CheckResult, ChecklistItem, ErrorDetail, IssueReason, ItemResult, Owner, ReportSetting,
    TaskPriority, WalkType,
};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplayRequest {
    pub facility_id: Uuid,
    /// Each item is parsed separately, so that an invalid one does not fail its batch.
    #[schema(value_type = Vec<OutboxItem>)]
    pub items: Vec<Box<RawValue>>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OutboxItem {
    pub id: Uuid,
    pub device_at: DateTime<Utc>,
    #[serde(flatten)]
    pub operation: OutboxOperation,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(tag = "kind", content = "payload")]
pub enum OutboxOperation {
    #[serde(rename = "walk.start")]
    WalkStart(WalkStart),
    #[serde(rename = "walk.complete")]
    WalkComplete(WalkComplete),
    #[serde(rename = "unit.check")]
    UnitCheck(UnitCheckUpdate),
    #[serde(rename = "note.add")]
    NoteAdd(NoteAdd),
    #[serde(rename = "photo.add")]
    PhotoAdd(PhotoAdd),
    #[serde(rename = "photo.delete")]
    PhotoDelete(PhotoDelete),
    #[serde(rename = "task.create")]
    TaskCreate(TaskCreate),
    #[serde(rename = "task.complete")]
    TaskComplete(TaskComplete),
    #[serde(rename = "reportSetting.update")]
    ReportSettingUpdate(ReportSetting),
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkStart {
    pub walk_id: Uuid,
    #[serde(rename = "type")]
    pub walk_type: WalkType,
    pub template_id: Option<String>,
    pub template_name: Option<String>,
    pub checklist_items: Vec<ChecklistItem>,
    /// Empty means every group.
    pub group_ids: Vec<Uuid>,
    /// Set at send time when this walk's `walk.complete` is already queued.
    pub has_pending_completion: Option<bool>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkComplete {
    pub walk_id: Uuid,
}

/// Replaces the whole check of (`walkId`, `unitId`).
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitCheckUpdate {
    pub walk_id: Uuid,
    pub unit_id: Uuid,
    pub result: CheckResult,
    pub issue_reasons: Vec<IssueReason>,
    pub item_results: BTreeMap<String, ItemResult>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NoteAdd {
    pub note_id: Uuid,
    pub owner: Owner,
    pub text: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoAdd {
    pub photo_id: Uuid,
    pub owner: Owner,
    pub width: i32,
    pub height: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoDelete {
    pub photo_id: Uuid,
    /// Lets the device select the item by record. The server authorizes by the stored owner.
    pub owner: Owner,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskCreate {
    pub task_id: Uuid,
    pub unit_id: Option<Uuid>,
    pub walk_id: Option<Uuid>,
    pub title: String,
    pub description: String,
    pub priority: TaskPriority,
    pub due_date: Option<NaiveDate>,
}

/// A completion note is a `note.add` item that precedes this one.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TaskComplete {
    pub task_id: Uuid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReplayStatus {
    Applied,
    Duplicate,
    Rejected,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplayResult {
    pub id: Uuid,
    /// A repeat of a rejected item is `rejected` again, with the first error.
    pub status: ReplayStatus,
    /// For `walk.start`: the walk that later items must address.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub walk_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub error: Option<ErrorDetail>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplayResponse {
    pub facility_version: i64,
    pub results: Vec<ReplayResult>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PhotoUploadResponse {
    pub photo_id: Uuid,
    pub facility_version: i64,
}

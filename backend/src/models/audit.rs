//! What an audit event records.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{CheckResult, DelinquencyActionType, IssueReason};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[sqlx(type_name = "audit_action")]
pub enum AuditAction {
    #[serde(rename = "walk.started")]
    #[sqlx(rename = "walk.started")]
    WalkStarted,
    #[serde(rename = "walk.completed")]
    #[sqlx(rename = "walk.completed")]
    WalkCompleted,
    #[serde(rename = "unit.checked")]
    #[sqlx(rename = "unit.checked")]
    UnitChecked,
    #[serde(rename = "note.added")]
    #[sqlx(rename = "note.added")]
    NoteAdded,
    #[serde(rename = "photo.added")]
    #[sqlx(rename = "photo.added")]
    PhotoAdded,
    #[serde(rename = "photo.deleted")]
    #[sqlx(rename = "photo.deleted")]
    PhotoDeleted,
    #[serde(rename = "task.created")]
    #[sqlx(rename = "task.created")]
    TaskCreated,
    #[serde(rename = "task.completed")]
    #[sqlx(rename = "task.completed")]
    TaskCompleted,
    #[serde(rename = "overlock.applied")]
    #[sqlx(rename = "overlock.applied")]
    OverlockApplied,
    #[serde(rename = "overlock.removed")]
    #[sqlx(rename = "overlock.removed")]
    OverlockRemoved,
    #[serde(rename = "overlock.rejected")]
    #[sqlx(rename = "overlock.rejected")]
    OverlockRejected,
    #[serde(rename = "followUp.logged")]
    #[sqlx(rename = "followUp.logged")]
    FollowUpLogged,
    #[serde(rename = "followUp.rejected")]
    #[sqlx(rename = "followUp.rejected")]
    FollowUpRejected,
    #[serde(rename = "report.requested")]
    #[sqlx(rename = "report.requested")]
    ReportRequested,
    #[serde(rename = "reportSetting.updated")]
    #[sqlx(rename = "reportSetting.updated")]
    ReportSettingUpdated,
}

/// Values at the time of the event; each action sets the fields that apply to it.
#[derive(Clone, Debug, PartialEq, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditDetails {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub result: Option<CheckResult>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub issue_reasons: Option<Vec<IssueReason>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub task_title: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub action_type: Option<DelinquencyActionType>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub fms_message: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub auto_email: Option<bool>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub recipients: Option<Vec<String>>,
}

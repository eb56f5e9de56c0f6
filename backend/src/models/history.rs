//! Completed walks and their audit trails.

use std::collections::BTreeMap;

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    AuditAction, AuditDetails, CheckResult, IssueReason, ItemResult, Note, Photo, ReportSend,
    UnitStatus, Walk, WalkType,
};

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct WalkHistoryQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<Uuid>,
    /// The first day of `completedAt`, in the facility's timezone.
    pub from: Option<NaiveDate>,
    /// The last day of `completedAt`, in the facility's timezone.
    pub to: Option<NaiveDate>,
    pub user_id: Option<Uuid>,
    #[serde(rename = "type")]
    pub walk_type: Option<WalkType>,
    pub has_issues: Option<bool>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkHistoryPage {
    /// Most recently completed first.
    pub entries: Vec<WalkHistoryEntry>,
    /// Everyone who has completed a walk at the facility, whatever the filters.
    pub users: Vec<WalkUser>,
    pub next_cursor: Option<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkHistoryEntry {
    pub walk: Walk,
    pub counts: WalkCounts,
    /// Null without the reports permission.
    pub latest_send: Option<ReportSend>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkUser {
    pub id: Uuid,
    pub name: String,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkCounts {
    pub unit_count: i32,
    /// Units whose result is `ok` or `issue`.
    pub checked_count: i32,
    pub issue_count: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CompletedWalk {
    pub walk: Walk,
    pub counts: WalkCounts,
    /// In walking order.
    pub units: Vec<WalkUnit>,
}

/// A unit as it was when its walk was completed, with what the walk recorded about it.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WalkUnit {
    pub id: Uuid,
    pub group_name: String,
    pub number: String,
    pub size: String,
    pub status: UnitStatus,
    /// Absent without the delinquency permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub delinquent: Option<bool>,
    /// Absent without the delinquency permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub days_past_due: Option<i32>,
    pub overlocked: bool,
    pub result: CheckResult,
    pub issue_reasons: Vec<IssueReason>,
    /// Keyed by checklist item id.
    pub item_results: BTreeMap<String, ItemResult>,
    /// Null while `result` is `unchecked`.
    pub checked_at: Option<DateTime<Utc>>,
    pub notes: Vec<Note>,
    pub photos: Vec<Photo>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AuditQuery {
    /// The `nextCursor` of the previous page.
    pub cursor: Option<i64>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditPage {
    /// Ordered by `sequenceNumber`, which is the order of `at`.
    pub events: Vec<AuditEvent>,
    pub next_cursor: Option<i64>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditEvent {
    pub id: Uuid,
    pub sequence_number: i64,
    pub facility_id: Uuid,
    pub walk_id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    pub action: AuditAction,
    pub target_id: Uuid,
    pub unit_number: Option<String>,
    pub details: AuditDetails,
    /// Server time.
    pub at: DateTime<Utc>,
    pub device_at: DateTime<Utc>,
}

//! The report model, from which the preview, the PDF, the email and the CSV are made.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{CompletedWalk, DelinquencyAction, Note, ReportSend, TaskPriority};

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    pub facility_name: String,
    #[serde(flatten)]
    pub completed_walk: CompletedWalk,
    /// The tasks created during the walk. Absent without the tasks permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub tasks: Option<Vec<ReportTask>>,
    /// Absent without the overlock permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub overlocks: Option<Vec<ReportAction>>,
    /// Absent without the delinquency permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub follow_ups: Option<Vec<ReportAction>>,
    pub latest_send: Option<ReportSend>,
}

/// A task as it was when its walk was completed.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportTask {
    pub id: Uuid,
    pub unit_number: Option<String>,
    pub title: String,
    pub description: String,
    pub priority: TaskPriority,
    pub due_date: Option<NaiveDate>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportAction {
    pub unit_number: String,
    pub action: DelinquencyAction,
    pub notes: Vec<Note>,
}

#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrintableReport {
    /// The name for the PDF; it holds only letters, digits, hyphens and the extension.
    pub file_name: String,
    /// A self-contained document, with its photos as `data:` URLs.
    pub html: String,
}

#[derive(Clone, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportEmailRequest {
    /// Client UUID. A repeated request returns the same send and queues no mail.
    pub id: Uuid,
    /// Defaults to the recipients of the facility's report setting.
    pub recipients: Option<Vec<String>>,
}

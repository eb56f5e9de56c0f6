//! The response of `GET /facilities/{facilityId}/changes`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ChecklistTemplate, DelinquencyAction, Facility, Note, Photo, ReportSend, ReportSetting, Task,
    UnitCheck, Walk,
};

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChangesPage {
    /// The current facility and the user's permissions there, on every page.
    pub facility: Facility,
    /// The greatest version of any group, deleted ones included. While it is unchanged, so are
    /// the groups and their units.
    pub groups_version: i64,
    /// Whether the request's cursor was issued under other permissions.
    pub permissions_changed: bool,
    /// Replaces all cached templates; null when they are unchanged.
    pub checklist_templates: Option<Vec<ChecklistTemplate>>,
    /// Null when it is unchanged, unset or not permitted.
    pub report_setting: Option<ReportSetting>,
    pub walks: Vec<Walk>,
    pub unit_checks: Vec<UnitCheck>,
    pub notes: Vec<Note>,
    pub photos: Vec<Photo>,
    pub deleted_photo_ids: Vec<Uuid>,
    pub tasks: Vec<Task>,
    pub delinquency_actions: Vec<DelinquencyAction>,
    pub report_sends: Vec<ReportSend>,
    /// Opaque; the `cursor` of the next request.
    pub cursor: String,
    /// Set on the last page only.
    pub facility_version: Option<i64>,
}

impl ChangesPage {
    /// Creates a page without records.
    pub fn new(facility: Facility, groups_version: i64) -> Self {
        Self {
            facility,
            groups_version,
            permissions_changed: false,
            checklist_templates: None,
            report_setting: None,
            walks: Vec::new(),
            unit_checks: Vec::new(),
            notes: Vec::new(),
            photos: Vec::new(),
            deleted_photo_ids: Vec::new(),
            tasks: Vec::new(),
            delinquency_actions: Vec::new(),
            report_sends: Vec::new(),
            cursor: String::new(),
            facility_version: None,
        }
    }
}

//! The JSON documents of fmsA.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};

use crate::fms::{ActionOutcome, FmsAction, FmsFacility, FmsGroup, FmsUnit, UnitRefresh};
use crate::models::{DelinquencyActionType, UnitStatus};

#[derive(Serialize)]
pub struct PageQuery {
    pub updated_since: Option<DateTime<Utc>>,
    pub cursor: Option<String>,
}

#[derive(Deserialize)]
pub struct Page<Record> {
    pub data: Vec<Record>,
    /// Must be present even when null, or a page without it would pass as the whole listing.
    #[serde(deserialize_with = "Option::deserialize")]
    pub next_cursor: Option<String>,
    pub as_of: DateTime<Utc>,
}

#[derive(Deserialize)]
pub struct ErrorBody {
    pub error: String,
}

#[derive(Deserialize)]
pub struct Facility {
    code: String,
    name: String,
    timezone: String,
    supports_overlock: bool,
    supports_delinquency: bool,
}

impl From<Facility> for FmsFacility {
    fn from(facility: Facility) -> Self {
        Self {
            code: facility.code,
            name: facility.name,
            timezone: facility.timezone,
            supports_overlock: facility.supports_overlock,
            supports_delinquency: facility.supports_delinquency,
        }
    }
}

#[derive(Deserialize)]
struct Group {
    id: String,
    name: String,
    sort_order: i32,
}

#[derive(Deserialize)]
pub struct Unit {
    id: String,
    number: String,
    size: String,
    group: Group,
    walk_order: Option<i32>,
    status: UnitStatus,
    days_past_due: i32,
    overlocked: bool,
    deleted: bool,
    updated_at: DateTime<Utc>,
}

impl From<Unit> for FmsUnit {
    fn from(unit: Unit) -> Self {
        Self {
            id: unit.id,
            group: FmsGroup {
                id: unit.group.id,
                name: unit.group.name,
                sort_order: unit.group.sort_order,
            },
            number: unit.number,
            size: unit.size,
            walk_order: unit.walk_order,
            status: unit.status,
            days_past_due: unit.days_past_due.max(0),
            overlocked: unit.overlocked,
            deleted: unit.deleted,
            updated_at: unit.updated_at,
        }
    }
}

#[derive(Serialize)]
pub struct ActionRequest<'a> {
    unit_id: &'a str,
    #[serde(rename = "type")]
    action_type: &'static str,
    text: &'a str,
    performed_by: &'a str,
    expires_at: DateTime<Utc>,
}

impl<'a> From<&'a FmsAction> for ActionRequest<'a> {
    fn from(action: &'a FmsAction) -> Self {
        Self {
            unit_id: &action.fms_unit_id,
            action_type: match action.action_type {
                DelinquencyActionType::Call => "call",
                DelinquencyActionType::Letter => "letter",
                DelinquencyActionType::Visit => "visit",
                DelinquencyActionType::Overlock => "overlock",
                DelinquencyActionType::RemoveOverlock => "remove_overlock",
            },
            text: &action.text,
            performed_by: &action.author_name,
            expires_at: action.expires_at,
        }
    }
}

#[derive(Deserialize)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum Action {
    Applied { unit: Unit },
    Rejected { unit: Unit, message: String },
}

impl From<Action> for ActionOutcome {
    fn from(action: Action) -> Self {
        let (outcome, unit) = match action {
            Action::Applied { unit } => (Self::applied(), unit),
            Action::Rejected { unit, message } => (Self::rejected(message), unit),
        };
        Self {
            unit_refresh: Some(UnitRefresh::Record(unit.into())),
            ..outcome
        }
    }
}

//! The vendor-neutral records that connectors exchange with the services.

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use crate::models::{DelinquencyActionType, TaskPriority, UnitStatus};

pub struct FmsFacility {
    pub code: String,
    pub name: String,
    pub timezone: String,
    pub supports_overlock: bool,
    pub supports_delinquency: bool,
}

pub struct FmsGroup {
    pub id: String,
    pub name: String,
    pub sort_order: i32,
}

pub struct FmsUnit {
    pub id: String,
    pub group: FmsGroup,
    pub number: String,
    pub size: String,
    pub walk_order: Option<i32>,
    pub status: UnitStatus,
    /// The unit is delinquent when this is positive.
    pub days_past_due: i32,
    pub overlocked: bool,
    pub deleted: bool,
    pub updated_at: DateTime<Utc>,
}

pub struct UnitListing {
    pub units: Vec<FmsUnit>,
    /// Whether `units` is the whole facility, so that an absent unit is deleted.
    pub is_complete: bool,
    /// The FMS's time when the listing began.
    pub as_of: DateTime<Utc>,
}

pub struct FmsAction {
    pub id: Uuid,
    pub fms_unit_id: String,
    pub action_type: DelinquencyActionType,
    /// A follow-up's outcome and note; empty for an overlock.
    pub text: String,
    pub author_name: String,
    /// The FMS must not apply a request that reaches it after this time.
    pub expires_at: DateTime<Utc>,
}

pub struct ActionOutcome {
    pub is_applied: bool,
    /// The reason for a rejection, shown to the user.
    pub message: Option<String>,
    pub unit_refresh: Option<UnitRefresh>,
}

/// How the stored unit is brought up to date after an action.
pub enum UnitRefresh {
    /// The FMS returned the unit with its answer.
    Record(FmsUnit),
    /// The FMS has no call for one unit, so its facility is polled at once.
    Poll,
}

impl ActionOutcome {
    pub fn applied() -> Self {
        Self {
            is_applied: true,
            message: None,
            unit_refresh: None,
        }
    }

    pub fn rejected(message: impl Into<String>) -> Self {
        Self {
            is_applied: false,
            message: Some(message.into()),
            unit_refresh: None,
        }
    }
}

pub struct TaskContent {
    pub fms_unit_id: Option<String>,
    pub title: String,
    pub description: String,
    pub priority: TaskPriority,
    pub due_date: Option<NaiveDate>,
}

pub struct FmsTask {
    pub id: String,
    /// Our id, for a task that we pushed.
    pub task_id: Option<Uuid>,
    pub content: TaskContent,
    pub created_at: DateTime<Utc>,
    pub completed_at: Option<DateTime<Utc>>,
}

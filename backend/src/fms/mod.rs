//! Connectors for the facility management systems. docs/fms.md has their wire contracts.

mod client;
mod error;
mod fms_a;
mod fms_b;
mod http;
mod records;
mod text;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use uuid::Uuid;

pub use client::FmsClient;
pub use error::{FmsError, FmsResult};
pub use http::REQUEST_TIMEOUT;
pub use records::*;
pub use text::{sanitize_label, sanitize_text};

#[async_trait]
pub trait FmsConnector: Send + Sync {
    async fn list_facilities(&self) -> FmsResult<Vec<FmsFacility>>;

    /// Fails rather than return a part of the FMS's answer.
    async fn list_units(
        &self,
        facility_code: &str,
        updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<UnitListing>;

    /// Called once per action; an unknown outcome is settled with `find_action`.
    async fn submit_action(
        &self,
        facility_code: &str,
        action: &FmsAction,
    ) -> FmsResult<ActionOutcome>;

    /// Returns `None` only where the FMS states that it has no record of `action_id`.
    async fn find_action(
        &self,
        facility_code: &str,
        action_id: Uuid,
    ) -> FmsResult<Option<ActionOutcome>>;

    /// Returns `None` for an FMS that has no tasks.
    fn as_task_connector(&self) -> Option<&dyn TaskConnector> {
        None
    }
}

/// The writes are idempotent, because a failed push is repeated.
#[async_trait]
pub trait TaskConnector: Send + Sync {
    async fn list_tasks(
        &self,
        facility_code: &str,
        updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<Vec<FmsTask>>;

    /// Returns the FMS's id of the task.
    async fn create_task(
        &self,
        facility_code: &str,
        task_id: Uuid,
        content: &TaskContent,
    ) -> FmsResult<String>;

    async fn complete_task(&self, facility_code: &str, fms_task_id: &str) -> FmsResult<()>;
}

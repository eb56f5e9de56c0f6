//! The transaction in which every write to a facility runs.

use anyhow::Context;
use sqlx::{PgConnection, PgPool, Postgres, Transaction};
use tracing::Instrument;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::FacilityVersionEvent;
use crate::state::AppState;

/// The `NOTIFY` channel whose payloads are `FacilityVersionEvent` JSON.
pub const VERSION_CHANNEL: &str = "facility_version";

/// An instance that freezes or loses its network while it holds the lock must neither block the
/// facility for good nor fill the pools of the other instances with waiting writers.
/// `lock_timeout` would start again each time that a writer advances in the row's queue.
const BEGIN_WITH_TIMEOUTS: &str = "BEGIN;
                                   SET LOCAL statement_timeout = '10s';
                                   SET LOCAL idle_in_transaction_session_timeout = '30s'";

/// Holds the lock on a facility's version row, which serializes the facility's writes.
pub struct FacilityTransaction {
    transaction: Transaction<'static, Postgres>,
    pub facility_id: Uuid,
    /// The version with which this transaction stamps its rows.
    pub version: i64,
}

impl FacilityTransaction {
    pub async fn begin(pool: &PgPool, facility_id: Uuid) -> sqlx::Result<Self> {
        let mut transaction = pool.begin_with(BEGIN_WITH_TIMEOUTS).await?;
        let version = sqlx::query_scalar!(
            "UPDATE facility_versions
             SET version = version + 1
             WHERE facility_id = $1
             RETURNING version",
            facility_id,
        )
        .fetch_one(&mut *transaction)
        .await?;
        Ok(Self {
            transaction,
            facility_id,
            version,
        })
    }

    pub fn connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    /// Commits, and announces the new version to every backend instance.
    pub async fn commit(mut self) -> sqlx::Result<()> {
        let event = serde_json::json!(FacilityVersionEvent {
            facility_id: self.facility_id,
            version: self.version
        });
        sqlx::query!(
            "SELECT pg_notify($1, $2)",
            VERSION_CHANNEL,
            event.to_string()
        )
        .execute(self.connection())
        .await?;
        self.transaction.commit().await
    }
}

/// Runs `operation` to its end even if the client disconnects, which drops the handler.
pub async fn run_detached<Output: Send + 'static>(
    state: &AppState,
    operation: impl Future<Output = ApiResult<Output>> + Send + 'static,
) -> ApiResult<Output> {
    state
        .task_tracker
        .spawn(operation.in_current_span())
        .await
        .context("joining a detached task")?
}

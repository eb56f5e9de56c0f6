//! Sets when facilities are polled next.

use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::fms::FmsClient;
use crate::state::AppState;

pub async fn schedule_poll(
    executor: impl PgExecutor<'_>,
    facility_id: Uuid,
    next_poll_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fms_polls
         SET next_poll_at = $2
         WHERE facility_id = $1",
        facility_id,
        next_poll_at,
    )
    .execute(executor)
    .await?;
    Ok(())
}

/// This also ends other instances' leases, which is safe: an import never stores an older record.
pub async fn schedule_immediate_polls(state: &AppState, fms: &FmsClient) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fms_polls
         SET next_poll_at = $3
         FROM facilities f
         WHERE f.id = facility_id AND f.org_id = $1 AND f.fms_connection_id = $2",
        fms.org_id,
        fms.connection_id,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

//! Reads one facility's units and tasks from its FMS.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::fms::{FmsClient, FmsError, TaskConnector};
use crate::jobs::StepOutcome;
use crate::services::fms_import;
use crate::state::AppState;

const LEASE_DURATION: TimeDelta = TimeDelta::minutes(2);

struct Poll {
    facility_id: Uuid,
    facility_code: String,
    units_cursor: Option<DateTime<Utc>>,
    tasks_cursor: Option<DateTime<Utc>>,
    lease_end: DateTime<Utc>,
    has_units: bool,
}

#[derive(Debug, thiserror::Error)]
#[error(transparent)]
enum PollError {
    Fms(#[from] FmsError),
    Database(#[from] sqlx::Error),
}

pub async fn poll_next_facility(state: AppState, fms: Arc<FmsClient>) -> ApiResult<StepOutcome> {
    let Some(poll) = claim_poll(&state, &fms).await? else {
        return Ok(StepOutcome::Idle);
    };
    let delay = match run_poll(&state, &fms, &poll).await {
        Ok(()) => fms.poll_interval,
        Err(PollError::Fms(error)) => {
            error.log_warning("poll", &fms, Some(&poll.facility_code));
            error.get_retry_delay(fms.poll_interval)
        }
        Err(PollError::Database(error)) => return Err(error.into()),
    };
    schedule_next_poll(&state, &poll, delay).await?;
    Ok(StepOutcome::Processed)
}

async fn claim_poll(state: &AppState, fms: &FmsClient) -> sqlx::Result<Option<Poll>> {
    let now = state.clock.now();
    sqlx::query_as!(
        Poll,
        r#"WITH due AS (
               SELECT f.id, f.code
               FROM fms_polls p
               JOIN facilities f ON f.id = p.facility_id
               WHERE f.org_id = $1 AND f.fms_connection_id = $2 AND p.next_poll_at <= $3
               ORDER BY p.next_poll_at
               LIMIT 1
               FOR UPDATE OF p SKIP LOCKED
           )
           UPDATE fms_polls
           SET next_poll_at = $4
           FROM due
           WHERE facility_id = due.id
           RETURNING facility_id, due.code AS facility_code, units_cursor, tasks_cursor,
                     next_poll_at AS lease_end,
                     EXISTS (SELECT FROM unit_groups g
                             WHERE g.facility_id = due.id AND NOT g.deleted) AS "has_units!""#,
        fms.org_id,
        fms.connection_id,
        now,
        now + LEASE_DURATION,
    )
    .fetch_optional(&state.pool)
    .await
}

/// Changes nothing once the lease was replaced, so that a poll requested meanwhile stays due.
async fn schedule_next_poll(state: &AppState, poll: &Poll, delay: TimeDelta) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fms_polls
         SET next_poll_at = $3
         WHERE facility_id = $1 AND next_poll_at = $2",
        poll.facility_id,
        poll.lease_end,
        state.clock.now() + delay,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn run_poll(state: &AppState, fms: &FmsClient, poll: &Poll) -> Result<(), PollError> {
    let units_as_of = poll_units(state, fms, poll).await?;
    if let Some(connector) = fms.connector.as_task_connector() {
        poll_tasks(state, connector, poll, units_as_of).await?;
    }
    Ok(())
}

/// Returns the FMS's time of the listing.
async fn poll_units(
    state: &AppState,
    fms: &FmsClient,
    poll: &Poll,
) -> Result<DateTime<Utc>, PollError> {
    let started_at = state.clock.now();
    let listing = fms
        .connector
        .list_units(&poll.facility_code, poll.units_cursor)
        .await?;
    if listing.is_complete && listing.units.is_empty() && poll.has_units {
        return Err(FmsError::InvalidResponse("the complete unit list is empty".into()).into());
    }
    fms_import::import_units(&state.pool, poll.facility_id, &listing).await?;
    // The cursor stays after an empty listing, so that a wrongly empty one skips no change.
    let units_cursor = (!listing.units.is_empty()).then_some(listing.as_of);
    sqlx::query!(
        "WITH poll AS (
             UPDATE fms_polls
             SET units_cursor = coalesce($2, units_cursor)
             WHERE facility_id = $1
         )
         UPDATE facilities
         SET fms_synced_at = greatest(fms_synced_at, $3)
         WHERE id = $1",
        poll.facility_id,
        units_cursor,
        started_at,
    )
    .execute(&state.pool)
    .await?;
    Ok(listing.as_of)
}

/// The cursor advances only to `units_as_of`, so a task whose unit is newer than the imported
/// units is read again and then linked to it.
async fn poll_tasks(
    state: &AppState,
    connector: &dyn TaskConnector,
    poll: &Poll,
    units_as_of: DateTime<Utc>,
) -> Result<(), PollError> {
    let tasks = connector
        .list_tasks(&poll.facility_code, poll.tasks_cursor)
        .await?;
    if tasks.is_empty() {
        return Ok(());
    }
    fms_import::import_tasks(&state.pool, poll.facility_id, &tasks).await?;
    sqlx::query!(
        "UPDATE fms_polls
         SET tasks_cursor = $2
         WHERE facility_id = $1",
        poll.facility_id,
        units_as_of,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

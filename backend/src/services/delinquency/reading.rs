//! Reads an action for the response to its request.

use std::time::Duration;

use sqlx::PgPool;
use tokio::time::{Instant, sleep};
use uuid::Uuid;

use crate::fms::REQUEST_TIMEOUT;
use crate::models::{DelinquencyAction, DelinquencyActionType, FmsState, Permissions};

const POLL_INTERVAL: Duration = Duration::from_millis(100);

/// Lets a repeated request, on any instance, give the same answer as the first.
pub async fn wait_for_submission(pool: &PgPool, action_id: Uuid) -> sqlx::Result<()> {
    let deadline = Instant::now() + REQUEST_TIMEOUT;
    while is_in_flight(pool, action_id).await? && Instant::now() < deadline {
        sleep(POLL_INTERVAL).await;
    }
    Ok(())
}

async fn is_in_flight(pool: &PgPool, action_id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        "SELECT is_in_flight
         FROM delinquency_actions
         WHERE id = $1",
        action_id,
    )
    .fetch_one(pool)
    .await
}

/// The FMS's message can describe a tenant's balance, so it is delinquency data.
pub async fn load_action(
    pool: &PgPool,
    action_id: Uuid,
    permissions: Permissions,
) -> sqlx::Result<DelinquencyAction> {
    sqlx::query_as!(
        DelinquencyAction,
        r#"SELECT a.id, a.unit_id, a.walk_id, a.action_type AS "action_type: DelinquencyActionType",
                  a.outcome, a.fms_state AS "fms_state: FmsState",
                  CASE WHEN $2 THEN a.fms_message END AS fms_message,
                  a.author_id, u.name AS author_name, a.created_at
           FROM delinquency_actions a
           JOIN users u ON u.id = a.author_id
           WHERE a.id = $1"#,
        action_id,
        permissions.can_delinquency,
    )
    .fetch_one(pool)
    .await
}

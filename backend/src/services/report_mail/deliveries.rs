//! Claims queued deliveries and records their outcomes.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::mailer::DeliveryFailure;
use crate::models::ReportSendState;
use crate::services::facility_transaction::FacilityTransaction;

/// The delay after the first, second and third temporary failure; the fourth is final.
const RETRY_DELAYS: [TimeDelta; 3] = [
    TimeDelta::minutes(1),
    TimeDelta::minutes(5),
    TimeDelta::minutes(30),
];

/// One recipient of one send.
pub struct Delivery {
    pub send_id: Uuid,
    pub recipient: String,
    pub recipient_index: i32,
    /// Includes the attempt that this claim starts.
    pub attempts: i32,
    pub facility_id: Uuid,
    pub walk_id: Uuid,
    pub requested_by: Uuid,
}

/// Leases the delivery that has been due longest. It is due again at `lease_end` unless
/// `record_outcome` runs first.
pub async fn claim_delivery(
    pool: &PgPool,
    now: DateTime<Utc>,
    lease_end: DateTime<Utc>,
) -> sqlx::Result<Option<Delivery>> {
    sqlx::query_as!(
        Delivery,
        r#"WITH due AS (
               SELECT d.send_id, d.recipient, s.recipients, s.facility_id, s.walk_id, s.requested_by
               FROM report_deliveries d
               JOIN report_sends s ON s.id = d.send_id
               WHERE d.state = 'queued'
                 AND d.next_attempt_at <= $1
                 AND (d.upload_deadline <= $1
                      OR (SELECT count(*) = 0
                          FROM photos
                          WHERE walk_id = s.walk_id AND storage_path IS NULL AND deleted_at IS NULL))
               ORDER BY d.next_attempt_at
               LIMIT 1
               FOR UPDATE OF d SKIP LOCKED
           )
           UPDATE report_deliveries d
           SET attempts = d.attempts + 1, next_attempt_at = $2
           FROM due
           WHERE d.send_id = due.send_id AND d.recipient = due.recipient
           RETURNING d.send_id, d.recipient, d.attempts, due.facility_id, due.walk_id,
                     due.requested_by,
                     array_position(due.recipients, d.recipient) AS "recipient_index!""#,
        now,
        lease_end,
    )
    .fetch_optional(pool)
    .await
}

pub async fn record_outcome(
    pool: &PgPool,
    delivery: &Delivery,
    outcome: &Result<(), DeliveryFailure>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let retry_delay = RETRY_DELAYS.get(delivery.attempts as usize - 1);
    let (state, next_attempt_at) = match (outcome, retry_delay) {
        (Ok(()), _) => (ReportSendState::Sent, now),
        (Err(failure), Some(delay)) if !failure.is_permanent => {
            (ReportSendState::Queued, now + *delay)
        }
        (Err(_), _) => (ReportSendState::Failed, now),
    };
    let sent_at = outcome.is_ok().then_some(now);

    let mut transaction = FacilityTransaction::begin(pool, delivery.facility_id).await?;
    // A failure that outlived its lease must not overwrite the outcome of another attempt.
    sqlx::query!(
        "UPDATE report_deliveries
         SET state = $4, next_attempt_at = $5, failure_reason = $6
         WHERE send_id = $1
           AND recipient = $2
           AND ($4::report_send_state = 'sent' OR (attempts = $3 AND state = 'queued'))",
        delivery.send_id,
        delivery.recipient,
        delivery.attempts,
        state as _,
        next_attempt_at,
        outcome.as_ref().err().map(|failure| &failure.reason),
    )
    .execute(transaction.connection())
    .await?;
    summarize_deliveries(&mut transaction, delivery.send_id, sent_at).await?;
    transaction.commit().await
}

/// A send is queued while any delivery is, then failed if any failed, and sent otherwise.
async fn summarize_deliveries(
    transaction: &mut FacilityTransaction,
    send_id: Uuid,
    sent_at: Option<DateTime<Utc>>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE report_sends
         SET (state, attempts, failed_recipients, failure_reason) = (
                 SELECT CASE WHEN bool_or(d.state = 'queued') THEN 'queued'
                             WHEN bool_or(d.state = 'failed') THEN 'failed'
                             ELSE 'sent' END::report_send_state,
                        max(d.attempts),
                        coalesce(array_agg(d.recipient ORDER BY d.recipient)
                                     FILTER (WHERE d.state = 'failed'), '{}'),
                        string_agg(DISTINCT d.failure_reason, ' ')
                 FROM report_deliveries d
                 WHERE d.send_id = $1),
             sent_at = coalesce($2, sent_at),
             version = $3
         WHERE id = $1",
        send_id,
        sent_at,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

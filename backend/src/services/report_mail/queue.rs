//! Adds report sends to the mail queue.

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::settings::find_setting;
use crate::error::ApiResult;
use crate::services::facility_transaction::FacilityTransaction;

/// How long automatic mail waits for the walk's photos to be uploaded.
const UPLOAD_TIMEOUT: TimeDelta = TimeDelta::seconds(90);

pub struct NewSend {
    pub id: Uuid,
    pub walk_id: Uuid,
    pub requested_by: Uuid,
    pub recipients: Vec<String>,
    pub created_at: DateTime<Utc>,
    pub upload_deadline: DateTime<Utc>,
}

/// Queues the report of a walk that `transaction` completes, if automatic email is on.
pub async fn queue_automatic_send(
    transaction: &mut FacilityTransaction,
    walk_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let setting = find_setting(transaction).await?;
    let Some(setting) = setting.filter(|setting| setting.auto_email) else {
        return Ok(());
    };
    let send = NewSend {
        id: Uuid::new_v4(),
        walk_id,
        requested_by: setting.updated_by,
        recipients: setting.recipients,
        created_at: now,
        upload_deadline: now + UPLOAD_TIMEOUT,
    };
    Ok(insert_send(transaction, &send).await?)
}

pub async fn insert_send(
    transaction: &mut FacilityTransaction,
    send: &NewSend,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH send AS (
             INSERT INTO report_sends (id, facility_id, walk_id, requested_by, recipients,
                                       created_at, version)
             VALUES ($1, $2, $3, $4, $5, $6, $7)
         )
         INSERT INTO report_deliveries (send_id, recipient, next_attempt_at, upload_deadline)
         SELECT $1, recipient, $6, $8
         FROM UNNEST($5::text[]) AS recipient",
        send.id,
        transaction.facility_id,
        send.walk_id,
        send.requested_by,
        &send.recipients,
        send.created_at,
        transaction.version,
        send.upload_deadline,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

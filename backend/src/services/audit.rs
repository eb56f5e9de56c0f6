//! Appends audit events.

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use crate::models::{AuditAction, AuditDetails, Permission};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::unnest::collect_column;

pub struct NewAuditEvent {
    pub walk_id: Option<Uuid>,
    pub action: AuditAction,
    pub target_id: Uuid,
    pub unit_id: Option<Uuid>,
    pub details: AuditDetails,
    /// A reader without this permission does not receive the event.
    pub required_permission: Option<Permission>,
    pub device_at: DateTime<Utc>,
}

/// Appends `events` in order. Read `at` after `transaction` began, so that it follows the
/// sequence number.
pub async fn append_events(
    transaction: &mut FacilityTransaction,
    user_id: Uuid,
    at: DateTime<Utc>,
    events: &[NewAuditEvent],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO audit_events (facility_id, user_id, at, walk_id, action, target_id, unit_id,
                                   details, required_permission, device_at)
         SELECT $1, $2, $3, *
         FROM UNNEST($4::uuid[], $5::audit_action[], $6::uuid[], $7::uuid[], $8::jsonb[],
                     $9::permission[], $10::timestamptz[])",
        transaction.facility_id,
        user_id,
        at,
        collect_column(events, |event| event.walk_id) as _,
        collect_column(events, |event| event.action) as _,
        collect_column(events, |event| event.target_id) as _,
        collect_column(events, |event| event.unit_id) as _,
        collect_column(events, |event| Json(&event.details)) as _,
        collect_column(events, |event| event.required_permission) as _,
        collect_column(events, |event| event.device_at) as _,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

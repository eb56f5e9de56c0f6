//! Sends that a user requests, and the state of each walk's latest send.

use std::collections::HashMap;

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::queue::{NewSend, insert_send};
use super::recipients::validate_recipients;
use super::settings::find_setting;
use crate::error::{ApiError, ApiResult};
use crate::models::{
    AuditAction, AuditDetails, ErrorCode, Permission, ReportEmailRequest, ReportSend,
    ReportSendState,
};
use crate::services::access::FacilityAccess;
use crate::services::audit::{NewAuditEvent, append_events};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::history::require_completed_walk;
use crate::services::rate_limit::{RateLimit, enforce_limit};
use crate::state::AppState;

/// Per user.
const EMAIL_RATE_LIMIT: RateLimit = RateLimit {
    name: "report email",
    max_request_count: 30,
    window: TimeDelta::minutes(10),
};

/// Returns the most recent send of each walk that has one, by walk id.
pub async fn load_latest_sends(
    connection: &mut PgConnection,
    walk_ids: &[Uuid],
) -> ApiResult<HashMap<Uuid, ReportSend>> {
    let sends = sqlx::query_as!(
        ReportSend,
        r#"SELECT DISTINCT ON (walk_id)
                  id, walk_id, recipients, state AS "state: ReportSendState", attempts,
                  failed_recipients, failure_reason, created_at, sent_at
           FROM report_sends
           WHERE walk_id = ANY($1)
           ORDER BY walk_id, created_at DESC"#,
        walk_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(sends.into_iter().map(|send| (send.walk_id, send)).collect())
}

/// Queues the report of `walk_id`, unless a send with the request's id exists already.
pub async fn request_send(
    state: AppState,
    access: FacilityAccess,
    walk_id: Uuid,
    request: ReportEmailRequest,
) -> ApiResult<ReportSend> {
    let mut transaction = FacilityTransaction::begin(&state.pool, access.facility_id).await?;
    if let Some(send) = find_send(transaction.connection(), request.id, walk_id).await? {
        return Ok(send);
    }
    require_completed_walk(transaction.connection(), walk_id).await?;
    let now = state.clock.now();
    let new_send = NewSend {
        id: request.id,
        walk_id,
        requested_by: access.user_id,
        recipients: resolve_recipients(&mut transaction, request.recipients).await?,
        created_at: now,
        upload_deadline: now,
    };
    enforce_limit(
        transaction.connection(),
        &EMAIL_RATE_LIMIT,
        access.user_id,
        now,
    )
    .await?;
    insert_send(&mut transaction, &new_send).await?;
    append_events(
        &mut transaction,
        access.user_id,
        now,
        &[build_audit_event(new_send)],
    )
    .await?;
    let send = find_send(transaction.connection(), request.id, walk_id).await?;
    transaction.commit().await?;
    Ok(send.ok_or(sqlx::Error::RowNotFound)?)
}

async fn find_send(
    connection: &mut PgConnection,
    send_id: Uuid,
    walk_id: Uuid,
) -> ApiResult<Option<ReportSend>> {
    let send = sqlx::query_as!(
        ReportSend,
        r#"SELECT id, walk_id, recipients, state AS "state: ReportSendState", attempts,
                  failed_recipients, failure_reason, created_at, sent_at
           FROM report_sends
           WHERE id = $1"#,
        send_id,
    )
    .fetch_optional(connection)
    .await?;
    match send {
        Some(send) if send.walk_id != walk_id => Err(ApiError::new(
            ErrorCode::IdConflict,
            format!("id {send_id} belongs to a send of another walk"),
        )),
        send => Ok(send),
    }
}

async fn resolve_recipients(
    transaction: &mut FacilityTransaction,
    requested_recipients: Option<Vec<String>>,
) -> ApiResult<Vec<String>> {
    let recipients = match requested_recipients {
        Some(recipients) => validate_recipients(&recipients)?,
        None => find_setting(transaction)
            .await?
            .map_or(Vec::new(), |setting| setting.recipients),
    };
    if recipients.is_empty() {
        return Err(ApiError::new(
            ErrorCode::RecipientsRequired,
            "recipients is empty, or absent while the report setting has none",
        ));
    }
    Ok(recipients)
}

fn build_audit_event(send: NewSend) -> NewAuditEvent {
    NewAuditEvent {
        walk_id: Some(send.walk_id),
        action: AuditAction::ReportRequested,
        target_id: send.id,
        unit_id: None,
        details: AuditDetails {
            recipients: Some(send.recipients),
            ..AuditDetails::default()
        },
        required_permission: Some(Permission::Reports),
        device_at: send.created_at,
    }
}

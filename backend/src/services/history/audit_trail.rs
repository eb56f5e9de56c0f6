//! The audit events of one walk, as one reader may see them.

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::{
    AuditAction, AuditDetails, AuditEvent, AuditPage, Permission, Permissions, filter_issue_reasons,
};
use crate::services::access::FacilityAccess;

const PAGE_SIZE: usize = 200;

pub async fn list_audit_events(
    connection: &mut PgConnection,
    access: &FacilityAccess,
    walk_id: Uuid,
    cursor: Option<i64>,
) -> ApiResult<AuditPage> {
    let mut rows = sqlx::query!(
        r#"SELECT e.id, e.sequence_number, e.user_id, e.action AS "action: AuditAction",
                  e.target_id, e.details AS "details: Json<AuditDetails>", e.at, e.device_at,
                  (SELECT name FROM users WHERE id = e.user_id) AS "user_name!",
                  coalesce(
                      (SELECT number FROM walk_units WHERE walk_id = $1 AND unit_id = e.unit_id),
                      (SELECT number FROM units WHERE id = e.unit_id)) AS unit_number
           FROM audit_events e
           WHERE e.walk_id = $1
             AND e.sequence_number > $2
             AND (e.required_permission IS NULL OR e.required_permission = ANY($3))
           ORDER BY e.sequence_number
           LIMIT $4"#,
        walk_id,
        cursor.unwrap_or(0),
        list_granted(access.permissions) as _,
        PAGE_SIZE as i64 + 1,
    )
    .fetch_all(connection)
    .await?;
    let next_cursor = (rows.len() > PAGE_SIZE).then(|| rows[PAGE_SIZE - 1].sequence_number);
    rows.truncate(PAGE_SIZE);

    let events = rows.into_iter().map(|row| AuditEvent {
        id: row.id,
        sequence_number: row.sequence_number,
        facility_id: access.facility_id,
        walk_id,
        user_id: row.user_id,
        user_name: row.user_name,
        action: row.action,
        target_id: row.target_id,
        unit_number: row.unit_number,
        details: redact_details(row.details.0, access.permissions),
        at: row.at,
        device_at: row.device_at,
    });
    Ok(AuditPage {
        events: events.collect(),
        next_cursor,
    })
}

fn list_granted(permissions: Permissions) -> Vec<Permission> {
    use Permission::*;
    [Overlock, Delinquency, Tasks, Reports]
        .into_iter()
        .filter(|permission| permissions.contains(*permission))
        .collect()
}

fn redact_details(details: AuditDetails, permissions: Permissions) -> AuditDetails {
    AuditDetails {
        issue_reasons: details
            .issue_reasons
            .map(|reasons| filter_issue_reasons(reasons, permissions)),
        fms_message: details.fms_message.filter(|_| permissions.can_delinquency),
        ..details
    }
}

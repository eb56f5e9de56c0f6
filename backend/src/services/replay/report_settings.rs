//! `reportSetting.update`.

use chrono::{DateTime, Utc};

use super::batch::Batch;
use crate::error::ApiResult;
use crate::models::{AuditAction, AuditDetails, Permission, ReportSetting};
use crate::services::audit::NewAuditEvent;
use crate::services::report_mail;

pub async fn update_setting(
    batch: &mut Batch,
    setting: &ReportSetting,
    device_at: DateTime<Utc>,
) -> ApiResult<()> {
    report_mail::update_setting(&mut batch.transaction, &batch.access, setting).await?;
    // The payload's list is not normalized, and can hold any number of repeats.
    let recipients = sqlx::query_scalar!(
        "SELECT recipients FROM report_settings WHERE facility_id = $1",
        batch.access.facility_id,
    )
    .fetch_one(batch.connection())
    .await?;
    batch.audit_events.push(NewAuditEvent {
        walk_id: None,
        action: AuditAction::ReportSettingUpdated,
        target_id: batch.access.facility_id,
        unit_id: None,
        details: AuditDetails {
            auto_email: Some(setting.auto_email),
            recipients: Some(recipients),
            ..AuditDetails::default()
        },
        required_permission: Some(Permission::Reports),
        device_at,
    });
    Ok(())
}

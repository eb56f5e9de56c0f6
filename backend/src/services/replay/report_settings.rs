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
    batch.audit_events.push(NewAuditEvent {
        walk_id: None,
        action: AuditAction::ReportSettingUpdated,
        target_id: batch.access.facility_id,
        unit_id: None,
        details: AuditDetails {
            auto_email: Some(setting.auto_email),
            recipients: Some(setting.recipients.clone()),
            ..AuditDetails::default()
        },
        required_permission: Some(Permission::Reports),
        device_at,
    });
    Ok(())
}

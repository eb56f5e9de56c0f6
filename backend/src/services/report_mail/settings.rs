//! The automatic email setting of a facility.

use uuid::Uuid;

use super::recipients::validate_recipients;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, Permission, ReportSetting};
use crate::services::access::FacilityAccess;
use crate::services::facility_transaction::FacilityTransaction;

pub struct StoredSetting {
    pub auto_email: bool,
    pub recipients: Vec<String>,
    pub updated_by: Uuid,
}

pub async fn find_setting(
    transaction: &mut FacilityTransaction,
) -> sqlx::Result<Option<StoredSetting>> {
    sqlx::query_as!(
        StoredSetting,
        "SELECT auto_email, recipients, updated_by
         FROM report_settings
         WHERE facility_id = $1",
        transaction.facility_id,
    )
    .fetch_optional(transaction.connection())
    .await
}

/// Replaces the facility's setting. A refusal writes nothing.
pub async fn update_setting(
    transaction: &mut FacilityTransaction,
    access: &FacilityAccess,
    setting: &ReportSetting,
) -> ApiResult<()> {
    access.require_permission(Permission::Reports)?;
    let recipients = validate_recipients(&setting.recipients)?;
    if setting.auto_email && recipients.is_empty() {
        return Err(ApiError::new(
            ErrorCode::RecipientsRequired,
            "recipients is empty while autoEmail is true",
        ));
    }
    sqlx::query!(
        "INSERT INTO report_settings (facility_id, auto_email, recipients, updated_by, version)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (facility_id) DO UPDATE
         SET auto_email = $2, recipients = $3, updated_by = $4, version = $5",
        transaction.facility_id,
        setting.auto_email,
        &recipients,
        access.user_id,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

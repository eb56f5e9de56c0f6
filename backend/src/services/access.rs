//! Decides which facilities a user reaches, and with which permissions.

use anyhow::Context;
use chrono_tz::Tz;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, Permission, Permissions};

/// A user with the claims that the identity provider last reported.
#[derive(Clone, Debug)]
pub struct CurrentUser {
    pub id: Uuid,
    pub org_id: String,
    pub email: Option<String>,
    pub name: String,
    pub is_active: bool,
    pub access_profile: Permissions,
    pub facility_codes: Vec<String>,
}

/// Proof that a user is assigned to a facility.
#[derive(Clone, Copy, Debug)]
pub struct FacilityAccess {
    pub facility_id: Uuid,
    pub user_id: Uuid,
    pub permissions: Permissions,
    pub timezone: Tz,
}

impl FacilityAccess {
    pub fn require_permission(&self, permission: Permission) -> ApiResult<()> {
        if self.permissions.contains(permission) {
            return Ok(());
        }
        Err(ApiError::new(
            ErrorCode::PermissionDenied,
            format!(
                "the {permission:?} permission is required at facility {}",
                self.facility_id
            ),
        ))
    }
}

pub async fn load_user(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<CurrentUser> {
    let row = sqlx::query!(
        "SELECT org_id, email, name, is_active, facility_codes,
                can_overlock, can_delinquency, can_tasks, can_reports
         FROM users
         WHERE id = $1",
        user_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(CurrentUser {
        id: user_id,
        org_id: row.org_id,
        email: row.email,
        name: row.name,
        is_active: row.is_active,
        access_profile: Permissions {
            can_overlock: row.can_overlock,
            can_delinquency: row.can_delinquency,
            can_tasks: row.can_tasks,
            can_reports: row.can_reports,
        },
        facility_codes: row.facility_codes,
    })
}

/// Returns `None` alike for a facility that does not exist and one that is not the user's.
pub async fn find_facility_access(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    facility_id: Uuid,
) -> ApiResult<Option<FacilityAccess>> {
    let row = sqlx::query!(
        "SELECT supports_overlock, supports_delinquency, timezone
         FROM facilities
         WHERE id = $1 AND org_id = $2 AND code = ANY($3) AND fms_synced_at IS NOT NULL",
        facility_id,
        user.org_id,
        &user.facility_codes,
    )
    .fetch_optional(executor)
    .await?;
    let Some(row) = row.filter(|_| user.is_active) else {
        return Ok(None);
    };
    Ok(Some(FacilityAccess {
        facility_id,
        user_id: user.id,
        permissions: user
            .access_profile
            .restrict_to_facility(row.supports_overlock, row.supports_delinquency),
        timezone: row
            .timezone
            .parse()
            .with_context(|| format!("parsing timezone {:?}", row.timezone))?,
    }))
}

pub async fn authorize_facility(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    facility_id: Uuid,
) -> ApiResult<FacilityAccess> {
    find_facility_access(executor, user, facility_id)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::FacilityNotAssigned,
                format!("facility {facility_id} is not assigned to this user"),
            )
        })
}

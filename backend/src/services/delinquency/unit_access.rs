//! Authorizes an action on a unit and finds the unit's FMS.

use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::fms::FmsClient;
use crate::models::{ErrorCode, Permission};
use crate::services::access::{self, CurrentUser, FacilityAccess};
use crate::state::AppState;

/// Proof that a user may act on a unit.
pub struct UnitAccess {
    pub access: FacilityAccess,
    pub user_name: String,
    pub unit_id: Uuid,
    pub fms: FmsClient,
    pub facility_code: String,
    pub fms_unit_id: String,
}

/// A deleted unit passes, because the FMS alone decides whether an action applies.
pub async fn authorize_unit(
    state: &AppState,
    user: &CurrentUser,
    unit_id: Uuid,
    permission: Permission,
) -> ApiResult<UnitAccess> {
    let build_not_found_error = || {
        ApiError::new(
            ErrorCode::UnitNotFound,
            format!("unit {unit_id} is not in a facility of this user"),
        )
    };
    let unit = sqlx::query!(
        "SELECT u.facility_id, u.fms_id, f.code, f.fms_connection_id
         FROM units u
         JOIN facilities f ON f.id = u.facility_id
         WHERE u.id = $1",
        unit_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_not_found_error)?;
    let access = access::find_facility_access(&state.pool, user, unit.facility_id)
        .await?
        .ok_or_else(build_not_found_error)?;
    access.require_permission(permission)?;
    let connection_id = unit.fms_connection_id;
    let fms = FmsClient::from_config(state, &user.org_id, &connection_id).ok_or_else(|| {
        ApiError::new(
            ErrorCode::Unavailable,
            format!("FMS connection {connection_id:?} is not configured"),
        )
    })?;
    Ok(UnitAccess {
        access,
        user_name: user.name.clone(),
        unit_id,
        fms,
        facility_code: unit.code,
        fms_unit_id: unit.fms_id,
    })
}

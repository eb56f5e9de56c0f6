//! Reads groups and their units. Deleted ones are neither listed nor counted.

use sqlx::{PgExecutor, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, Unit, UnitGroup, UnitPage, UnitPageQuery, UnitStatus};
use crate::services::access::{self, CurrentUser, FacilityAccess};

const DEFAULT_PAGE_SIZE: u32 = 50;
const MAX_PAGE_SIZE: u32 = 500;

/// Proof that a user is assigned to the facility of a group.
pub struct GroupAccess {
    group_id: Uuid,
    group_version: i64,
    facility: FacilityAccess,
}

pub async fn list_groups(
    executor: impl PgExecutor<'_>,
    access: &FacilityAccess,
) -> ApiResult<Vec<UnitGroup>> {
    Ok(sqlx::query_as!(
        UnitGroup,
        r#"SELECT g.id, g.facility_id, g.name, g.sort_order, g.version,
                  (SELECT count(*)
                   FROM units
                   WHERE group_id = g.id AND NOT deleted) AS "unit_count!"
           FROM unit_groups g
           WHERE g.facility_id = $1 AND NOT g.deleted
           ORDER BY g.sort_order, g.id"#,
        access.facility_id,
    )
    .fetch_all(executor)
    .await?)
}

/// Gives the same error for a group that does not exist and one that is not the user's.
pub async fn authorize_group(
    pool: &PgPool,
    user: &CurrentUser,
    group_id: Uuid,
) -> ApiResult<GroupAccess> {
    let build_error = || ApiError::new(ErrorCode::NotFound, format!("group {group_id} not found"));
    let group = sqlx::query!(
        "SELECT facility_id, version
         FROM unit_groups
         WHERE id = $1 AND NOT deleted",
        group_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(build_error)?;
    let facility = access::find_facility_access(pool, user, group.facility_id)
        .await?
        .ok_or_else(build_error)?;
    Ok(GroupAccess {
        group_id,
        group_version: group.version,
        facility,
    })
}

pub async fn load_unit_page(
    executor: impl PgExecutor<'_>,
    access: &GroupAccess,
    query: &UnitPageQuery,
) -> ApiResult<UnitPage> {
    let page = query.page.unwrap_or(1);
    let size = query.size.unwrap_or(DEFAULT_PAGE_SIZE);
    if page == 0 || !(1..=MAX_PAGE_SIZE).contains(&size) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "page is {page} and size is {size}; \
                 expected a page from 1 and a size of 1 to {MAX_PAGE_SIZE}"
            ),
        ));
    }
    // The version is read again so that it comes from the same snapshot as the units.
    let rows = sqlx::query!(
        r#"SELECT u.id, u.number, u.size, u.status AS "status: UnitStatus", u.delinquent,
                  u.days_past_due, u.overlocked, u.walk_order, u.fms_updated_at,
                  g.version AS group_version
           FROM units u
           JOIN unit_groups g ON g.id = u.group_id
           WHERE u.group_id = $1 AND NOT u.deleted
           ORDER BY u.walk_order, u.id
           LIMIT $2
           OFFSET $3"#,
        access.group_id,
        i64::from(size) + 1,
        i64::from(page - 1) * i64::from(size),
    )
    .fetch_all(executor)
    .await?;
    let can_delinquency = access.facility.permissions.can_delinquency;
    Ok(UnitPage {
        group_version: rows
            .first()
            .map_or(access.group_version, |row| row.group_version),
        has_more: rows.len() > size as usize,
        units: rows
            .into_iter()
            .take(size as usize)
            .map(|row| Unit {
                id: row.id,
                facility_id: access.facility.facility_id,
                group_id: access.group_id,
                number: row.number,
                size: row.size,
                status: row.status,
                delinquent: can_delinquency.then_some(row.delinquent),
                days_past_due: can_delinquency.then_some(row.days_past_due),
                overlocked: row.overlocked,
                walk_order: row.walk_order,
                fms_updated_at: row.fms_updated_at,
            })
            .collect(),
    })
}

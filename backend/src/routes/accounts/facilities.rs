//! Facilities, their groups and their unit pages.

use axum::extract::State;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::middleware::extract::{Json, Path, Query};
use crate::models::{ErrorBody, Facility, UnitGroup, UnitPage, UnitPageQuery};
use crate::services::access::{self, CurrentUser};
use crate::services::{facilities, units};
use crate::state::AppState;

/// List the user's facilities
///
/// A facility appears after its first successful FMS poll.
#[utoipa::path(
    get, path = "/facilities", operation_id = "listFacilities", tag = "facilities",
    responses((status = 200, description = "The facilities, by name", body = Vec<Facility>))
)]
pub async fn list_facilities(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Facility>>> {
    Ok(Json(
        facilities::list_facilities(&state.pool, &user, None).await?,
    ))
}

/// List the groups of a facility
#[utoipa::path(
    get, path = "/facilities/{facilityId}/groups", operation_id = "listGroups", tag = "facilities",
    params(("facilityId" = Uuid, Path)),
    responses(
        (status = 200, description = "The groups, by `sortOrder`", body = Vec<UnitGroup>),
        (status = 404, description = "The facility is not the user's", body = ErrorBody),
    )
)]
pub async fn list_groups(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(facility_id): Path<Uuid>,
) -> ApiResult<Json<Vec<UnitGroup>>> {
    let access = access::authorize_facility(&state.pool, &user, facility_id).await?;
    Ok(Json(units::list_groups(&state.pool, &access).await?))
}

/// Get one page of a group's units
#[utoipa::path(
    get, path = "/groups/{groupId}/units", operation_id = "listUnits", tag = "facilities",
    params(("groupId" = Uuid, Path), UnitPageQuery),
    responses(
        (status = 200, description = "Units that are not deleted, by `walkOrder`", body = UnitPage),
        (status = 400, description = "`page` or `size` is out of range", body = ErrorBody),
        (status = 404, description = "The group is deleted or not the user's", body = ErrorBody),
    )
)]
pub async fn list_units(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(group_id): Path<Uuid>,
    Query(query): Query<UnitPageQuery>,
) -> ApiResult<Json<UnitPage>> {
    let access = units::authorize_group(&state.pool, &user, group_id).await?;
    Ok(Json(
        units::load_unit_page(&state.pool, &access, &query).await?,
    ))
}

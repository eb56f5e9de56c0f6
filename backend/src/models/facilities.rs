//! Facilities, their groups and their units.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Permissions;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "fms_type", rename_all = "camelCase")]
pub enum FmsType {
    FmsA,
    FmsB,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Facility {
    pub id: Uuid,
    pub org_id: String,
    pub name: String,
    pub fms_type: FmsType,
    pub supports_overlock: bool,
    pub supports_delinquency: bool,
    /// Canonical IANA zone name.
    pub timezone: String,
    pub permissions: Permissions,
    /// Walks in progress, by any user.
    pub open_walk_count: i64,
    pub last_walk: Option<LastWalk>,
    /// When the unit data was last read from the FMS.
    pub fms_synced_at: DateTime<Utc>,
}

/// The most recently completed walk of a facility, by any user.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LastWalk {
    pub id: Uuid,
    pub completed_at: DateTime<Utc>,
    pub unit_count: i32,
    pub checked_count: i32,
    pub issue_count: i32,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitGroup {
    pub id: Uuid,
    pub facility_id: Uuid,
    pub name: String,
    pub sort_order: i32,
    /// Excludes deleted units.
    pub unit_count: i64,
    /// Changes whenever the group or one of its units does.
    pub version: i64,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "unit_status", rename_all = "camelCase")]
pub enum UnitStatus {
    Vacant,
    Occupied,
    Reserved,
    Unrentable,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Unit {
    pub id: Uuid,
    pub facility_id: Uuid,
    pub group_id: Uuid,
    pub number: String,
    pub size: String,
    pub status: UnitStatus,
    /// Absent without the delinquency permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub delinquent: Option<bool>,
    /// Absent without the delinquency permission.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub days_past_due: Option<i32>,
    pub overlocked: bool,
    /// Rank within the group.
    pub walk_order: i32,
    pub fms_updated_at: DateTime<Utc>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UnitPageQuery {
    #[param(minimum = 1, default = 1)]
    pub page: Option<u32>,
    #[param(minimum = 1, maximum = 500, default = 50)]
    pub size: Option<u32>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnitPage {
    pub units: Vec<Unit>,
    pub group_version: i64,
    pub has_more: bool,
}

/// A text frame of `GET /live`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FacilityVersionEvent {
    pub facility_id: Uuid,
    pub version: i64,
}

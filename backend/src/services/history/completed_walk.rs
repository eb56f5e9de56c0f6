//! One completed walk, read from the copy of its units that completion made.

use std::collections::BTreeMap;

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::records::{group_by_owner, load_completed_walks, load_notes, load_photos};
use crate::error::{ApiError, ApiResult};
use crate::models::{
    CheckResult, CompletedWalk, ErrorCode, IssueReason, ItemResult, Permissions, UnitStatus, Walk,
    WalkCounts, WalkUnit, filter_issue_reasons,
};
use crate::services::access::{CurrentUser, FacilityAccess, find_facility_access};

/// Answers alike for a walk that does not exist and one outside the user's facilities.
pub async fn authorize_walk(
    connection: &mut PgConnection,
    user: &CurrentUser,
    walk_id: Uuid,
) -> ApiResult<FacilityAccess> {
    let build_error = || {
        ApiError::new(
            ErrorCode::WalkNotFound,
            format!("walk {walk_id} does not exist in this user's facilities"),
        )
    };
    let facility_id = sqlx::query_scalar!("SELECT facility_id FROM walks WHERE id = $1", walk_id)
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(build_error)?;
    find_facility_access(connection, user, facility_id)
        .await?
        .ok_or_else(build_error)
}

pub async fn require_completed_walk(
    connection: &mut PgConnection,
    walk_id: Uuid,
) -> ApiResult<(Walk, WalkCounts)> {
    let mut walks = load_completed_walks(connection, &[walk_id]).await?;
    walks.pop().ok_or_else(|| {
        ApiError::new(
            ErrorCode::WalkNotCompleted,
            format!("walk {walk_id} is still in progress"),
        )
    })
}

pub async fn load_completed_walk(
    connection: &mut PgConnection,
    access: &FacilityAccess,
    walk_id: Uuid,
) -> ApiResult<CompletedWalk> {
    let (walk, counts) = require_completed_walk(connection, walk_id).await?;
    let notes = load_notes(connection, Some(walk_id), &[]).await?;
    let photos = load_photos(connection, walk_id).await?;
    let mut notes_by_unit = group_by_owner(notes, |note| note.owner);
    let mut photos_by_unit = group_by_owner(photos, |photo| photo.owner);
    let mut units = load_units(connection, access.permissions, walk_id).await?;
    for unit in &mut units {
        unit.notes = notes_by_unit.remove(&unit.id).unwrap_or_default();
        unit.photos = photos_by_unit.remove(&unit.id).unwrap_or_default();
    }
    Ok(CompletedWalk {
        walk,
        counts,
        units,
    })
}

async fn load_units(
    connection: &mut PgConnection,
    permissions: Permissions,
    walk_id: Uuid,
) -> sqlx::Result<Vec<WalkUnit>> {
    // A new walk has no planner statistics yet. LIMIT keeps the join at one index lookup per
    // unit; a plain join, planned for one row, can compare every unit with every check.
    sqlx::query!(
        r#"SELECT u.unit_id, u.group_name, u.number, u.size, u.status AS "status: UnitStatus",
                  u.delinquent, u.days_past_due, u.overlocked,
                  c.result AS "result?: CheckResult",
                  c.issue_reasons AS "issue_reasons?: Vec<IssueReason>",
                  c.item_results AS "item_results?: Json<BTreeMap<String, ItemResult>>",
                  CASE WHEN c.result <> 'unchecked' THEN c.checked_at END AS checked_at
           FROM walk_units u
           LEFT JOIN LATERAL (SELECT result, issue_reasons, item_results, checked_at
                              FROM unit_checks
                              WHERE walk_id = u.walk_id AND unit_id = u.unit_id
                              LIMIT 1) c ON true
           WHERE u.walk_id = $1
           ORDER BY u.sort_index"#,
        walk_id,
    )
    .map(|row| WalkUnit {
        id: row.unit_id,
        group_name: row.group_name,
        number: row.number,
        size: row.size,
        status: row.status,
        delinquent: permissions.can_delinquency.then_some(row.delinquent),
        days_past_due: permissions.can_delinquency.then_some(row.days_past_due),
        overlocked: row.overlocked,
        result: row.result.unwrap_or(CheckResult::Unchecked),
        issue_reasons: filter_issue_reasons(row.issue_reasons.unwrap_or_default(), permissions),
        item_results: row.item_results.unwrap_or_default().0,
        checked_at: row.checked_at,
        notes: Vec::new(),
        photos: Vec::new(),
    })
    .fetch_all(connection)
    .await
}

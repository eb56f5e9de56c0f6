//! Reads facilities as one user sees them: assigned, and polled successfully at least once.

use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::models::{Facility, FacilityVersionEvent, FmsType, LastWalk};
use crate::services::access::CurrentUser;

/// Lists the user's facilities by name, or only `facility_id` where it is given.
pub async fn list_facilities(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
    facility_id: Option<Uuid>,
) -> ApiResult<Vec<Facility>> {
    let rows = sqlx::query!(
        r#"SELECT f.id, f.name, f.fms_type AS "fms_type: FmsType", f.timezone,
                  f.supports_overlock, f.supports_delinquency, f.fms_synced_at AS "fms_synced_at!",
                  (SELECT count(*)
                   FROM walks
                   WHERE facility_id = f.id AND state = 'inProgress') AS "open_walk_count!",
                  (SELECT jsonb_build_object(
                              'id', id, 'completedAt', completed_at, 'unitCount', unit_count,
                              'checkedCount', checked_count, 'issueCount', issue_count)
                   FROM walks
                   WHERE facility_id = f.id AND state = 'completed'
                   ORDER BY completed_at DESC, id DESC
                   LIMIT 1) AS "last_walk: sqlx::types::Json<LastWalk>"
           FROM facilities f
           WHERE f.org_id = $1 AND f.code = ANY($2) AND f.fms_synced_at IS NOT NULL
             AND ($3::uuid IS NULL OR f.id = $3)
           ORDER BY f.name, f.id"#,
        user.org_id,
        &user.facility_codes,
        facility_id,
    )
    .fetch_all(executor)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| Facility {
            id: row.id,
            org_id: user.org_id.clone(),
            name: row.name,
            fms_type: row.fms_type,
            supports_overlock: row.supports_overlock,
            supports_delinquency: row.supports_delinquency,
            timezone: row.timezone,
            permissions: user
                .access_profile
                .restrict_to_facility(row.supports_overlock, row.supports_delinquency),
            open_walk_count: row.open_walk_count,
            last_walk: row.last_walk.map(|json| json.0),
            fms_synced_at: row.fms_synced_at,
        })
        .collect())
}

/// Lists the current version of each of the user's facilities.
pub async fn list_versions(
    executor: impl PgExecutor<'_>,
    user: &CurrentUser,
) -> sqlx::Result<Vec<FacilityVersionEvent>> {
    sqlx::query_as!(
        FacilityVersionEvent,
        "SELECT v.facility_id, v.version
         FROM facilities f
         JOIN facility_versions v ON v.facility_id = f.id
         WHERE f.org_id = $1 AND f.code = ANY($2) AND f.fms_synced_at IS NOT NULL
         ORDER BY f.name, f.id",
        user.org_id,
        &user.facility_codes,
    )
    .fetch_all(executor)
    .await
}

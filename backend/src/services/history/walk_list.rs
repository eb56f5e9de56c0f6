//! The paged, filtered list of a facility's completed walks.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::records::load_completed_walks;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, WalkHistoryEntry, WalkHistoryPage, WalkHistoryQuery, WalkUser};
use crate::services::access::FacilityAccess;
use crate::services::dates::validate_year;
use crate::services::report_mail::load_latest_sends;

const PAGE_SIZE: usize = 20;

pub async fn list_walks(
    connection: &mut PgConnection,
    access: &FacilityAccess,
    query: &WalkHistoryQuery,
) -> ApiResult<WalkHistoryPage> {
    if let Some(from) = query.from {
        validate_year("from", from)?;
    }
    if let Some(to) = query.to {
        validate_year("to", to)?;
    }
    let cursor_time = match query.cursor {
        Some(cursor) => Some(load_cursor_time(connection, access.facility_id, cursor).await?),
        None => None,
    };
    let mut walk_ids = sqlx::query_scalar!(
        "SELECT id
         FROM walks
         WHERE facility_id = $1
           AND state = 'completed'
           AND (completed_at, id) < (coalesce($2::timestamptz, 'infinity'), $3)
           AND completed_at >= coalesce($4::date::timestamp AT TIME ZONE $6, '-infinity')
           AND completed_at < coalesce(($5::date + 1)::timestamp AT TIME ZONE $6, 'infinity')
           AND ($7::uuid IS NULL OR user_id = $7)
           AND ($8::walk_type IS NULL OR walk_type = $8)
           AND ($9::boolean IS NULL OR (issue_count > 0) = $9)
         ORDER BY completed_at DESC, id DESC
         LIMIT $10",
        access.facility_id,
        cursor_time,
        query.cursor,
        query.from,
        query.to,
        access.timezone.name(),
        query.user_id,
        query.walk_type as _,
        query.has_issues,
        PAGE_SIZE as i64 + 1,
    )
    // A reused statement gets a generic plan, which cannot use the index of an optional filter.
    .persistent(false)
    .fetch_all(&mut *connection)
    .await?;
    let next_cursor = (walk_ids.len() > PAGE_SIZE).then(|| walk_ids[PAGE_SIZE - 1]);
    walk_ids.truncate(PAGE_SIZE);

    let walks = load_completed_walks(connection, &walk_ids).await?;
    let mut latest_sends = if access.permissions.can_reports {
        load_latest_sends(connection, &walk_ids).await?
    } else {
        HashMap::new()
    };
    let entries = walks.into_iter().map(|(walk, counts)| WalkHistoryEntry {
        latest_send: latest_sends.remove(&walk.id),
        walk,
        counts,
    });
    Ok(WalkHistoryPage {
        entries: entries.collect(),
        users: list_walk_users(connection, access.facility_id).await?,
        next_cursor,
    })
}

async fn load_cursor_time(
    connection: &mut PgConnection,
    facility_id: Uuid,
    cursor: Uuid,
) -> ApiResult<DateTime<Utc>> {
    let completed_at = sqlx::query_scalar!(
        "SELECT completed_at
         FROM walks
         WHERE id = $1 AND facility_id = $2",
        cursor,
        facility_id,
    )
    .fetch_optional(connection)
    .await?;
    completed_at.flatten().ok_or_else(|| {
        ApiError::new(
            ErrorCode::InvalidRequest,
            format!("cursor {cursor} was not issued for facility {facility_id}"),
        )
    })
}

/// The recursion visits one entry of `walks_by_user` per user; DISTINCT would read every walk.
async fn list_walk_users(
    connection: &mut PgConnection,
    facility_id: Uuid,
) -> sqlx::Result<Vec<WalkUser>> {
    sqlx::query_as!(
        WalkUser,
        "WITH RECURSIVE walk_users (id) AS (
             SELECT $2::uuid
             UNION ALL
             SELECT (SELECT user_id
                     FROM walks
                     WHERE facility_id = $1 AND state = 'completed' AND user_id > walk_users.id
                     ORDER BY user_id
                     LIMIT 1)
             FROM walk_users
             WHERE walk_users.id IS NOT NULL
         )
         SELECT users.id, users.name
         FROM walk_users
         JOIN users USING (id)
         ORDER BY users.name, users.id",
        facility_id,
        Uuid::nil(),
    )
    .fetch_all(connection)
    .await
}

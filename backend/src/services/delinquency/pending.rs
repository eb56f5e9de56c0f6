//! Stores an action before it is sent to the FMS.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{NewAction, UnitAccess};
use crate::error::{ApiError, ApiResult};
use crate::models::{DelinquencyActionType, ErrorCode, NoteAdd, Owner};
use crate::services::access::FacilityAccess;
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::replay::insert_note;

const FIRST_LOOKUP_DELAY: TimeDelta = TimeDelta::seconds(3);

/// Commits `action` as pending. Returns false where it is already stored.
pub async fn insert_action(
    pool: &PgPool,
    unit: &UnitAccess,
    action: &NewAction,
    created_at: DateTime<Utc>,
) -> ApiResult<bool> {
    let access = unit.access;
    let mut transaction = FacilityTransaction::begin(pool, access.facility_id).await?;
    let walk_id = find_open_walk(transaction.connection(), &access, action.walk_id).await?;
    let insertion = sqlx::query!(
        "INSERT INTO delinquency_actions (id, facility_id, unit_id, walk_id, author_id, action_type,
                                          outcome, created_at, next_lookup_at, version, is_in_flight)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, true)
         ON CONFLICT DO NOTHING",
        action.id,
        access.facility_id,
        unit.unit_id,
        walk_id,
        access.user_id,
        action.action_type as DelinquencyActionType,
        action.outcome,
        created_at,
        created_at + FIRST_LOOKUP_DELAY,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    if insertion.rows_affected() == 0 {
        require_repeated_request(transaction.connection(), unit, action).await?;
        return Ok(false);
    }
    if let Some(text) = &action.note {
        let note = NoteAdd {
            note_id: Uuid::new_v4(),
            owner: Owner::Delinquency {
                action_id: action.id,
            },
            text: text.clone(),
        };
        insert_note(&mut transaction, access.user_id, &note, created_at).await?;
    }
    transaction.commit().await?;
    Ok(true)
}

/// Records that the request to the FMS ended without an outcome.
pub async fn end_submission(pool: &PgPool, action_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE delinquency_actions
         SET is_in_flight = false
         WHERE id = $1",
        action_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// An insert conflicts either on its id or with the unit's pending overlock action.
async fn require_repeated_request(
    connection: &mut PgConnection,
    unit: &UnitAccess,
    action: &NewAction,
) -> ApiResult<()> {
    let is_same_action = sqlx::query_scalar!(
        r#"SELECT (unit_id, author_id, action_type, outcome) = ($2, $3, $4, $5) AS "is_same!"
           FROM delinquency_actions
           WHERE id = $1"#,
        action.id,
        unit.unit_id,
        unit.access.user_id,
        action.action_type as DelinquencyActionType,
        action.outcome,
    )
    .fetch_optional(connection)
    .await?;
    match is_same_action {
        Some(true) => Ok(()),
        Some(false) => Err(ApiError::new(
            ErrorCode::IdConflict,
            format!("id {} belongs to a different action", action.id),
        )),
        None => Err(ApiError::new(
            ErrorCode::ActionPending,
            format!(
                "unit {} already has a pending overlock action",
                unit.unit_id
            ),
        )),
    }
}

/// Returns `None` for a walk that is completed or not yet replayed, which never blocks an action.
async fn find_open_walk(
    connection: &mut PgConnection,
    access: &FacilityAccess,
    walk_id: Option<Uuid>,
) -> ApiResult<Option<Uuid>> {
    let walk = sqlx::query!(
        r#"SELECT id, facility_id = $2 AND user_id = $3 AS "is_own!", state = 'inProgress' AS "is_open!"
           FROM walks
           WHERE id = $1"#,
        walk_id,
        access.facility_id,
        access.user_id,
    )
    .fetch_optional(connection)
    .await?;
    match walk {
        None => Ok(None),
        Some(walk) if walk.is_own => Ok(walk.is_open.then_some(walk.id)),
        Some(walk) => Err(ApiError::new(
            ErrorCode::WalkNotFound,
            format!(
                "walk {} is not this user's walk at the unit's facility",
                walk.id
            ),
        )),
    }
}

//! Creates and updates facilities.

use anyhow::{Context, anyhow};
use chrono_tz::Tz;
use sqlx::PgPool;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::fms::{FmsClient, FmsFacility, sanitize_label};
use crate::models::FmsType;
use crate::services::facility_transaction::FacilityTransaction;
use crate::state::AppState;

const TIMEZONE_AREAS: [&str; 9] = [
    "Africa",
    "America",
    "Antarctica",
    "Asia",
    "Atlantic",
    "Australia",
    "Europe",
    "Indian",
    "Pacific",
];

pub async fn import_facility(
    state: &AppState,
    fms: &FmsClient,
    facility: &FmsFacility,
) -> ApiResult<()> {
    validate_timezone(&facility.timezone)?;
    let stored = sqlx::query!(
        r#"SELECT id, fms_connection_id,
                  (fms_connection_id, fms_type, name, timezone, supports_overlock,
                   supports_delinquency) = ($3, $4, $5, $6, $7, $8) AS "is_unchanged!"
           FROM facilities
           WHERE org_id = $1 AND code = $2"#,
        fms.org_id,
        facility.code,
        fms.connection_id,
        fms.fms_type as FmsType,
        sanitize_label(&facility.name),
        facility.timezone,
        facility.supports_overlock,
        facility.supports_delinquency,
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(stored) = stored else {
        return Ok(insert_facility(state, fms, facility).await?);
    };
    let owner_id = stored.fms_connection_id;
    if owner_id != fms.connection_id
        && FmsClient::from_config(state, &fms.org_id, &owner_id).is_some()
    {
        return Err(
            anyhow!("FMS connection {owner_id:?} already has a facility with this code").into(),
        );
    }
    if !stored.is_unchanged {
        update_facility(&state.pool, stored.id, fms, facility).await?;
    }
    Ok(())
}

/// chrono-tz accepts an alias such as US/Eastern, which the app's JavaScript engine may refuse.
fn validate_timezone(name: &str) -> anyhow::Result<Tz> {
    let has_area = name
        .split_once('/')
        .is_some_and(|(area, _)| TIMEZONE_AREAS.contains(&area));
    name.parse()
        .ok()
        .filter(|_| has_area || name == "UTC")
        .with_context(|| {
            format!("timezone {name:?} is not a canonical IANA name such as America/Chicago")
        })
}

async fn insert_facility(
    state: &AppState,
    fms: &FmsClient,
    facility: &FmsFacility,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH facility AS (
             INSERT INTO facilities (name, timezone, supports_overlock, supports_delinquency,
                                     code, org_id, fms_connection_id, fms_type)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
             ON CONFLICT (org_id, code) DO NOTHING
             RETURNING id
         ), facility_version AS (
             INSERT INTO facility_versions (facility_id)
             SELECT id FROM facility
         )
         INSERT INTO fms_polls (facility_id, next_poll_at)
         SELECT id, $9 FROM facility",
        sanitize_label(&facility.name),
        facility.timezone,
        facility.supports_overlock,
        facility.supports_delinquency,
        facility.code,
        fms.org_id,
        fms.connection_id,
        fms.fms_type as FmsType,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Also resets the poll's cursors and the units' timestamps, which mean nothing to another
/// connection: its records would be ignored as older.
async fn update_facility(
    pool: &PgPool,
    facility_id: Uuid,
    fms: &FmsClient,
    facility: &FmsFacility,
) -> sqlx::Result<()> {
    let mut transaction = FacilityTransaction::begin(pool, facility_id).await?;
    sqlx::query!(
        "WITH poll AS (
             UPDATE fms_polls
             SET units_cursor = NULL, tasks_cursor = NULL
             WHERE facility_id = $1
         ), reset_units AS (
             UPDATE units
             SET fms_updated_at = 'epoch'
             WHERE facility_id = $1
               AND (SELECT (fms_connection_id, fms_type) <> ($2, $3) FROM facilities WHERE id = $1)
         )
         UPDATE facilities
         SET fms_connection_id = $2, fms_type = $3, name = $4, timezone = $5,
             supports_overlock = $6, supports_delinquency = $7
         WHERE id = $1",
        facility_id,
        fms.connection_id,
        fms.fms_type as FmsType,
        sanitize_label(&facility.name),
        facility.timezone,
        facility.supports_overlock,
        facility.supports_delinquency,
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await
}

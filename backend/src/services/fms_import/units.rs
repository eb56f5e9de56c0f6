//! Creates, updates and deletes units.

use sqlx::PgPool;
use uuid::Uuid;

use super::groups;
use crate::fms::{FmsUnit, UnitListing, sanitize_label};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::unnest::collect_column;

/// An empty listing changes nothing, even one that claims to be complete.
pub async fn import_units(
    pool: &PgPool,
    facility_id: Uuid,
    listing: &UnitListing,
) -> sqlx::Result<()> {
    if listing.units.is_empty() {
        return Ok(());
    }
    let mut transaction = FacilityTransaction::begin(pool, facility_id).await?;
    let has_updates = store_units(&mut transaction, &listing.units).await?;
    let has_deletions =
        listing.is_complete && delete_absent_units(&mut transaction, listing).await?;
    if has_updates || has_deletions {
        transaction.commit().await?;
    }
    Ok(())
}

/// Stores `units` with their groups, and returns whether a row changed.
pub async fn store_units(
    transaction: &mut FacilityTransaction,
    units: &[FmsUnit],
) -> sqlx::Result<bool> {
    let mut changed_group_ids = groups::upsert_groups(transaction, units).await?;
    changed_group_ids.extend(upsert_units(transaction, units).await?);
    groups::refresh_groups(transaction, &changed_group_ids).await?;
    Ok(!changed_group_ids.is_empty())
}

/// Returns the previous and current groups of the changed units.
///
/// A record that is older than its row is ignored, so a poll that began before an overlock does
/// not undo it.
async fn upsert_units(
    transaction: &mut FacilityTransaction,
    units: &[FmsUnit],
) -> sqlx::Result<Vec<Uuid>> {
    // Unchanged records are removed before the upsert, which would lock and log each of their rows.
    // LIMIT keeps the join at one index lookup per record while a new facility has no statistics.
    sqlx::query_scalar!(
        r#"WITH record AS (
               SELECT DISTINCT ON (r.fms_id) r.*, g.id AS group_id
               FROM UNNEST($2::text[], $3::text[], $4::text[], $5::text[], $6::unit_status[],
                           $7::int[], $8::bool[], $9::bool[], $10::int[], $11::timestamptz[])
                   AS r (fms_id, group_fms_id, number, size, status,
                         days_past_due, overlocked, deleted, walk_order, updated_at)
               JOIN unit_groups g ON g.facility_id = $1 AND g.fms_id = r.group_fms_id
               ORDER BY r.fms_id, r.updated_at DESC
           ), changed AS (
               SELECT r.*, coalesce(u.group_id, r.group_id) AS previous_group_id
               FROM record r
               LEFT JOIN LATERAL (SELECT * FROM units
                                  WHERE facility_id = $1 AND fms_id = r.fms_id
                                  LIMIT 1) u ON true
               WHERE r.updated_at >= coalesce(u.fms_updated_at, '-infinity')
                 AND (u.group_id, u.number, u.size, u.status, u.days_past_due, u.overlocked,
                      u.deleted, u.fms_walk_order, u.fms_updated_at)
                     IS DISTINCT FROM
                     (r.group_id, r.number, r.size, r.status, r.days_past_due, r.overlocked,
                      r.deleted, r.walk_order, r.updated_at)
           ), upsert AS (
               INSERT INTO units (facility_id, fms_id, group_id, number, size, status,
                                  delinquent, days_past_due, overlocked, deleted,
                                  fms_walk_order, walk_order, fms_updated_at)
               SELECT $1, fms_id, group_id, number, size, status,
                      days_past_due > 0, days_past_due, overlocked, deleted,
                      walk_order, 0, updated_at
               FROM changed
               ON CONFLICT (facility_id, fms_id) DO UPDATE
               SET group_id = excluded.group_id, number = excluded.number, size = excluded.size,
                   status = excluded.status, delinquent = excluded.delinquent,
                   days_past_due = excluded.days_past_due, overlocked = excluded.overlocked,
                   deleted = excluded.deleted, fms_walk_order = excluded.fms_walk_order,
                   fms_updated_at = excluded.fms_updated_at
           )
           SELECT group_id AS "group_id!" FROM changed
           UNION
           SELECT previous_group_id FROM changed"#,
        transaction.facility_id,
        collect_column(units, |unit| unit.id.as_str()) as _,
        collect_column(units, |unit| unit.group.id.as_str()) as _,
        collect_column(units, |unit| sanitize_label(&unit.number)) as _,
        collect_column(units, |unit| sanitize_label(&unit.size)) as _,
        collect_column(units, |unit| unit.status) as _,
        collect_column(units, |unit| unit.days_past_due) as _,
        collect_column(units, |unit| unit.overlocked) as _,
        collect_column(units, |unit| unit.deleted) as _,
        collect_column(units, |unit| unit.walk_order) as _,
        collect_column(units, |unit| unit.updated_at) as _,
    )
    .fetch_all(transaction.connection())
    .await
}

/// Returns whether a unit was deleted. A unit that is newer than `listing` is kept.
async fn delete_absent_units(
    transaction: &mut FacilityTransaction,
    listing: &UnitListing,
) -> sqlx::Result<bool> {
    let group_ids = sqlx::query_scalar!(
        "UPDATE units
         SET deleted = true
         WHERE facility_id = $1 AND NOT deleted AND fms_updated_at <= $2
           AND fms_id NOT IN (SELECT UNNEST($3::text[]))
         RETURNING group_id",
        transaction.facility_id,
        listing.as_of,
        collect_column(&listing.units, |unit| unit.id.as_str()) as _,
    )
    .fetch_all(transaction.connection())
    .await?;
    groups::refresh_groups(transaction, &group_ids).await?;
    Ok(!group_ids.is_empty())
}

//! Maintains unit groups and the walking order within them.

use std::cmp::Ordering;

use uuid::Uuid;

use crate::fms::{FmsUnit, sanitize_label};
use crate::services::facility_transaction::FacilityTransaction;
use crate::services::unnest::collect_column;

struct UnitSortKey {
    id: Uuid,
    group_id: Uuid,
    fms_walk_order: Option<i32>,
    number: String,
}

/// Stores the groups of `units`, and returns those that are new or changed. A record that is older
/// than its unit's row is ignored, so it does not undo the renaming of its group.
pub async fn upsert_groups(
    transaction: &mut FacilityTransaction,
    units: &[FmsUnit],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "INSERT INTO unit_groups AS g (facility_id, version, fms_id, name, sort_order)
         SELECT DISTINCT ON (fms_id) $1::uuid, $2::bigint, fms_id, name, sort_order
         FROM UNNEST($3::text[], $4::text[], $5::int[], $6::timestamptz[], $7::text[])
             AS r (fms_id, name, sort_order, updated_at, unit_fms_id)
         WHERE updated_at >= ALL (SELECT u.fms_updated_at FROM units u
                                  WHERE u.facility_id = $1 AND u.fms_id = r.unit_fms_id)
         ORDER BY fms_id, updated_at DESC
         ON CONFLICT (facility_id, fms_id) DO UPDATE
         SET name = excluded.name, sort_order = excluded.sort_order
         WHERE (g.name, g.sort_order) <> (excluded.name, excluded.sort_order)
         RETURNING id",
        transaction.facility_id,
        transaction.version,
        collect_column(units, |unit| unit.group.id.as_str()) as _,
        collect_column(units, |unit| sanitize_label(&unit.group.name)) as _,
        collect_column(units, |unit| unit.group.sort_order) as _,
        collect_column(units, |unit| unit.updated_at) as _,
        collect_column(units, |unit| unit.id.as_str()) as _,
    )
    .fetch_all(transaction.connection())
    .await
}

/// Ranks the units of `group_ids` again, stamps the groups, and deletes those without units.
pub async fn refresh_groups(
    transaction: &mut FacilityTransaction,
    group_ids: &[Uuid],
) -> sqlx::Result<()> {
    if group_ids.is_empty() {
        return Ok(());
    }
    rank_units(transaction, group_ids).await?;
    sqlx::query!(
        "UPDATE unit_groups g
         SET version = $2,
             deleted = NOT EXISTS (SELECT FROM units u WHERE u.group_id = g.id AND NOT u.deleted)
         WHERE id = ANY($1)",
        group_ids,
        transaction.version,
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

async fn rank_units(transaction: &mut FacilityTransaction, group_ids: &[Uuid]) -> sqlx::Result<()> {
    let mut units = sqlx::query_as!(
        UnitSortKey,
        "SELECT id, group_id, fms_walk_order, number
         FROM units
         WHERE group_id = ANY($1) AND NOT deleted",
        group_ids,
    )
    .fetch_all(transaction.connection())
    .await?;
    units.sort_by(compare_walk_order);
    sqlx::query!(
        "UPDATE units
         SET walk_order = ranked.walk_order
         FROM (SELECT id, row_number() OVER (PARTITION BY group_id ORDER BY ordinality) AS walk_order
               FROM UNNEST($1::uuid[], $2::uuid[]) WITH ORDINALITY AS r (id, group_id)) AS ranked
         WHERE units.id = ranked.id AND units.walk_order <> ranked.walk_order",
        &collect_column(&units, |unit| unit.id),
        &collect_column(&units, |unit| unit.group_id),
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Units with an FMS walk order come first; the rest follow in natural order (2 before 10).
fn compare_walk_order(left: &UnitSortKey, right: &UnitSortKey) -> Ordering {
    let get_fms_order = |unit: &UnitSortKey| unit.fms_walk_order.unwrap_or(i32::MAX);
    get_fms_order(left)
        .cmp(&get_fms_order(right))
        .then_with(|| natord::compare_ignore_case(&left.number, &right.number))
        .then_with(|| left.id.cmp(&right.id))
}

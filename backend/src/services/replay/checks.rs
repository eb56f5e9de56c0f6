//! `unit.check`, for a list of consecutive items.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use sqlx::types::Json;
use uuid::Uuid;

use super::batch::Batch;
use super::checklists::normalize_check;
use super::references::UserWalks;
use super::results::{ItemOutcome, Outcomes};
use super::units::FacilityUnits;
use crate::error::ApiResult;
use crate::models::{AuditAction, AuditDetails, UnitCheckUpdate};
use crate::services::audit::NewAuditEvent;
use crate::services::unnest::collect_column;

pub struct CheckItem {
    pub id: Uuid,
    pub device_at: DateTime<Utc>,
    pub update: UnitCheckUpdate,
}

/// Adds the outcome of each item to `outcomes`. A repeated unit is written once and audited
/// every time.
pub async fn save_checks(
    batch: &mut Batch,
    items: Vec<CheckItem>,
    outcomes: &mut Outcomes,
) -> ApiResult<()> {
    let mut walk_ids = collect_column(&items, |item| item.update.walk_id);
    walk_ids.dedup();
    let walks = UserWalks::load(batch, &walk_ids).await?;

    let mut accepted_items = Vec::with_capacity(items.len());
    for mut item in items {
        let item_id = item.id;
        let result = validate_check(&mut item.update, &walks, &batch.facility_units);
        if result.is_ok() {
            batch.audit_events.push(build_audit_event(&item));
            accepted_items.push(item);
        }
        outcomes.insert(item_id, ItemOutcome::from_result(result.map(|()| None))?);
    }
    Ok(upsert_checks(batch, &select_last_checks(&accepted_items)).await?)
}

fn validate_check(
    update: &mut UnitCheckUpdate,
    walks: &UserWalks,
    units: &FacilityUnits,
) -> ApiResult<()> {
    let walk = walks.require_open_walk(update.walk_id)?;
    units.require_unit(update.unit_id)?;
    normalize_check(update, &walk.checklist_items)
}

fn build_audit_event(item: &CheckItem) -> NewAuditEvent {
    let reasons = &item.update.issue_reasons;
    NewAuditEvent {
        walk_id: Some(item.update.walk_id),
        action: AuditAction::UnitChecked,
        target_id: item.update.unit_id,
        unit_id: Some(item.update.unit_id),
        details: AuditDetails {
            result: Some(item.update.result),
            issue_reasons: (!reasons.is_empty()).then(|| reasons.clone()),
            ..AuditDetails::default()
        },
        required_permission: None,
        device_at: item.device_at,
    }
}

/// Keeps the last item of each (walk, unit), because one statement cannot upsert a row twice.
fn select_last_checks(items: &[CheckItem]) -> Vec<&CheckItem> {
    let mut items_by_key = BTreeMap::new();
    for item in items {
        items_by_key.insert((item.update.walk_id, item.update.unit_id), item);
    }
    items_by_key.into_values().collect()
}

async fn upsert_checks(batch: &mut Batch, items: &[&CheckItem]) -> sqlx::Result<()> {
    // PostgreSQL has no arrays of arrays of unequal length, so each row's reasons travel as JSON.
    // An empty value, which is the usual one, travels as NULL and needs no parsing.
    let issue_reasons = collect_column(items, |item| {
        let reasons = &item.update.issue_reasons;
        (!reasons.is_empty()).then_some(Json(reasons))
    });
    let item_results = collect_column(items, |item| {
        let results = &item.update.item_results;
        (!results.is_empty()).then_some(Json(results))
    });
    sqlx::query!(
        "INSERT INTO unit_checks (facility_id, version, walk_id, unit_id, result, issue_reasons,
                                  item_results, checked_at)
         SELECT $1, $2, walk_id, unit_id, result,
                CASE WHEN issue_reasons IS NULL THEN '{}'
                     ELSE ARRAY(SELECT jsonb_array_elements_text(issue_reasons))::issue_reason[]
                END,
                coalesce(item_results, '{}'), checked_at
         FROM UNNEST($3::uuid[], $4::uuid[], $5::check_result[], $6::jsonb[], $7::jsonb[],
                     $8::timestamptz[])
             AS item (walk_id, unit_id, result, issue_reasons, item_results, checked_at)
         ON CONFLICT (walk_id, unit_id) DO UPDATE
         SET version = excluded.version, result = excluded.result,
             issue_reasons = excluded.issue_reasons, item_results = excluded.item_results,
             checked_at = excluded.checked_at",
        batch.access.facility_id,
        batch.transaction.version,
        collect_column(items, |item| item.update.walk_id) as _,
        collect_column(items, |item| item.update.unit_id) as _,
        collect_column(items, |item| item.update.result) as _,
        issue_reasons as _,
        item_results as _,
        collect_column(items, |item| item.device_at) as _,
    )
    .execute(batch.connection())
    .await?;
    Ok(())
}

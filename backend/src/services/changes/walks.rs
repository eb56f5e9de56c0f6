//! Walks and checks in the feed: all of the user's own, and a colleague's walk with its issues
//! once it is completed.

use std::collections::BTreeMap;

use sqlx::PgConnection;
use sqlx::types::Json;

use super::paging::{ROW_LIMIT, Rows};
use super::selection::Selection;
use crate::models::{
    CheckResult, ChecklistItem, IssueReason, ItemResult, UnitCheck, Walk, WalkState, WalkType,
    filter_issue_reasons,
};

pub async fn list_walks(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Rows<Walk>> {
    let rows = sqlx::query!(
        r#"SELECT w.id, w.version, w.facility_id, w.user_id, u.name AS user_name,
                  w.walk_type AS "walk_type: WalkType", w.template_id, w.template_name,
                  w.checklist_items AS "checklist_items: Json<Vec<ChecklistItem>>", w.group_ids,
                  w.state AS "state: WalkState", w.is_conflict_copy, w.started_at, w.completed_at,
                  w.device_completed_at
           FROM walks w
           JOIN users u ON u.id = w.user_id
           WHERE ((w.facility_id = $1 AND (w.version, w.id) > ($2, $3))
                  OR ($4 AND (w.version, w.id) > ($5, $6) AND w.id = ANY($7)))
               AND (w.user_id = $8 OR w.state = 'completed')
           ORDER BY w.version, w.id
           LIMIT $9"#,
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.walks,
        selection.access.user_id,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    let mut walks = Rows::new();
    for row in rows {
        let walk = Walk {
            id: row.id,
            facility_id: row.facility_id,
            user_id: row.user_id,
            user_name: row.user_name,
            walk_type: row.walk_type,
            template_id: row.template_id,
            template_name: row.template_name,
            checklist_items: row.checklist_items.0,
            group_ids: row.group_ids,
            state: row.state,
            is_conflict_copy: row.is_conflict_copy,
            started_at: row.started_at,
            completed_at: row.completed_at,
            device_completed_at: row.device_completed_at,
        };
        walks.push(row.version, row.id, walk);
    }
    Ok(walks)
}

pub async fn list_unit_checks(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Rows<UnitCheck>> {
    // The walk is a subquery because, with stale statistics, a join starts from the walks of every
    // facility.
    let rows = sqlx::query!(
        r#"SELECT c.id, c.version, c.walk_id, c.unit_id, c.result AS "result: CheckResult",
                  c.issue_reasons AS "issue_reasons: Vec<IssueReason>",
                  c.item_results AS "item_results: Json<BTreeMap<String, ItemResult>>", c.checked_at
           FROM unit_checks c
           WHERE ((c.facility_id = $1 AND (c.version, c.id) > ($2, $3))
                  OR ($4 AND (c.version, c.id) > ($5, $6) AND c.walk_id = ANY($7)))
               AND (SELECT user_id = $8 OR (state = 'completed' AND c.result = 'issue')
                    FROM walks
                    WHERE id = c.walk_id)
           ORDER BY c.version, c.id
           LIMIT $9"#,
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.walks,
        selection.access.user_id,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    let mut checks = Rows::new();
    for row in rows {
        let check = UnitCheck {
            id: row.id,
            walk_id: row.walk_id,
            unit_id: row.unit_id,
            result: row.result,
            issue_reasons: filter_issue_reasons(row.issue_reasons, selection.access.permissions),
            item_results: row.item_results.0,
            checked_at: row.checked_at,
        };
        checks.push(row.version, row.id, check);
    }
    Ok(checks)
}

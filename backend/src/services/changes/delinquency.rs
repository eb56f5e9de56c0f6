//! Delinquency actions in the feed. Overlocks follow the overlock permission; follow-ups and FMS
//! messages follow the delinquency permission.

use sqlx::PgConnection;

use super::paging::{ROW_LIMIT, Rows};
use super::selection::Selection;
use crate::models::{DelinquencyAction, DelinquencyActionType, FmsState};

pub async fn list_actions(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Rows<DelinquencyAction>> {
    let permissions = selection.access.permissions;
    let rows = sqlx::query!(
        r#"SELECT a.id, a.version, a.unit_id, a.walk_id,
                  a.action_type AS "action_type: DelinquencyActionType", a.outcome,
                  a.fms_state AS "fms_state: FmsState", a.fms_message, a.author_id,
                  u.name AS author_name, a.created_at
           FROM delinquency_actions a
           JOIN users u ON u.id = a.author_id
           WHERE ((a.facility_id = $1 AND (a.version, a.id) > ($2, $3))
                  OR ($4 AND (a.version, a.id) > ($5, $6) AND a.id = ANY($7)))
               AND CASE WHEN a.action_type IN ('overlock', 'removeOverlock') THEN $8::boolean
                        ELSE $9
                   END
           ORDER BY a.version, a.id
           LIMIT $10"#,
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.actions,
        permissions.can_overlock,
        permissions.can_delinquency,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    let mut actions = Rows::new();
    for row in rows {
        let action = DelinquencyAction {
            id: row.id,
            unit_id: row.unit_id,
            walk_id: row.walk_id,
            action_type: row.action_type,
            outcome: row.outcome,
            fms_state: row.fms_state,
            fms_message: row.fms_message.filter(|_| permissions.can_delinquency),
            author_id: row.author_id,
            author_name: row.author_name,
            created_at: row.created_at,
        };
        actions.push(row.version, row.id, action);
    }
    Ok(actions)
}

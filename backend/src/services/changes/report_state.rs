//! The report setting and report sends in the feed.

use sqlx::PgConnection;

use super::paging::{ROW_LIMIT, Rows};
use super::selection::Selection;
use crate::models::{ReportSend, ReportSendState, ReportSetting};

/// The setting is one row outside the paging, so each page of the pull repeats it.
pub async fn find_setting(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Option<ReportSetting>> {
    if !selection.access.permissions.can_reports {
        return Ok(None);
    }
    sqlx::query_as!(
        ReportSetting,
        "SELECT auto_email, recipients
         FROM report_settings
         WHERE facility_id = $1 AND (version > $2 OR $3)",
        selection.access.facility_id,
        selection.baseline_version,
        selection.includes_initial_rows,
    )
    .fetch_optional(connection)
    .await
}

pub async fn list_sends(
    connection: &mut PgConnection,
    selection: &Selection,
) -> sqlx::Result<Rows<ReportSend>> {
    let mut sends = Rows::new();
    if !selection.access.permissions.can_reports {
        return Ok(sends);
    }
    let rows = sqlx::query!(
        r#"SELECT id, version, walk_id, recipients, state AS "state: ReportSendState", attempts,
                  failed_recipients, failure_reason, created_at, sent_at
           FROM report_sends
           WHERE (facility_id = $1 AND (version, id) > ($2, $3))
               OR ($4 AND (version, id) > ($5, $6) AND walk_id = ANY($7))
           ORDER BY version, id
           LIMIT $8"#,
        selection.access.facility_id,
        selection.changed_after.version,
        selection.changed_after.id,
        selection.includes_initial_rows,
        selection.initial_after.version,
        selection.initial_after.id,
        &selection.initial_ids.walks,
        ROW_LIMIT,
    )
    .fetch_all(connection)
    .await?;
    for row in rows {
        let send = ReportSend {
            id: row.id,
            walk_id: row.walk_id,
            recipients: row.recipients,
            state: row.state,
            attempts: row.attempts,
            failed_recipients: row.failed_recipients,
            failure_reason: row.failure_reason,
            created_at: row.created_at,
            sent_at: row.sent_at,
        };
        sends.push(row.version, row.id, send);
    }
    Ok(sends)
}

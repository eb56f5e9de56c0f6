//! Decides which rows a pull includes: those that changed after the baseline and, on a first
//! pull, those of open and recent work.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::cursor::Cursor;
use super::paging::RowKey;
use crate::services::access::FacilityAccess;

const COMPLETED_TASK_PERIOD: TimeDelta = TimeDelta::days(30);
const DELINQUENCY_ACTION_PERIOD: TimeDelta = TimeDelta::days(90);

/// Each table's query has the form "after `changed_after`, or initial and after `initial_after`".
pub struct Selection {
    pub access: FacilityAccess,
    pub baseline_version: i64,
    /// The later of the baseline and the last row sent. One key serves for both because PostgreSQL
    /// starts an index scan at a row comparison even where a condition on `version` is tighter.
    pub changed_after: RowKey,
    /// When false, the planner removes the second condition and reads only the version index.
    pub includes_initial_rows: bool,
    /// The last row sent.
    pub initial_after: RowKey,
    pub initial_ids: InitialIds,
}

/// The records that are sent with their children whatever their versions.
#[derive(Default)]
pub struct InitialIds {
    pub walks: Vec<Uuid>,
    pub tasks: Vec<Uuid>,
    pub actions: Vec<Uuid>,
}

impl Selection {
    pub async fn load(
        connection: &mut PgConnection,
        access: FacilityAccess,
        cursor: &Cursor,
        now: DateTime<Utc>,
    ) -> sqlx::Result<Self> {
        let position = cursor.position.unwrap_or_default();
        let initial_ids = if cursor.includes_initial_rows {
            load_initial_ids(connection, access, cursor.baseline_version, now).await?
        } else {
            InitialIds::default()
        };
        Ok(Self {
            access,
            baseline_version: cursor.baseline_version,
            changed_after: position.max(RowKey {
                version: cursor.baseline_version,
                id: Uuid::max(),
            }),
            includes_initial_rows: cursor.includes_initial_rows,
            initial_after: position,
            initial_ids,
        })
    }
}

/// No walk may leave the set between two pages, or its remaining children would be skipped. So the
/// set holds the last completed walk as of the baseline, and every walk that changed since.
async fn load_initial_ids(
    connection: &mut PgConnection,
    access: FacilityAccess,
    baseline_version: i64,
    now: DateTime<Utc>,
) -> sqlx::Result<InitialIds> {
    sqlx::query_as!(
        InitialIds,
        r#"SELECT ARRAY(SELECT id
                        FROM walks
                        WHERE facility_id = $1
                            AND ((user_id = $2 AND state = 'inProgress') OR version > $3)
                        UNION ALL
                        (SELECT id
                         FROM walks
                         WHERE facility_id = $1 AND state = 'completed' AND version <= $3
                         ORDER BY completed_at DESC, id DESC
                         LIMIT 1)) AS "walks!",
                  ARRAY(SELECT id
                        FROM tasks
                        WHERE facility_id = $1
                            AND (completed_at IS NULL OR completed_at >= $4)) AS "tasks!",
                  ARRAY(SELECT id
                        FROM delinquency_actions
                        WHERE facility_id = $1 AND created_at >= $5) AS "actions!""#,
        access.facility_id,
        access.user_id,
        baseline_version,
        now - COMPLETED_TASK_PERIOD,
        now - DELINQUENCY_ACTION_PERIOD,
    )
    .fetch_one(connection)
    .await
}

//! The idempotency records: the first outcome of every item.

use std::collections::{HashMap, HashSet};

use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::parsing::ParsedItem;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorDetail, ReplayResult, ReplayStatus};
use crate::services::unnest::collect_column;

/// Keyed by item id.
pub type Outcomes = HashMap<Uuid, ItemOutcome>;

#[derive(Clone)]
pub struct ItemOutcome {
    walk_id: Option<Uuid>,
    error: Option<ErrorDetail>,
}

impl ItemOutcome {
    /// A rejection is an outcome. Any other error fails the batch, which the device then retries.
    pub fn from_result(result: ApiResult<Option<Uuid>>) -> ApiResult<Self> {
        let (walk_id, error) = match result {
            Ok(walk_id) => (walk_id, None),
            Err(ApiError::Rejected(detail)) => (None, Some(detail)),
            Err(failure) => return Err(failure),
        };
        Ok(Self { walk_id, error })
    }
}

pub async fn load_outcomes(
    connection: &mut PgConnection,
    user_id: Uuid,
    item_ids: &[Uuid],
) -> sqlx::Result<Outcomes> {
    // One index lookup per id: for `= ANY` with 500 ids, the planner prefers to scan the table.
    let rows = sqlx::query!(
        r#"SELECT item_id, walk_id, error AS "error: Json<ErrorDetail>"
           FROM UNNEST($1::uuid[]) AS requested (id),
                LATERAL (SELECT item_id, walk_id, error
                         FROM replay_results
                         WHERE item_id = requested.id AND user_id = $2
                         LIMIT 1) AS stored"#,
        item_ids,
        user_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let outcome = ItemOutcome {
                walk_id: row.walk_id,
                error: row.error.map(|json| json.0),
            };
            (row.item_id, outcome)
        })
        .collect())
}

/// Keeps the first occurrence of each item that has no stored outcome.
pub fn remove_duplicates(mut items: Vec<ParsedItem>, stored: &Outcomes) -> Vec<ParsedItem> {
    let mut seen_ids = HashSet::with_capacity(items.len());
    items.retain(|item| !stored.contains_key(&item.id) && seen_ids.insert(item.id));
    items
}

pub async fn insert_outcomes(
    connection: &mut PgConnection,
    user_id: Uuid,
    outcomes: &Outcomes,
) -> sqlx::Result<()> {
    let rows: Vec<_> = outcomes.iter().collect();
    sqlx::query!(
        "INSERT INTO replay_results (user_id, item_id, walk_id, error)
         SELECT $1, *
         FROM UNNEST($2::uuid[], $3::uuid[], $4::jsonb[])",
        user_id,
        collect_column(&rows, |(item_id, _)| **item_id) as _,
        collect_column(&rows, |(_, outcome)| outcome.walk_id) as _,
        collect_column(&rows, |(_, outcome)| outcome.error.as_ref().map(Json)) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Builds the results in request order. Only the first occurrence of a new item is `applied`.
pub fn build_results(
    item_ids: &[Uuid],
    mut stored: Outcomes,
    mut inserted: Outcomes,
) -> Vec<ReplayResult> {
    let build_result = |&id: &Uuid| {
        let is_first_occurrence = !stored.contains_key(&id);
        stored.extend(inserted.remove_entry(&id));
        let ItemOutcome { walk_id, error } = stored.get(&id)?.clone();
        let status = match error {
            Some(_) => ReplayStatus::Rejected,
            None if is_first_occurrence => ReplayStatus::Applied,
            None => ReplayStatus::Duplicate,
        };
        Some(ReplayResult {
            id,
            status,
            walk_id,
            error,
        })
    };
    item_ids.iter().filter_map(build_result).collect()
}

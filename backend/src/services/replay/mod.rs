//! Applies outbox items, each exactly once.
//!
//! The function of each kind validates before it writes, so a rejected item leaves nothing to roll
//! back and its batch continues.

mod batch;
mod checklists;
mod checks;
mod notes;
mod owners;
mod parsing;
mod photos;
mod references;
mod report_settings;
mod results;
mod tasks;
mod units;
mod walk_completion;
mod walk_resumption;
mod walk_start;

use sqlx::pool::PoolConnection;
use sqlx::{PgConnection, Postgres};
use uuid::Uuid;

pub use checklists::{get_checklist_templates, validate_checklist};
pub use notes::insert_note;
pub use walk_resumption::start_or_resume_walk;

use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, OutboxItem, OutboxOperation, ReplayRequest, ReplayResponse};
use crate::services::access::{self, CurrentUser, FacilityAccess};
use crate::state::AppState;
use batch::Batch;
use checks::CheckItem;
use parsing::ParsedItem;
use results::{ItemOutcome, Outcomes};
use units::FacilityUnits;

pub async fn replay_items(
    state: &AppState,
    user: &CurrentUser,
    request: ReplayRequest,
) -> ApiResult<ReplayResponse> {
    let items = parsing::parse_items(request.items)?;
    let mut connection = state.pool.acquire().await?;
    match access::find_facility_access(&mut *connection, user, request.facility_id).await? {
        Some(access) => apply_batch(state, connection, access, items).await,
        None => reject_batch(&mut connection, user.id, request.facility_id, &items).await,
    }
}

async fn apply_batch(
    state: &AppState,
    lookup_connection: PoolConnection<Postgres>,
    access: FacilityAccess,
    items: Vec<ParsedItem>,
) -> ApiResult<ReplayResponse> {
    let item_ids: Vec<Uuid> = items.iter().map(|item| item.id).collect();
    // `try_join!` could cancel `BEGIN`, which would leave its connection in a transaction.
    let (batch_result, units_result) = tokio::join!(
        begin_batch(state, access, &item_ids),
        FacilityUnits::load(lookup_connection, access.facility_id, &items),
    );
    let (mut batch, stored) = batch_result?;
    batch.facility_units = units_result?;

    let mut outcomes = Outcomes::with_capacity(items.len());
    let mut valid_items = Vec::with_capacity(items.len());
    for item in results::remove_duplicates(items, &stored) {
        match item.content {
            Ok(content) => valid_items.push(content),
            Err(error) => {
                outcomes.insert(item.id, ItemOutcome::from_result(Err(error))?);
            }
        }
    }
    apply_items(&mut batch, valid_items, &mut outcomes).await?;
    results::insert_outcomes(batch.connection(), access.user_id, &outcomes).await?;

    Ok(ReplayResponse {
        facility_version: batch.commit(state).await?,
        results: results::build_results(&item_ids, stored, outcomes),
    })
}

/// Also returns the stored outcomes among `item_ids`, which are read under the facility lock.
async fn begin_batch(
    state: &AppState,
    access: FacilityAccess,
    item_ids: &[Uuid],
) -> ApiResult<(Batch, Outcomes)> {
    let mut batch = Batch::begin(state, access).await?;
    let stored = results::load_outcomes(batch.connection(), access.user_id, item_ids).await?;
    Ok((batch, stored))
}

async fn apply_items(
    batch: &mut Batch,
    items: Vec<OutboxItem>,
    outcomes: &mut Outcomes,
) -> ApiResult<()> {
    use OutboxOperation::*;
    let is_check = |item: &OutboxItem| matches!(item.operation, UnitCheck(_));
    let mut consecutive_checks = Vec::new();
    let mut items = items.into_iter().peekable();
    while let Some(OutboxItem {
        id,
        device_at,
        operation,
    }) = items.next()
    {
        let result = match operation {
            UnitCheck(update) => {
                consecutive_checks.push(CheckItem {
                    id,
                    device_at,
                    update,
                });
                if !items.peek().is_some_and(is_check) {
                    let checks = std::mem::take(&mut consecutive_checks);
                    checks::save_checks(batch, checks, outcomes).await?;
                }
                continue;
            }
            WalkStart(payload) => {
                let result = walk_start::start_walk(batch, &payload, device_at).await;
                outcomes.insert(id, ItemOutcome::from_result(result.map(Some))?);
                continue;
            }
            WalkComplete(payload) => {
                walk_completion::complete_walk(batch, &payload, device_at).await
            }
            NoteAdd(payload) => notes::add_note(batch, &payload, device_at).await,
            PhotoAdd(payload) => photos::add_photo(batch, &payload, device_at).await,
            PhotoDelete(payload) => photos::delete_photo(batch, &payload, device_at).await,
            TaskCreate(payload) => tasks::create_task(batch, &payload, device_at).await,
            TaskComplete(payload) => tasks::complete_task(batch, &payload, device_at).await,
            ReportSettingUpdate(payload) => {
                report_settings::update_setting(batch, &payload, device_at).await
            }
        };
        outcomes.insert(id, ItemOutcome::from_result(result.map(|()| None))?);
    }
    Ok(())
}

/// Answers for a facility that is not the user's. Items applied earlier are still duplicates.
async fn reject_batch(
    connection: &mut PgConnection,
    user_id: Uuid,
    facility_id: Uuid,
    items: &[ParsedItem],
) -> ApiResult<ReplayResponse> {
    let item_ids: Vec<Uuid> = items.iter().map(|item| item.id).collect();
    let rejection = ItemOutcome::from_result(Err(ApiError::new(
        ErrorCode::FacilityNotAssigned,
        format!("facility {facility_id} is not assigned to this user"),
    )))?;
    let stored = results::load_outcomes(connection, user_id, &item_ids).await?;
    let outcomes: Outcomes = item_ids
        .iter()
        .filter(|id| !stored.contains_key(id))
        .map(|&id| (id, rejection.clone()))
        .collect();
    // No facility lock is held: the primary key fails a concurrent repeat, which is then retried.
    results::insert_outcomes(connection, user_id, &outcomes).await?;
    Ok(ReplayResponse {
        facility_version: 0,
        results: results::build_results(&item_ids, stored, outcomes),
    })
}

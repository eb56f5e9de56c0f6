//! Resolves the ids in a payload within the batch's facility. A record of another facility, or a
//! walk of another user, is reported as not found.

use std::collections::HashMap;

use sqlx::types::Json;
use uuid::Uuid;

use super::batch::Batch;
use crate::error::{ApiError, ApiResult};
use crate::models::{ChecklistItem, ErrorCode, Permission, TaskState};

pub struct WalkReference {
    pub id: Uuid,
    pub is_open: bool,
    pub checklist_items: Json<Vec<ChecklistItem>>,
}

/// Those of the requested walks that belong to the batch's user.
pub struct UserWalks(HashMap<Uuid, WalkReference>);

impl UserWalks {
    pub async fn load(batch: &mut Batch, walk_ids: &[Uuid]) -> sqlx::Result<Self> {
        let walks = sqlx::query_as!(
            WalkReference,
            r#"SELECT id, state = 'inProgress' AS "is_open!", checklist_items AS "checklist_items: _"
               FROM walks
               WHERE id = ANY($1) AND facility_id = $2 AND user_id = $3"#,
            walk_ids,
            batch.access.facility_id,
            batch.access.user_id,
        )
        .fetch_all(batch.connection())
        .await?;
        Ok(Self(
            walks.into_iter().map(|walk| (walk.id, walk)).collect(),
        ))
    }

    pub fn require_walk(&self, walk_id: Uuid) -> ApiResult<&WalkReference> {
        self.0.get(&walk_id).ok_or_else(|| {
            ApiError::new(
                ErrorCode::WalkNotFound,
                format!("this user has no walk {walk_id} at this facility"),
            )
        })
    }

    pub fn require_open_walk(&self, walk_id: Uuid) -> ApiResult<&WalkReference> {
        let walk = self.require_walk(walk_id)?;
        if walk.is_open {
            return Ok(walk);
        }
        Err(ApiError::new(
            ErrorCode::WalkCompleted,
            format!("walk {walk_id} is completed"),
        ))
    }
}

pub async fn require_open_walk(batch: &mut Batch, walk_id: Uuid) -> ApiResult<()> {
    let walks = UserWalks::load(batch, &[walk_id]).await?;
    walks.require_open_walk(walk_id).map(drop)
}

/// Also requires the tasks permission.
pub async fn require_task(batch: &mut Batch, task_id: Uuid) -> ApiResult<TaskState> {
    batch.access.require_permission(Permission::Tasks)?;
    sqlx::query_scalar!(
        r#"SELECT state AS "state: TaskState"
           FROM tasks
           WHERE id = $1 AND facility_id = $2"#,
        task_id,
        batch.access.facility_id,
    )
    .fetch_optional(batch.connection())
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::TaskNotFound,
            format!("this facility has no task {task_id}"),
        )
    })
}

/// Finds the user's open walk; of several, the one that was stored last.
pub async fn find_open_walk_id(batch: &mut Batch) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id
         FROM walks
         WHERE facility_id = $1 AND user_id = $2 AND state = 'inProgress'
         ORDER BY version DESC
         LIMIT 1",
        batch.access.facility_id,
        batch.access.user_id,
    )
    .fetch_optional(batch.connection())
    .await
}

/// Decides an item whose record id is already stored. The same record under a new item id
/// succeeds without a second effect; another record would be lost, so it is rejected.
pub fn require_same_record(is_same_record: bool, field: &str, id: Uuid) -> ApiResult<()> {
    if is_same_record {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::IdConflict,
        format!("{field} {id} belongs to another record"),
    ))
}

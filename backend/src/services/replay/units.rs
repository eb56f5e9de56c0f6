//! Resolves the unit ids of a whole request with one query.

use std::collections::HashSet;

use sqlx::Postgres;
use sqlx::pool::PoolConnection;
use uuid::Uuid;

use super::parsing::ParsedItem;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, OutboxOperation};

/// Those of the request's units that belong to its facility, deleted ones included.
#[derive(Default)]
pub struct FacilityUnits(HashSet<Uuid>);

impl FacilityUnits {
    /// Needs no facility lock, because a unit's row is never removed or moved to another facility.
    /// Owns `connection`, so that it returns to the pool while the caller still waits for another.
    pub async fn load(
        mut connection: PoolConnection<Postgres>,
        facility_id: Uuid,
        items: &[ParsedItem],
    ) -> sqlx::Result<Self> {
        let unit_ids: Vec<Uuid> = items
            .iter()
            .filter_map(|item| item.content.as_ref().ok())
            .filter_map(|item| find_unit_id(&item.operation))
            .collect();
        // One index lookup per id: a generic plan for `= ANY` compares every unit with every id.
        let ids = sqlx::query_scalar!(
            r#"SELECT ARRAY(SELECT id
                            FROM UNNEST($1::uuid[]) AS requested (id)
                            WHERE (SELECT facility_id FROM units WHERE id = requested.id) = $2)
                   AS "ids!""#,
            &unit_ids,
            facility_id,
        )
        .fetch_one(&mut *connection)
        .await?;
        Ok(Self(ids.into_iter().collect()))
    }

    pub fn require_unit(&self, unit_id: Uuid) -> ApiResult<()> {
        if self.0.contains(&unit_id) {
            return Ok(());
        }
        Err(ApiError::new(
            ErrorCode::UnitNotFound,
            format!("this facility has no unit {unit_id}"),
        ))
    }
}

fn find_unit_id(operation: &OutboxOperation) -> Option<Uuid> {
    use OutboxOperation::*;
    match operation {
        UnitCheck(check) => Some(check.unit_id),
        NoteAdd(note) => note.owner.to_columns().unit_id,
        PhotoAdd(photo) => photo.owner.to_columns().unit_id,
        TaskCreate(task) => task.unit_id,
        WalkStart(_)
        | WalkComplete(_)
        | PhotoDelete(_)
        | TaskComplete(_)
        | ReportSettingUpdate(_) => None,
    }
}

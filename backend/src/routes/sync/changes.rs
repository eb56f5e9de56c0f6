use axum::extract::State;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::middleware::extract::{Json, Path, Query};
use crate::models::{ChangesPage, ErrorBody};
use crate::services::access::{self, CurrentUser};
use crate::services::changes;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ChangesQuery {
    /// The `cursor` of the previous page; absent or empty for a first pull.
    cursor: Option<String>,
}

/// Lists the records that changed after a cursor. Units are not included.
#[utoipa::path(
    get,
    path = "/facilities/{facilityId}/changes",
    operation_id = "listChanges",
    tag = "sync",
    params(("facilityId" = Uuid, Path), ChangesQuery),
    responses(
        (status = OK, description = "Up to 1,000 records", body = ChangesPage),
        (status = "default", description = "The page was not read", body = ErrorBody),
    ),
)]
pub async fn list_changes(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(facility_id): Path<Uuid>,
    Query(query): Query<ChangesQuery>,
) -> ApiResult<Json<ChangesPage>> {
    let access = access::authorize_facility(&state.pool, &user, facility_id).await?;
    let cursor = query.cursor.filter(|cursor| !cursor.is_empty());
    changes::list_changes(&state, &user, access, cursor.as_deref())
        .await
        .map(Json)
}

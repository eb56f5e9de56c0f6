use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::extract::{Multipart, State};
use axum::http::header::CONTENT_TYPE;
use axum::response::IntoResponse;
use futures_util::TryStreamExt;
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::middleware::extract::{Json, Path, Query, convert_rejection};
use crate::models::{
    ErrorBody, ErrorCode, JpegFile, PhotoSize, PhotoUploadForm, PhotoUploadResponse,
};
use crate::services::access::CurrentUser;
use crate::services::facility_transaction::run_detached;
use crate::services::photos;
use crate::state::AppState;

/// Leaves room for the multipart framing, so that the file's own limit is the one reported.
pub const MAX_BODY_SIZE: usize = photos::MAX_FILE_SIZE + 1024 * 1024;

/// Stores the bytes of a photo whose `photo.add` item was applied. Repeating it is safe.
#[utoipa::path(
    post,
    path = "/photos",
    operation_id = "uploadPhoto",
    tag = "sync",
    request_body(content = PhotoUploadForm, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The device may delete its file", body = PhotoUploadResponse),
        (status = "default", description = "The photo was not stored", body = ErrorBody),
    ),
)]
pub async fn upload_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    multipart: Result<Multipart, MultipartRejection>,
) -> ApiResult<Json<PhotoUploadResponse>> {
    let mut multipart = multipart
        .map_err(|rejection| convert_rejection(rejection.status(), rejection.body_text()))?;
    let photo_id: Uuid = read_field(&mut multipart, "photoId")
        .await?
        .text()
        .await?
        .parse()
        .map_err(|_| ApiError::new(ErrorCode::InvalidRequest, "photoId is not a UUID"))?;
    let file_field = read_field(&mut multipart, "file").await?;
    let file = photos::receive_file(&state, file_field.err_into()).await?;

    let task_state = state.clone();
    let facility_version = run_detached(&state, async move {
        photos::store_photo(&task_state, &user, photo_id, file).await
    })
    .await?;
    Ok(Json(PhotoUploadResponse {
        photo_id,
        facility_version,
    }))
}

async fn read_field<'a>(multipart: &'a mut Multipart, name: &str) -> ApiResult<Field<'a>> {
    multipart
        .next_field()
        .await?
        .filter(|field| field.name() == Some(name))
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidRequest,
                format!("field {name} is missing; expected photoId, then file"),
            )
        })
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        // axum reports an interrupted body as a server error. It must not fail the outbox item.
        if error.status().is_server_error() {
            return Self::new(ErrorCode::Unavailable, "the request body was interrupted");
        }
        convert_rejection(error.status(), error.body_text())
    }
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PhotoQuery {
    #[serde(default)]
    #[param(inline)]
    size: PhotoSize,
}

/// Reads a photo or its thumbnail.
#[utoipa::path(
    get,
    path = "/photos/{storagePath}",
    operation_id = "getPhoto",
    tag = "sync",
    params(("storagePath" = String, Path), PhotoQuery),
    responses(
        (status = OK, description = "The image", body = JpegFile, content_type = "image/jpeg"),
        (status = "default", description = "The photo was not read", body = ErrorBody),
    ),
)]
pub async fn get_photo(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(storage_path): Path<String>,
    Query(query): Query<PhotoQuery>,
) -> ApiResult<impl IntoResponse> {
    let bytes = photos::read_photo(&state, &user, &storage_path, query.size).await?;
    Ok(([(CONTENT_TYPE, "image/jpeg")], bytes))
}

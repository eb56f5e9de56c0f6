//! The error type of handlers and services, and its HTTP representation.

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};

use crate::models::{ErrorBody, ErrorCode, ErrorDetail};

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// A rule refused the request; the client receives the code and message.
    #[error("{}", .0.message)]
    Rejected(ErrorDetail),
    #[error(transparent)]
    Database(#[from] sqlx::Error),
    #[error(transparent)]
    Internal(#[from] anyhow::Error),
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self::Rejected(ErrorDetail {
            code,
            message: message.into(),
        })
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let error = match self {
            Self::Rejected(detail) => detail,
            failure => {
                tracing::error!("request failed: {failure:#}");
                ErrorDetail {
                    code: ErrorCode::Internal,
                    message: "internal server error".into(),
                }
            }
        };
        (get_status(error.code), Json(ErrorBody { error })).into_response()
    }
}

fn get_status(code: ErrorCode) -> StatusCode {
    use ErrorCode::*;
    match code {
        InvalidRequest | SignInFailed => StatusCode::BAD_REQUEST,
        Unauthenticated => StatusCode::UNAUTHORIZED,
        AccountInactive | PermissionDenied => StatusCode::FORBIDDEN,
        NotFound | FacilityNotAssigned | WalkNotFound | UnitNotFound | TaskNotFound
        | PhotoNotFound => StatusCode::NOT_FOUND,
        MethodNotAllowed => StatusCode::METHOD_NOT_ALLOWED,
        IdConflict | WalkCompleted | WalkNotCompleted | TaskCompleted | PhotoLimitReached
        | ActionPending => StatusCode::CONFLICT,
        PayloadTooLarge => StatusCode::PAYLOAD_TOO_LARGE,
        InvalidImage | ImageTooLarge | ChecklistIncomplete | InvalidText | DueDateInPast
        | InvalidRecipient | TooManyRecipients | RecipientsRequired => {
            StatusCode::UNPROCESSABLE_ENTITY
        }
        RateLimited => StatusCode::TOO_MANY_REQUESTS,
        Internal => StatusCode::INTERNAL_SERVER_ERROR,
        ProviderUnavailable | Unavailable => StatusCode::SERVICE_UNAVAILABLE,
    }
}

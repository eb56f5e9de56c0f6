//! The error type of handlers and services, and its HTTP representation.

use axum::Json;
use axum::http::header::{RETRY_AFTER, WWW_AUTHENTICATE};
use axum::http::{HeaderMap, HeaderValue, StatusCode};
use axum::response::{IntoResponse, Response};

use crate::models::{ErrorBody, ErrorCode, ErrorDetail};

const INTERNAL_ERROR: (ErrorCode, &str) = (ErrorCode::Internal, "internal server error");
const OUTAGE_SQL_STATE_PREFIXES: [&str; 5] = [
    "08",    // connection exception
    "25P03", // idle_in_transaction_session_timeout
    "53",    // insufficient resources
    "55P03", // lock_timeout
    "57",    // operator intervention, such as a restart or statement_timeout
];

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    /// A rule refused the request; the client receives the code and message.
    #[error("{}", .0.message)]
    Rejected(ErrorDetail),
    #[error("{message}")]
    RateLimited {
        message: String,
        retry_after_seconds: u64,
    },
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

    /// Returns what the client may know of this error. The cause of a fault goes to the log.
    pub fn into_client_detail(self) -> ErrorDetail {
        let (code, message) = match &self {
            Self::Rejected(detail) => (detail.code, detail.message.as_str()),
            Self::RateLimited { message, .. } => (ErrorCode::RateLimited, message.as_str()),
            Self::Database(error) => classify_database_error(error),
            Self::Internal(_) => INTERNAL_ERROR,
        };
        if matches!(self, Self::Database(_) | Self::Internal(_)) {
            tracing::error!("request failed: {self:#}");
        }
        ErrorDetail {
            code,
            message: message.into(),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let mut headers = HeaderMap::new();
        if let Self::RateLimited {
            retry_after_seconds,
            ..
        } = self
        {
            headers.insert(RETRY_AFTER, retry_after_seconds.into());
        }
        let error = self.into_client_detail();
        if error.code == ErrorCode::Unauthenticated {
            headers.insert(WWW_AUTHENTICATE, HeaderValue::from_static("Bearer"));
        }
        (get_status(error.code), headers, Json(ErrorBody { error })).into_response()
    }
}

fn classify_database_error(error: &sqlx::Error) -> (ErrorCode, &'static str) {
    let is_outage = match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(cause) => cause.code().is_some_and(|sql_state| {
            OUTAGE_SQL_STATE_PREFIXES
                .iter()
                .any(|prefix| sql_state.starts_with(prefix))
        }),
        _ => false,
    };
    if is_outage {
        return (ErrorCode::Unavailable, "the database is unavailable");
    }
    INTERNAL_ERROR
}

pub fn get_status(code: ErrorCode) -> StatusCode {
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

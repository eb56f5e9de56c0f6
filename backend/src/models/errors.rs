//! The JSON body of every error response.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    Unauthenticated,
    AccountInactive,
    SignInFailed,
    ProviderUnavailable,
    PermissionDenied,
    NotFound,
    MethodNotAllowed,
    PayloadTooLarge,
    RateLimited,
    Unavailable,
    Internal,
    FacilityNotAssigned,
    IdConflict,
    WalkNotFound,
    WalkCompleted,
    UnitNotFound,
    TaskNotFound,
    TaskCompleted,
    PhotoNotFound,
    PhotoLimitReached,
    InvalidImage,
    ImageTooLarge,
    ChecklistIncomplete,
    InvalidText,
    DueDateInPast,
    InvalidRecipient,
    TooManyRecipients,
    RecipientsRequired,
    WalkNotCompleted,
    ActionPending,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorDetail {
    pub code: ErrorCode,
    /// Technical description; clients choose their own text by `code`.
    pub message: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    pub error: ErrorDetail,
}

//! Sign-in requests and the signed-in user.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Permissions;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    pub email: Option<String>,
    pub name: String,
    pub org_id: String,
    pub org_name: String,
    pub access_profile: Permissions,
    pub facility_ids: Vec<Uuid>,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SsoStartRequest {
    /// The allow-listed app URL that receives `?code=` after the provider's page.
    pub redirect_uri: String,
    /// Lowercase hexadecimal SHA-256 of the app's `codeVerifier`.
    pub code_challenge: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SsoStartResponse {
    pub authorization_url: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SsoCompleteRequest {
    pub code: String,
    pub code_verifier: String,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionGrant {
    pub token: String,
    pub expires_at: DateTime<Utc>,
    pub user: User,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SsoAttemptQuery {
    pub attempt: Uuid,
}

#[derive(Deserialize, ToSchema)]
pub struct WorkEmailForm {
    pub attempt: Uuid,
    pub email: String,
}

/// The identity provider sends either `code` or `error`.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SsoCallbackQuery {
    pub state: Uuid,
    pub code: Option<String>,
    pub error: Option<String>,
}

//! The app's side of sign-in and sign-out.

use axum::extract::State;
use axum::http::StatusCode;

use crate::error::ApiResult;
use crate::middleware::client_address::ClientAddress;
use crate::middleware::extract::Json;
use crate::models::{
    ErrorBody, SessionGrant, SsoCompleteRequest, SsoStartRequest, SsoStartResponse, User,
};
use crate::services::access::CurrentUser;
use crate::services::auth::sessions::{self, Session};
use crate::services::auth::{sign_in, users};
use crate::services::rate_limit::enforce_limit;
use crate::state::AppState;

/// Start a sign-in
#[utoipa::path(
    post, path = "/auth/sso/start", operation_id = "startSso", tag = "auth", security(()),
    request_body = SsoStartRequest,
    responses(
        (status = 200, description = "The URL to open in the browser", body = SsoStartResponse),
        (status = 400, description = "`redirectUri` or `codeChallenge` is invalid", body = ErrorBody),
        (status = 403, description = "SSO is disabled", body = ErrorBody),
        (status = 429, description = "Too many sign-ins from this address", body = ErrorBody),
        (status = 503, description = "The identity provider is unavailable", body = ErrorBody),
    )
)]
pub async fn start_sso(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    Json(request): Json<SsoStartRequest>,
) -> ApiResult<Json<SsoStartResponse>> {
    enforce_limit(
        &state.pool,
        &sign_in::RATE_LIMIT,
        address,
        state.clock.now(),
    )
    .await?;
    let url = sign_in::start_sign_in(&state, &request).await?;
    Ok(Json(SsoStartResponse {
        authorization_url: url.into(),
    }))
}

/// Exchange the redirect's code for a session token
///
/// The code is valid for 60 seconds, during which a repeated request gets the same answer.
#[utoipa::path(
    post, path = "/auth/sso/complete", operation_id = "completeSso", tag = "auth", security(()),
    request_body = SsoCompleteRequest,
    responses(
        (status = 200, description = "The session", body = SessionGrant),
        (status = 400, description = "The code is invalid or the provider refused", body = ErrorBody),
        (status = 403, description = "The account is inactive or SSO is disabled", body = ErrorBody),
        (status = 503, description = "The identity provider is unavailable", body = ErrorBody),
    )
)]
pub async fn complete_sso(
    State(state): State<AppState>,
    Json(request): Json<SsoCompleteRequest>,
) -> ApiResult<Json<SessionGrant>> {
    Ok(Json(sign_in::complete_sign_in(&state, &request).await?))
}

/// Revoke this session
#[utoipa::path(
    post, path = "/auth/sign-out", operation_id = "signOut", tag = "auth",
    responses((status = 204, description = "The session is revoked"))
)]
pub async fn sign_out(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    sessions::revoke_session(&state.pool, session.id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Get the signed-in user
#[utoipa::path(
    get, path = "/me", operation_id = "getMe", tag = "auth",
    responses((status = 200, description = "The user, with current claims", body = User))
)]
pub async fn get_me(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(users::describe_user(&state, user).await?))
}

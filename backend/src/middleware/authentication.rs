//! Resolves the bearer token of a request to its session and user.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;
use crate::services::access::CurrentUser;
use crate::services::auth::sessions::{self, Session};
use crate::services::auth::tokens;
use crate::state::AppState;

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = find_bearer_token(parts).ok_or_else(|| {
            ApiError::new(
                ErrorCode::Unauthenticated,
                "the Authorization header has no bearer token",
            )
        })?;
        let session_id = tokens::verify_token(&state.config.session_secret, token)?;
        let session = sessions::load_session(state, session_id).await?;
        tracing::Span::current().record("user_id", tracing::field::display(session.user.id));
        Ok(session)
    }
}

impl FromRequestParts<AppState> for CurrentUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        Ok(Session::from_request_parts(parts, state).await?.user)
    }
}

fn find_bearer_token(parts: &Parts) -> Option<&str> {
    let header = parts.headers.get(AUTHORIZATION)?.to_str().ok()?;
    let (scheme, token) = header.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then(|| token.trim())
}

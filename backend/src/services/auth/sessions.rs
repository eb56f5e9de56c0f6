//! Session rows and the tokens that name them.

use anyhow::Context;
use chrono::TimeDelta;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use secrecy::ExposeSecret;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;
use crate::services::access::{self, CurrentUser};
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

#[derive(Clone, Serialize, Deserialize)]
struct TokenClaims {
    sid: Uuid,
}

/// Creates a session for `user_id` and returns its token.
pub async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<String> {
    let sid = sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at)
         VALUES ($1, $2)
         RETURNING id",
        user_id,
        state.clock.now() + SESSION_LIFETIME,
    )
    .fetch_one(&state.pool)
    .await?;
    let key = EncodingKey::from_secret(state.config.session_secret.expose_secret().as_bytes())
        .context("deriving the signing key")?;
    Ok(
        jsonwebtoken::encode(&Header::default(), &TokenClaims { sid }, &key)
            .context("signing the session token")?,
    )
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<CurrentUser> {
    let build_error = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "the session is invalid, expired or revoked",
        )
    };
    let key = DecodingKey::from_secret(state.config.session_secret.expose_secret().as_bytes())
        .context("deriving the verification key")?;
    // The session row decides expiry, so the token has no `exp` claim.
    let mut validation = Validation::default();
    validation.required_spec_claims.clear();
    let claims = jsonwebtoken::decode::<TokenClaims>(token, &key, &validation)
        .map_err(|_| build_error())?
        .claims;
    let user_id = sqlx::query_scalar!(
        "SELECT user_id
         FROM sessions
         WHERE id = $1 AND expires_at > $2",
        claims.sid,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_error)?;
    access::load_user(&state.pool, user_id).await
}

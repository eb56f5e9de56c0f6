//! Session rows.

use chrono::{DateTime, TimeDelta, Utc};
use openidconnect::RefreshToken;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::claims_refresh::REFRESH_INTERVAL;
use super::encryption::encrypt_token;
use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;
use crate::services::access::{self, CurrentUser};
use crate::state::AppState;

const SESSION_LIFETIME: TimeDelta = TimeDelta::hours(12);

pub struct Session {
    pub id: Uuid,
    pub expires_at: DateTime<Utc>,
    pub user: CurrentUser,
}

/// Returns the id of the new session.
pub async fn create_session(
    state: &AppState,
    user_id: Uuid,
    refresh_token: Option<&RefreshToken>,
) -> ApiResult<Uuid> {
    let now = state.clock.now();
    let encrypted_refresh_token = refresh_token
        .map(|token| encrypt_token(&state.config.session_secret, token))
        .transpose()?;
    Ok(sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, expires_at, encrypted_refresh_token, claims_due_at)
         VALUES ($1, $2, $3, $4)
         RETURNING id",
        user_id,
        now + SESSION_LIFETIME,
        encrypted_refresh_token,
        refresh_token.map(|_| now + REFRESH_INTERVAL),
    )
    .fetch_one(&state.pool)
    .await?)
}

/// Loads a valid session with its user's current permissions.
pub async fn load_session(state: &AppState, session_id: Uuid) -> ApiResult<Session> {
    let build_error = || {
        ApiError::new(
            ErrorCode::Unauthenticated,
            "the session is expired or revoked",
        )
    };
    let mut connection = state.pool.acquire().await?;
    let row = sqlx::query!(
        "SELECT user_id, expires_at
         FROM sessions
         WHERE id = $1 AND expires_at > $2",
        session_id,
        state.clock.now(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_error)?;
    let user = access::load_user(&mut *connection, row.user_id).await?;
    let organization = state.config.find_enabled_organization(&user.org_id);
    if !user.is_active || organization.is_none() {
        return Err(build_error());
    }
    Ok(Session {
        id: session_id,
        expires_at: row.expires_at,
        user,
    })
}

pub async fn revoke_session(executor: impl PgExecutor<'_>, session_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(executor)
        .await?;
    Ok(())
}

//! Reads a signed-in user's claims again, so that changes at the provider reach open sessions.

use chrono::TimeDelta;
use openidconnect::{OAuth2TokenResponse, RefreshToken};
use uuid::Uuid;

use super::encryption::{decrypt_token, encrypt_token};
use super::provider::Provider;
use super::provider_types::ProviderError;
use super::{sessions, users};
use crate::config::Organization;
use crate::error::ApiResult;
use crate::state::AppState;

pub const REFRESH_INTERVAL: TimeDelta = TimeDelta::minutes(15);
/// Outlasts the provider calls of one refresh. After an outage it is also the retry delay.
const LEASE_DURATION: TimeDelta = TimeDelta::minutes(2);

pub struct DueSession {
    id: Uuid,
    org_id: String,
    issuer: String,
    subject: String,
    encrypted_refresh_token: Vec<u8>,
}

/// Leases the organization's session whose claims have been due the longest.
pub async fn lease_due_session(state: &AppState, org_id: &str) -> sqlx::Result<Option<DueSession>> {
    let now = state.clock.now();
    sqlx::query_as!(
        DueSession,
        r#"UPDATE sessions s
           SET claims_due_at = $2
           FROM users u
           WHERE u.id = s.user_id
             AND s.id = (SELECT sessions.id
                         FROM sessions
                         JOIN users ON users.id = sessions.user_id
                         WHERE org_id = $3 AND claims_due_at <= $1 AND expires_at > $1
                         ORDER BY claims_due_at
                         LIMIT 1
                         FOR UPDATE OF sessions SKIP LOCKED)
           RETURNING s.id, u.org_id, u.issuer, u.subject,
                     s.encrypted_refresh_token AS "encrypted_refresh_token!""#,
        now,
        now + LEASE_DURATION,
        org_id,
    )
    .fetch_optional(&state.pool)
    .await
}

/// A refusal ends the session; an outage leaves it as it is.
pub async fn refresh_session(state: &AppState, session: &DueSession) -> ApiResult<()> {
    // After a change of issuer, the token must not go to the new provider.
    let organization = state
        .config
        .find_enabled_organization(&session.org_id)
        .filter(|organization| organization.oidc.issuer.as_str() == session.issuer);
    let token = decrypt_token(
        &state.config.session_secret,
        &session.encrypted_refresh_token,
    );
    let Some((organization, token)) = organization.zip(token) else {
        return sessions::revoke_session(&state.pool, session.id).await;
    };
    let org_id = &organization.id;
    match update_claims(state, organization, session, &token).await {
        Ok(()) => {}
        Err(error @ ProviderError::Refused(_)) => {
            tracing::info!(org_id, "ending a session at its claims refresh: {error}");
            sessions::revoke_session(&state.pool, session.id).await?;
        }
        Err(error) => tracing::warn!(org_id, "claims refresh failed and will be retried: {error}"),
    }
    Ok(())
}

async fn update_claims(
    state: &AppState,
    organization: &Organization,
    session: &DueSession,
    refresh_token: &RefreshToken,
) -> Result<(), ProviderError> {
    let provider = Provider::discover(state, organization).await?;
    let tokens = provider.exchange_refresh_token(refresh_token).await?;
    // Stored first: the old token is spent even if the UserInfo request fails.
    if let Some(rotated_token) = tokens.refresh_token() {
        store_refresh_token(state, session.id, rotated_token).await?;
    }
    let identity = provider
        .fetch_refreshed_identity(&tokens, &session.subject)
        .await?;
    users::upsert_user(&state.pool, organization, &identity)
        .await
        .map_err(anyhow::Error::from)?;
    Ok(schedule_next_refresh(state, session.id).await?)
}

async fn store_refresh_token(
    state: &AppState,
    session_id: Uuid,
    token: &RefreshToken,
) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET encrypted_refresh_token = $2 WHERE id = $1",
        session_id,
        encrypt_token(&state.config.session_secret, token)?,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn schedule_next_refresh(state: &AppState, session_id: Uuid) -> anyhow::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET claims_due_at = $2 WHERE id = $1",
        session_id,
        state.clock.now() + REFRESH_INTERVAL,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

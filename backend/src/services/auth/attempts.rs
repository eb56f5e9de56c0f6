//! Sign-in attempt rows, which carry a sign-in across its requests and across instances.

use anyhow::Context;
use chrono::TimeDelta;
use openidconnect::CsrfToken;
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

use super::provider::RequestSecrets;
use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, SsoCompleteRequest};
use crate::state::AppState;

/// Leaves time for a password reset or a second factor on the provider's pages.
const ATTEMPT_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const APP_CODE_LIFETIME: TimeDelta = TimeDelta::seconds(60);
const APP_CODE_BYTE_COUNT: u32 = 32;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "sign_in_failure", rename_all = "camelCase")]
pub enum SignInFailure {
    AccountInactive,
    ProviderRefused,
    ProviderUnavailable,
}

/// The id of the new session, or why there is none.
pub type SignInOutcome = Result<Uuid, SignInFailure>;

impl From<SignInFailure> for ApiError {
    fn from(failure: SignInFailure) -> Self {
        match failure {
            SignInFailure::AccountInactive => Self::new(
                ErrorCode::AccountInactive,
                "the account is inactive or its organization has SSO disabled",
            ),
            SignInFailure::ProviderRefused => Self::new(
                ErrorCode::SignInFailed,
                "the identity provider did not confirm the sign-in; the server log has the cause",
            ),
            SignInFailure::ProviderUnavailable => Self::new(
                ErrorCode::ProviderUnavailable,
                "the identity provider is unreachable or misconfigured; the server log has the cause",
            ),
        }
    }
}

pub async fn create_attempt(
    state: &AppState,
    app_redirect_url: &Url,
    app_code_challenge: &str,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sign_in_attempts (app_redirect_url, app_code_challenge, expires_at)
         VALUES ($1, $2, $3)
         RETURNING id",
        app_redirect_url.as_str(),
        app_code_challenge,
        state.clock.now() + ATTEMPT_LIFETIME,
    )
    .fetch_one(&state.pool)
    .await
}

pub async fn store_authorization_request(
    state: &AppState,
    attempt_id: Uuid,
    org_id: &str,
    secrets: &RequestSecrets,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE sign_in_attempts
         SET org_id = $3, nonce = $4, pkce_verifier = $5
         WHERE id = $1 AND expires_at > $2 AND NOT is_callback_received AND app_code_hash IS NULL
         RETURNING id",
        attempt_id,
        state.clock.now(),
        org_id,
        secrets.nonce,
        secrets.pkce_verifier,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_unknown_attempt_error)?;
    Ok(())
}

/// Returns the organization id and the request's secrets, once: a provider revokes its tokens
/// when an authorization code is presented twice.
pub async fn claim_callback(
    state: &AppState,
    attempt_id: Uuid,
) -> ApiResult<(String, RequestSecrets)> {
    let row = sqlx::query!(
        r#"UPDATE sign_in_attempts
           SET is_callback_received = true
           WHERE id = $1 AND expires_at > $2 AND NOT is_callback_received AND org_id IS NOT NULL
           RETURNING org_id AS "org_id!", nonce AS "nonce!", pkce_verifier AS "pkce_verifier!""#,
        attempt_id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_unknown_attempt_error)?;
    let secrets = RequestSecrets {
        nonce: row.nonce,
        pkce_verifier: row.pkce_verifier,
    };
    Ok((row.org_id, secrets))
}

/// Stores `outcome` under a new code, and returns the app URL that carries the code.
pub async fn issue_app_code(
    state: &AppState,
    attempt_id: Uuid,
    outcome: SignInOutcome,
) -> ApiResult<Url> {
    let app_code = CsrfToken::new_random_len(APP_CODE_BYTE_COUNT).into_secret();
    let app_redirect_url = sqlx::query_scalar!(
        "UPDATE sign_in_attempts
         SET app_code_hash = $2, expires_at = $3, session_id = $4, failure = $5
         WHERE id = $1 AND app_code_hash IS NULL
         RETURNING app_redirect_url",
        attempt_id,
        compute_sha256(&app_code),
        state.clock.now() + APP_CODE_LIFETIME,
        outcome.ok(),
        outcome.err() as _,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(build_unknown_attempt_error)?;
    Ok(
        Url::parse_with_params(&app_redirect_url, [("code", app_code)])
            .context("parsing the stored app_redirect_url")?,
    )
}

/// Changes nothing, so a repeated request gets the same answer.
pub async fn load_outcome(
    state: &AppState,
    request: &SsoCompleteRequest,
) -> ApiResult<SignInOutcome> {
    sqlx::query!(
        r#"SELECT session_id, failure AS "failure: SignInFailure"
           FROM sign_in_attempts
           WHERE app_code_hash = $1 AND app_code_challenge = $2 AND expires_at > $3"#,
        compute_sha256(&request.code),
        compute_sha256(&request.code_verifier),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .and_then(|row| row.session_id.map(Ok).or(row.failure.map(Err)))
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::SignInFailed,
            "code is unknown or expired, or codeVerifier does not match its codeChallenge",
        )
    })
}

fn compute_sha256(text: &str) -> String {
    format!("{:x}", Sha256::digest(text))
}

fn build_unknown_attempt_error() -> ApiError {
    ApiError::new(
        ErrorCode::SignInFailed,
        "the sign-in attempt is unknown, expired or already used",
    )
}

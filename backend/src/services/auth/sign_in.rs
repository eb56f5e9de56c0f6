//! The steps of a sign-in, in the order in which they run.

use chrono::TimeDelta;
use url::Url;
use uuid::Uuid;

use super::attempts::{self, SignInFailure, SignInOutcome};
use super::provider::{Provider, RequestSecrets};
use super::provider_types::ProviderError;
use super::{sessions, tokens, users};
use crate::config::Organization;
use crate::error::{ApiError, ApiResult};
use crate::models::{
    ErrorCode, SessionGrant, SsoCallbackQuery, SsoCompleteRequest, SsoStartRequest,
};
use crate::services::rate_limit::RateLimit;
use crate::state::AppState;

/// Counted per client address, which a whole company may share at the start of a shift.
pub const RATE_LIMIT: RateLimit = RateLimit {
    name: "sign-in",
    max_request_count: 600,
    window: TimeDelta::minutes(1),
};

const WORK_EMAIL_PATH: &str = "/auth/sso/organization";

/// Returns the URL that the app opens in the browser.
pub async fn start_sign_in(state: &AppState, request: &SsoStartRequest) -> ApiResult<Url> {
    let app_redirect_url = validate_start_request(state, request)?;
    let attempt_id =
        attempts::create_attempt(state, app_redirect_url, &request.code_challenge).await?;
    match state.config.organizations.as_slice() {
        [organization] if organization.sso_enabled => {
            request_authorization(state, attempt_id, organization, None).await
        }
        [_] => Err(SignInFailure::AccountInactive.into()),
        _ => {
            let mut url = state.config.build_public_url(WORK_EMAIL_PATH);
            url.set_query(Some(&format!("attempt={attempt_id}")));
            Ok(url)
        }
    }
}

/// Returns the URL to which the work-email page sends the browser.
pub async fn select_organization(
    state: &AppState,
    attempt_id: Uuid,
    organization: &Organization,
    email: &str,
) -> ApiResult<Url> {
    if !organization.sso_enabled {
        return attempts::issue_app_code(state, attempt_id, Err(SignInFailure::AccountInactive))
            .await;
    }
    request_authorization(state, attempt_id, organization, Some(email)).await
}

/// Returns the app URL to which the browser goes next, also after a failure: the app learns
/// the outcome from `complete_sign_in`.
pub async fn handle_callback(state: &AppState, query: SsoCallbackQuery) -> ApiResult<Url> {
    let (org_id, secrets) = attempts::claim_callback(state, query.state).await?;
    let organization = state.config.find_enabled_organization(&org_id);
    let outcome = match (organization, query.code) {
        (Some(organization), Some(code)) => {
            open_session(state, organization, code, secrets).await?
        }
        (Some(_), None) => Err(report_callback_error(
            &org_id,
            &query.error.unwrap_or_default(),
        )),
        (None, _) => Err(SignInFailure::AccountInactive),
    };
    attempts::issue_app_code(state, query.state, outcome).await
}

pub async fn complete_sign_in(
    state: &AppState,
    request: &SsoCompleteRequest,
) -> ApiResult<SessionGrant> {
    let outcome = attempts::load_outcome(state, request).await?;
    let session = sessions::load_session(state, outcome?).await?;
    Ok(SessionGrant {
        token: tokens::sign_token(&state.config.session_secret, session.id)?,
        expires_at: session.expires_at,
        user: users::describe_user(state, session.user).await?,
    })
}

/// Returns the allow-listed URL that the request names.
fn validate_start_request<'a>(
    state: &'a AppState,
    request: &SsoStartRequest,
) -> ApiResult<&'a Url> {
    let challenge = &request.code_challenge;
    let is_lowercase_hex = |byte| matches!(byte, b'0'..=b'9' | b'a'..=b'f');
    if challenge.len() != 64 || !challenge.bytes().all(is_lowercase_hex) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "codeChallenge is not a SHA-256 digest; expected 64 lowercase hexadecimal digits",
        ));
    }
    let mut allowed_urls = state.config.app_redirect_urls.iter();
    allowed_urls
        .find(|url| url.as_str() == request.redirect_uri)
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::InvalidRequest,
                format!(
                    "redirectUri {:?} is not in app_redirect_urls",
                    request.redirect_uri
                ),
            )
        })
}

async fn request_authorization(
    state: &AppState,
    attempt_id: Uuid,
    organization: &Organization,
    email: Option<&str>,
) -> ApiResult<Url> {
    let provider = Provider::discover(state, organization)
        .await
        .map_err(|error| report_provider_error(&organization.id, error))?;
    let (url, secrets) = provider.build_authorization_url(attempt_id.to_string(), email);
    attempts::store_authorization_request(state, attempt_id, &organization.id, &secrets).await?;
    Ok(url)
}

async fn open_session(
    state: &AppState,
    organization: &Organization,
    code: String,
    secrets: RequestSecrets,
) -> ApiResult<SignInOutcome> {
    let exchange = async {
        let provider = Provider::discover(state, organization).await?;
        provider.exchange_code(code, secrets).await
    };
    let (identity, refresh_token) = match exchange.await {
        Ok(grant) => grant,
        Err(error) => return Ok(Err(report_provider_error(&organization.id, error))),
    };
    let user_id = users::upsert_user(&state.pool, organization, &identity).await?;
    if !identity.is_active {
        tracing::info!(%user_id, "refused the sign-in of an inactive user");
        return Ok(Err(SignInFailure::AccountInactive));
    }
    tracing::info!(%user_id, facility_codes = ?identity.facility_codes, "user signed in");
    sessions::create_session(state, user_id, refresh_token.as_ref())
        .await
        .map(Ok)
}

fn report_provider_error(org_id: &str, error: ProviderError) -> SignInFailure {
    tracing::error!(org_id, "sign-in failed: {error}");
    match error {
        ProviderError::Refused(_) => SignInFailure::ProviderRefused,
        ProviderError::Unavailable(_) => SignInFailure::ProviderUnavailable,
    }
}

fn report_callback_error(org_id: &str, error_code: &str) -> SignInFailure {
    tracing::warn!(
        org_id,
        error_code,
        "the identity provider returned no authorization code"
    );
    match error_code {
        "access_denied" => SignInFailure::AccountInactive,
        "server_error" | "temporarily_unavailable" => SignInFailure::ProviderUnavailable,
        _ => SignInFailure::ProviderRefused,
    }
}

//! The browser's side of sign-in. These routes answer with pages and redirects, not JSON.

use axum::extract::State;
use axum::response::{IntoResponse, Redirect, Response};
use lettre::message::Mailbox;

use super::pages::{EmailError, ErrorPage, WorkEmailPage};
use crate::config::{Config, Organization};
use crate::error::ApiResult;
use crate::middleware::client_address::ClientAddress;
use crate::middleware::extract::{Form, Query};
use crate::models::{SsoAttemptQuery, SsoCallbackQuery, WorkEmailForm};
use crate::services::auth::sign_in;
use crate::services::rate_limit::enforce_limit;
use crate::state::AppState;

/// Ask for the work email that selects one of several organizations
#[utoipa::path(
    get, path = "/auth/sso/organization", operation_id = "getWorkEmailPage", tag = "auth",
    security(()), params(SsoAttemptQuery),
    responses(
        (status = 200, description = "The form", body = String, content_type = "text/html"),
        (status = "default", description = "An error page", body = String, content_type = "text/html"),
    )
)]
pub async fn get_work_email_page(
    query: ApiResult<Query<SsoAttemptQuery>>,
) -> Result<WorkEmailPage, ErrorPage> {
    let Query(SsoAttemptQuery { attempt }) = query?;
    let form = WorkEmailForm {
        attempt,
        email: String::new(),
    };
    Ok(WorkEmailPage { form, error: None })
}

/// Continue to the identity provider of a work email
#[utoipa::path(
    post, path = "/auth/sso/organization", operation_id = "submitWorkEmail", tag = "auth",
    security(()),
    request_body(content = WorkEmailForm, content_type = "application/x-www-form-urlencoded"),
    responses(
        (status = 303, description = "To the identity provider, or to the app if SSO is disabled"),
        (status = 422, description = "The form with its error", body = String, content_type = "text/html"),
        (status = "default", description = "An error page", body = String, content_type = "text/html"),
    )
)]
pub async fn submit_work_email(
    State(state): State<AppState>,
    ClientAddress(address): ClientAddress,
    form: ApiResult<Form<WorkEmailForm>>,
) -> Result<Response, ErrorPage> {
    let Form(form) = form?;
    enforce_limit(
        &state.pool,
        &sign_in::RATE_LIMIT,
        address,
        state.clock.now(),
    )
    .await?;
    let (organization, email) = match resolve_email(&state.config, &form.email) {
        Ok(resolved) => resolved,
        Err(error) => {
            return Ok(WorkEmailPage {
                form,
                error: Some(error),
            }
            .into_response());
        }
    };
    let url = sign_in::select_organization(&state, form.attempt, organization, &email).await?;
    Ok(Redirect::to(url.as_str()).into_response())
}

/// Receive the identity provider's redirect
#[utoipa::path(
    get, path = "/auth/sso/callback", operation_id = "handleSsoCallback", tag = "auth",
    security(()), params(SsoCallbackQuery),
    responses(
        (status = 303, description = "To the app's `redirectUri`, with a `code` parameter"),
        (status = "default", description = "An error page", body = String, content_type = "text/html"),
    )
)]
pub async fn handle_sso_callback(
    State(state): State<AppState>,
    query: ApiResult<Query<SsoCallbackQuery>>,
) -> Result<Redirect, ErrorPage> {
    let Query(query) = query?;
    let url = sign_in::handle_callback(&state, query).await?;
    Ok(Redirect::to(url.as_str()))
}

/// Returns the organization that owns the domain of `input`, and the bare address.
fn resolve_email<'a>(
    config: &'a Config,
    input: &str,
) -> Result<(&'a Organization, String), EmailError> {
    let mailbox: Mailbox = input
        .trim()
        .parse()
        .map_err(|_| EmailError::InvalidSyntax)?;
    let domain = mailbox.email.domain().to_lowercase();
    let organization = config
        .organizations
        .iter()
        .find(|organization| organization.email_domains.contains(&domain))
        .ok_or(EmailError::UnknownDomain(domain))?;
    Ok((organization, mailbox.email.to_string()))
}

//! The HTML pages of sign-in.

use askama::Template;
use axum::http::StatusCode;
use axum::http::header::{CONTENT_SECURITY_POLICY, REFERRER_POLICY};
use axum::response::{Html, IntoResponse, Response};

use crate::error::{ApiError, get_status};
use crate::models::{ErrorCode, WorkEmailForm};

const PAGE_POLICY: &str =
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; frame-ancestors 'none'";

pub enum EmailError {
    InvalidSyntax,
    UnknownDomain(String),
}

#[derive(Template)]
#[template(path = "sign_in/work_email.html")]
pub struct WorkEmailPage {
    pub form: WorkEmailForm,
    pub error: Option<EmailError>,
}

#[derive(Template)]
#[template(path = "sign_in/error.html")]
pub struct ErrorPage {
    code: ErrorCode,
}

impl From<ApiError> for ErrorPage {
    fn from(error: ApiError) -> Self {
        Self {
            code: error.into_client_detail().code,
        }
    }
}

impl IntoResponse for WorkEmailPage {
    fn into_response(self) -> Response {
        match self.error {
            Some(_) => render_page(StatusCode::UNPROCESSABLE_ENTITY, &self),
            None => render_page(StatusCode::OK, &self),
        }
    }
}

impl IntoResponse for ErrorPage {
    fn into_response(self) -> Response {
        render_page(get_status(self.code), &self)
    }
}

fn render_page(status: StatusCode, page: &impl Template) -> Response {
    let headers = [
        (CONTENT_SECURITY_POLICY, PAGE_POLICY),
        (REFERRER_POLICY, "no-referrer"),
    ];
    match page.render() {
        Ok(html) => (status, headers, Html(html)).into_response(),
        Err(error) => ApiError::Internal(error.into()).into_response(),
    }
}

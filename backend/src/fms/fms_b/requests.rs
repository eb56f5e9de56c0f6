//! The request and response envelopes of fmsB.

use chrono::{DateTime, Utc};
use reqwest::header::CONTENT_TYPE;
use secrecy::ExposeSecret;
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::FmsBConnector;
use crate::fms::http::{build_url, send_request};
use crate::fms::{FmsAction, FmsError, FmsResult};

const CODE_SUCCESS: u16 = 0;
const CODE_INVALID_CREDENTIALS: u16 = 10;
const CODE_NOT_FOUND: u16 = 20;
const CODE_REJECTED: u16 = 30;
const CODE_RATE_LIMITED: u16 = 40;

#[derive(Serialize)]
#[serde(rename_all = "PascalCase")]
pub struct Request<'a> {
    pub username: &'a str,
    pub password: &'a str,
    pub method: &'static str,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub site_code: Option<&'a str>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub reference: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub note: Option<LedgerNote<'a>>,
}

#[derive(Serialize)]
#[serde(rename_all = "PascalCase")]
pub struct LedgerNote<'a> {
    unit_id: &'a str,
    category: &'static str,
    text: String,
    employee: String,
    expires: DateTime<Utc>,
}

impl<'a> LedgerNote<'a> {
    pub fn new(action: &'a FmsAction, category: &'static str) -> Self {
        Self {
            unit_id: &action.fms_unit_id,
            category,
            text: action.text.replace(is_forbidden_in_xml, ""),
            employee: action.author_name.replace(is_forbidden_in_xml, ""),
            expires: action.expires_at,
        }
    }
}

/// XML 1.0 has no representation for these code points, not even an escaped one.
fn is_forbidden_in_xml(character: char) -> bool {
    matches!(character, '\0'..='\x08' | '\x0B' | '\x0C' | '\x0E'..='\x1F' | '\u{FFFE}' | '\u{FFFF}')
}

#[derive(Deserialize)]
#[serde(rename_all = "PascalCase")]
pub struct Response<Payload> {
    code: u16,
    pub message: String,
    result: Option<Payload>,
}

impl<Payload> Response<Payload> {
    pub fn is_rejection(&self) -> bool {
        self.code == CODE_REJECTED
    }

    pub fn require_success(&self) -> FmsResult<()> {
        match self.code {
            CODE_SUCCESS => Ok(()),
            CODE_INVALID_CREDENTIALS => Err(FmsError::Unauthorized),
            CODE_RATE_LIMITED => Err(FmsError::RateLimited {
                retry_after_seconds: 0,
            }),
            CODE_NOT_FOUND | CODE_REJECTED => Err(FmsError::Refused(self.code)),
            code => Err(FmsError::InvalidResponse(format!(
                "Code {code} is not in the contract"
            ))),
        }
    }

    pub fn into_result(self) -> FmsResult<Payload> {
        self.require_success()?;
        self.result
            .ok_or_else(|| FmsError::InvalidResponse("the Result element is missing".into()))
    }
}

impl FmsBConnector {
    pub(super) fn build_request<'a>(
        &'a self,
        method: &'static str,
        site_code: Option<&'a str>,
    ) -> Request<'a> {
        Request {
            username: self.connection.username.as_deref().unwrap_or_default(),
            password: self.connection.secret.expose_secret(),
            method,
            site_code,
            reference: None,
            note: None,
        }
    }

    pub(super) async fn call_method<Payload: DeserializeOwned>(
        &self,
        request: &Request<'_>,
    ) -> FmsResult<Response<Payload>> {
        let body = quick_xml::se::to_string(request).expect("Request has only valid element names");
        let http_request = self
            .http_client
            .post(build_url(&self.connection.base_url, &["service"]))
            .header(CONTENT_TYPE, "text/xml; charset=utf-8")
            .body(body);
        let response = send_request(http_request).await?.require_success()?;
        // The parser's own message can quote a value of the body.
        quick_xml::de::from_reader(response.body.as_slice()).map_err(|_| {
            FmsError::InvalidResponse(format!(
                "the XML does not match the contract of {}",
                request.method
            ))
        })
    }
}

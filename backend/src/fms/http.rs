//! The HTTP handling that both connectors share.

use std::time::Duration;

use reqwest::header::RETRY_AFTER;
use reqwest::{RequestBuilder, Response, StatusCode};
use url::Url;

use super::{FmsError, FmsResult};

/// Half of the app's own timeout, so that the app receives a pending action and not an error.
pub const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
const MAX_BODY_BYTES: usize = 32 * 1024 * 1024;

pub struct FmsResponse {
    pub status: StatusCode,
    pub body: Vec<u8>,
}

impl FmsResponse {
    pub fn require_success(self) -> FmsResult<Self> {
        match self.status {
            status if status.is_success() => Ok(self),
            StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN => Err(FmsError::Unauthorized),
            status if status.is_client_error() => Err(FmsError::Refused(status.as_u16())),
            status => Err(FmsError::UnexpectedStatus(status)),
        }
    }
}

/// Appends percent-encoded `segments` to the path of `base_url`.
pub fn build_url(base_url: &Url, segments: &[&str]) -> Url {
    let mut url = base_url.clone();
    if let Ok(mut path) = url.path_segments_mut() {
        path.pop_if_empty().extend(segments);
    }
    url
}

pub async fn send_request(request: RequestBuilder) -> FmsResult<FmsResponse> {
    let mut response = request.timeout(REQUEST_TIMEOUT).send().await?;
    let status = response.status();
    if status == StatusCode::TOO_MANY_REQUESTS {
        let retry_after_seconds = parse_retry_after(&response).unwrap_or_default();
        return Err(FmsError::RateLimited {
            retry_after_seconds,
        });
    }
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        body.extend_from_slice(&chunk);
        if body.len() > MAX_BODY_BYTES {
            return Err(FmsError::InvalidResponse(format!(
                "the body exceeds {MAX_BODY_BYTES} bytes"
            )));
        }
    }
    Ok(FmsResponse { status, body })
}

fn parse_retry_after(response: &Response) -> Option<u32> {
    response
        .headers()
        .get(RETRY_AFTER)?
        .to_str()
        .ok()?
        .parse()
        .ok()
}

//! Failures of FMS requests. Their messages are logged, so none quotes a body.

use chrono::TimeDelta;
use reqwest::StatusCode;

pub type FmsResult<T> = Result<T, FmsError>;

const MAX_RETRY_AFTER: TimeDelta = TimeDelta::hours(1);

#[derive(Debug, thiserror::Error)]
pub enum FmsError {
    #[error("the FMS request failed")]
    Transport(#[from] reqwest::Error),
    /// `retry_after_seconds` is 0 where the FMS names no delay.
    #[error("the FMS is rate limiting requests (retry_after_seconds = {retry_after_seconds})")]
    RateLimited { retry_after_seconds: u32 },
    #[error("the FMS refused the configured credentials")]
    Unauthorized,
    #[error("the FMS refused the request with code {0}")]
    Refused(u16),
    #[error("the FMS answered with HTTP status {0}")]
    UnexpectedStatus(StatusCode),
    #[error("the FMS response is invalid: {0}")]
    InvalidResponse(String),
}

impl FmsError {
    /// Whether the FMS may have processed the request.
    pub fn is_outcome_unknown(&self) -> bool {
        match self {
            Self::Transport(error) => !error.is_connect(),
            Self::RateLimited { .. } | Self::Unauthorized | Self::Refused(_) => false,
            Self::UnexpectedStatus(_) | Self::InvalidResponse(_) => true,
        }
    }

    /// Returns `default_delay`, or the longer delay that the FMS requested.
    pub fn get_retry_delay(&self, default_delay: TimeDelta) -> TimeDelta {
        match *self {
            Self::RateLimited {
                retry_after_seconds,
            } => TimeDelta::seconds(retry_after_seconds.into())
                .min(MAX_RETRY_AFTER)
                .max(default_delay),
            _ => default_delay,
        }
    }

    pub fn log_warning(
        &self,
        operation: &str,
        fms: &super::FmsClient,
        facility_code: Option<&str>,
    ) {
        tracing::warn!(
            org_id = fms.org_id,
            connection_id = fms.connection_id,
            facility_code,
            error = self as &dyn std::error::Error,
            "FMS operation {operation} failed"
        );
    }
}

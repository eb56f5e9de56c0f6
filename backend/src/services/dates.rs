//! Validation of dates in requests.

use std::ops::RangeInclusive;

use chrono::Datelike;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;

/// chrono parses years that PostgreSQL cannot store and RFC 3339 cannot express.
const SUPPORTED_YEARS: RangeInclusive<i32> = 1..=9999;

pub fn validate_year(field: &str, date: impl Datelike) -> ApiResult<()> {
    if SUPPORTED_YEARS.contains(&date.year()) {
        return Ok(());
    }
    Err(ApiError::new(
        ErrorCode::InvalidRequest,
        format!(
            "{field} has year {}; expected {SUPPORTED_YEARS:?}",
            date.year()
        ),
    ))
}

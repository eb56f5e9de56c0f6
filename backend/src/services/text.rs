//! Validation of text that users type.

use std::ops::RangeInclusive;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;

pub const MAX_NOTE_LENGTH: usize = 2_000;
pub const MAX_TITLE_LENGTH: usize = 120;
pub const MAX_DESCRIPTION_LENGTH: usize = 2_000;

/// Returns `value` trimmed. Its length is counted in code points, as in the app.
pub fn validate_text<'a>(
    field: &str,
    value: &'a str,
    allowed_length: RangeInclusive<usize>,
) -> ApiResult<&'a str> {
    // PostgreSQL cannot store this code point.
    if value.contains('\0') {
        return Err(ApiError::new(
            ErrorCode::InvalidText,
            format!("{field} contains U+0000"),
        ));
    }
    let trimmed = value.trim();
    let length = trimmed.chars().count();
    if !allowed_length.contains(&length) {
        let (minimum, maximum) = allowed_length.into_inner();
        return Err(ApiError::new(
            ErrorCode::InvalidText,
            format!("{field} has {length} characters; expected {minimum} to {maximum}"),
        ));
    }
    Ok(trimmed)
}

//! Validation of recipient lists.

use lettre::Address;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;

const MAX_RECIPIENT_COUNT: usize = 10;
/// The longest address that fits an SMTP path (RFC 5321, 4.5.3.1.3).
const MAX_ADDRESS_LENGTH: usize = 254;

/// Returns the addresses trimmed, in lowercase and without repeats.
pub fn validate_recipients(recipients: &[String]) -> ApiResult<Vec<String>> {
    let mut addresses = Vec::new();
    for recipient in recipients {
        let address = validate_address(recipient)?;
        if !addresses.contains(&address) {
            addresses.push(address);
        }
        if addresses.len() > MAX_RECIPIENT_COUNT {
            return Err(ApiError::new(
                ErrorCode::TooManyRecipients,
                format!("recipients has more than {MAX_RECIPIENT_COUNT} distinct addresses"),
            ));
        }
    }
    Ok(addresses)
}

fn validate_address(recipient: &str) -> ApiResult<String> {
    let address = recipient.trim().to_lowercase();
    // A domain without a dot is valid syntax, but in practice it is a typing mistake.
    let is_valid = address.len() <= MAX_ADDRESS_LENGTH
        && address
            .parse::<Address>()
            .is_ok_and(|parsed| parsed.domain().contains('.'));
    if !is_valid {
        return Err(ApiError::new(
            ErrorCode::InvalidRecipient,
            format!("recipient {recipient:?} is not a valid email address"),
        ));
    }
    Ok(address)
}

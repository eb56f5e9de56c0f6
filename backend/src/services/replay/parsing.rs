//! Parses the items of a request separately, so that an invalid one affects only itself.

use serde::Deserialize;
use serde_json::value::RawValue;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::{ErrorCode, OutboxItem};
use crate::services::dates::validate_year;

const MAX_ITEM_COUNT: usize = 500;
const MAX_MESSAGE_LENGTH: usize = 300;

pub struct ParsedItem {
    pub id: Uuid,
    pub content: ApiResult<OutboxItem>,
}

#[derive(Deserialize)]
struct ItemIdentifier {
    id: Uuid,
}

/// Omits an item without a valid `id`, because no result could name it.
pub fn parse_items(raw_items: Vec<Box<RawValue>>) -> ApiResult<Vec<ParsedItem>> {
    if raw_items.len() > MAX_ITEM_COUNT {
        return Err(ApiError::new(
            ErrorCode::PayloadTooLarge,
            format!(
                "items has {} elements; the limit is {MAX_ITEM_COUNT}",
                raw_items.len()
            ),
        ));
    }
    Ok(raw_items
        .into_iter()
        .filter_map(|raw_item| parse_item(raw_item.get()))
        .collect())
}

fn parse_item(json: &str) -> Option<ParsedItem> {
    Some(match serde_json::from_str::<OutboxItem>(json) {
        Ok(item) => ParsedItem {
            id: item.id,
            content: validate_year("deviceAt", item.device_at).map(|()| item),
        },
        Err(error) => ParsedItem {
            id: serde_json::from_str::<ItemIdentifier>(json).ok()?.id,
            content: Err(convert_parse_error(&error)),
        },
    })
}

/// serde quotes the input in its message, which is stored: bound it and remove U+0000.
fn convert_parse_error(error: &serde_json::Error) -> ApiError {
    let message: String = error
        .to_string()
        .chars()
        .filter(|&character| character != '\0')
        .take(MAX_MESSAGE_LENGTH)
        .collect();
    ApiError::new(ErrorCode::InvalidRequest, message)
}

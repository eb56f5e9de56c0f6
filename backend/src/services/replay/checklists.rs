//! The rules of checklists and their results.

use std::collections::HashSet;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::models::{
    CheckResult, ChecklistItem, ChecklistTemplate, ErrorCode, ItemResult, UnitCheckUpdate,
};
use crate::services::text::validate_text;

const MAX_ITEM_COUNT: usize = 100;
const MAX_ID_LENGTH: usize = 100;
const MAX_LABEL_LENGTH: usize = 200;

pub fn get_checklist_templates<'a>(config: &'a Config, org_id: &str) -> &'a [ChecklistTemplate] {
    config
        .find_organization(org_id)
        .map_or(&[], |organization| &organization.checklist_templates)
}

/// Validates a template, or the copy of one that `walk.start` carries.
pub fn validate_checklist(
    template_id: &str,
    template_name: &str,
    items: &[ChecklistItem],
) -> ApiResult<()> {
    validate_text("template id", template_id, 1..=MAX_ID_LENGTH)?;
    validate_text("template name", template_name, 1..=MAX_LABEL_LENGTH)?;
    if !(1..=MAX_ITEM_COUNT).contains(&items.len()) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "the checklist has {} items; expected 1 to {MAX_ITEM_COUNT}",
                items.len()
            ),
        ));
    }
    let mut seen_ids = HashSet::new();
    for item in items {
        let item_id = validate_text("checklist item id", &item.id, 1..=MAX_ID_LENGTH)?;
        validate_text("checklist item label", &item.label, 1..=MAX_LABEL_LENGTH)?;
        if !seen_ids.insert(item_id) {
            return Err(ApiError::new(
                ErrorCode::InvalidRequest,
                format!("checklist item id {item_id:?} is repeated"),
            ));
        }
    }
    Ok(())
}

/// Validates `update` against its walk's checklist, which is empty on a full walk. A failed item
/// makes the result an issue, and only an issue keeps its reasons.
pub fn normalize_check(update: &mut UnitCheckUpdate, checklist: &[ChecklistItem]) -> ApiResult<()> {
    let is_known_item = |id: &String| checklist.iter().any(|item| item.id == *id);
    if !update.item_results.keys().all(is_known_item) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            format!(
                "itemResults has a key that is not a checklist item of walk {}",
                update.walk_id
            ),
        ));
    }
    if update
        .item_results
        .values()
        .any(|&result| result == ItemResult::Fail)
    {
        update.result = CheckResult::Issue;
    }
    let unanswered_item = checklist
        .iter()
        .find(|item| item.required && !update.item_results.contains_key(&item.id));
    if let (CheckResult::Ok, Some(item)) = (update.result, unanswered_item) {
        return Err(ApiError::new(
            ErrorCode::ChecklistIncomplete,
            format!(
                "result is ok, but required item {:?} has no answer",
                item.id
            ),
        ));
    }
    let is_issue = update.result == CheckResult::Issue;
    let mut seen_reasons = HashSet::new();
    update
        .issue_reasons
        .retain(|&reason| is_issue && seen_reasons.insert(reason));
    Ok(())
}

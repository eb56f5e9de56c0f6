//! The words that a report uses for the model's values.

use crate::models::{
    CheckResult, DelinquencyActionType, IssueReason, ItemResult, TaskPriority, UnitStatus, WalkUnit,
};

pub fn get_reason_label(reason: IssueReason) -> &'static str {
    match reason {
        IssueReason::PaidStillOverlocked => "Paid, still overlocked",
        IssueReason::OverlockMissing => "Overlock missing",
        IssueReason::UnexpectedOverlock => "Unexpected overlock",
        IssueReason::NoLock => "No lock",
        IssueReason::UnexpectedLock => "Unexpected lock",
        IssueReason::DoorOrLatch => "Door or latch",
        IssueReason::Leak => "Leak",
        IssueReason::Pests => "Pests",
        IssueReason::Trash => "Trash",
        IssueReason::Other => "Other",
    }
}

pub fn get_status_label(status: UnitStatus) -> &'static str {
    match status {
        UnitStatus::Vacant => "Vacant",
        UnitStatus::Occupied => "Occupied",
        UnitStatus::Reserved => "Reserved",
        UnitStatus::Unrentable => "Unrentable",
    }
}

pub fn get_result_label(result: CheckResult) -> &'static str {
    match result {
        CheckResult::Unchecked => "Not checked",
        CheckResult::Ok => "OK",
        CheckResult::Issue => "Issue",
    }
}

pub fn get_item_result_label(result: ItemResult) -> &'static str {
    match result {
        ItemResult::Pass => "Pass",
        ItemResult::Fail => "Fail",
        ItemResult::Na => "N/A",
    }
}

pub fn get_priority_label(priority: TaskPriority) -> &'static str {
    match priority {
        TaskPriority::Low => "Low priority",
        TaskPriority::Normal => "Normal priority",
        TaskPriority::High => "High priority",
    }
}

pub fn get_action_label(action_type: DelinquencyActionType) -> &'static str {
    match action_type {
        DelinquencyActionType::Call => "Call",
        DelinquencyActionType::Letter => "Letter",
        DelinquencyActionType::Visit => "Visit",
        DelinquencyActionType::Overlock => "Overlock",
        DelinquencyActionType::RemoveOverlock => "Overlock removal",
    }
}

/// `noun` must take a regular plural.
pub fn pluralize_noun(noun: &str, count: usize) -> String {
    format!("{noun}{}", if count == 1 { "" } else { "s" })
}

pub fn format_count(count: usize, noun: &str) -> String {
    format!("{count} {}", pluralize_noun(noun, count))
}

/// Writes "10x15" as "10×15" and leaves other sizes, such as "Wine box", unchanged.
pub fn format_size(size: &str) -> String {
    let dimensions: Vec<&str> = size.split(['x', 'X']).map(str::trim).collect();
    if dimensions
        .iter()
        .all(|dimension| dimension.parse::<f32>().is_ok())
    {
        dimensions.join("×")
    } else {
        size.into()
    }
}

/// For example "Occupied · 34 days late · Overlocked".
pub fn format_unit_status(unit: &WalkUnit) -> String {
    let delinquency = (unit.delinquent == Some(true)).then(|| match unit.days_past_due {
        Some(day_count @ 1..) => format!("{} late", format_count(day_count as usize, "day")),
        _ => "Delinquent".into(),
    });
    join_parts([
        Some(get_status_label(unit.status).into()),
        delinquency,
        unit.overlocked.then(|| "Overlocked".into()),
    ])
}

/// Joins the parts that are present and not empty.
pub fn join_parts(parts: impl IntoIterator<Item = Option<String>>) -> String {
    let parts: Vec<String> = parts
        .into_iter()
        .flatten()
        .filter(|part| !part.is_empty())
        .collect();
    parts.join(" · ")
}

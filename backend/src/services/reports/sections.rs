//! The lists of a report, in the order in which it shows them.

use super::labels::{
    format_size, format_unit_status, get_action_label, get_priority_label, get_reason_label,
    get_result_label, join_parts,
};
use super::time_format::TimeFormatter;
use super::unit_table::group_units;
use crate::models::{
    CheckResult, ChecklistItem, FmsState, ItemResult, Photo, Report, ReportAction, ReportTask,
    TaskPriority, WalkUnit,
};

/// Keeps an entry short enough for one printed page and for the size limit of mail.
const UNCHECKED_UNITS_PER_ENTRY: usize = 200;
const CONTINUED_IN_CSV: &str = "This list continues in the attached CSV file.";
const CONTINUED_IN_APP: &str = "This list continues in the Latchwalk app.";

pub struct Section<'a> {
    pub title: &'static str,
    pub record_count: usize,
    pub entries: Vec<Entry<'a>>,
    /// Shown where mail has no room for every entry.
    pub truncation_text: &'static str,
}

#[derive(Default)]
pub struct Entry<'a> {
    pub heading: &'a str,
    pub badges: Vec<(&'static str, Tone)>,
    pub caption: String,
    pub failed_items: Vec<&'a str>,
    pub paragraphs: Vec<String>,
    pub photos: &'a [Photo],
}

#[derive(Clone, Copy)]
pub enum Tone {
    Danger,
    Warning,
    Success,
    Info,
    Neutral,
}

/// Returns the sections that have entries.
pub fn build_sections(report: &Report, times: TimeFormatter) -> Vec<Section<'_>> {
    let units = &report.completed_walk.units;
    let checklist_items = &report.completed_walk.walk.checklist_items;
    let convert_unit = |unit| build_unit_entry(unit, checklist_items, times);
    let convert_action = |action| build_action_entry(action, times);
    let (issues, other_units): (Vec<_>, Vec<_>) = units
        .iter()
        .partition(|unit| unit.result == CheckResult::Issue);
    let annotated_units = other_units
        .into_iter()
        .filter(|unit| !unit.notes.is_empty() || !unit.photos.is_empty());
    let tasks = report.tasks.iter().flatten();
    let overlocks = report.overlocks.iter().flatten();
    let follow_ups = report.follow_ups.iter().flatten();

    let mut sections = vec![
        build_section(
            "Issues",
            issues.into_iter().map(convert_unit),
            CONTINUED_IN_CSV,
        ),
        build_section(
            "Tasks created",
            tasks.map(build_task_entry),
            CONTINUED_IN_APP,
        ),
        build_section(
            "Overlock actions",
            overlocks.map(convert_action),
            CONTINUED_IN_APP,
        ),
        build_section(
            "Follow-ups",
            follow_ups.map(convert_action),
            CONTINUED_IN_APP,
        ),
        build_unchecked_section(units),
        build_section(
            "Other units with notes or photos",
            annotated_units.map(convert_unit),
            CONTINUED_IN_CSV,
        ),
    ];
    sections.retain(|section| !section.entries.is_empty());
    sections
}

fn build_section<'a>(
    title: &'static str,
    entries: impl Iterator<Item = Entry<'a>>,
    truncation_text: &'static str,
) -> Section<'a> {
    let entries: Vec<Entry> = entries.collect();
    Section {
        title,
        record_count: entries.len(),
        entries,
        truncation_text,
    }
}

fn build_unchecked_section(units: &[WalkUnit]) -> Section<'_> {
    let groups = group_units(units, CheckResult::Unchecked);
    let chunks = groups
        .iter()
        .flat_map(|group| group.chunks(UNCHECKED_UNITS_PER_ENTRY));
    let entries = chunks.map(|chunk| {
        let numbers: Vec<&str> = chunk.iter().map(|unit| unit.number.as_str()).collect();
        Entry {
            heading: &chunk[0].group_name,
            paragraphs: vec![numbers.join(", ")],
            ..Entry::default()
        }
    });
    Section {
        record_count: groups.iter().map(Vec::len).sum(),
        ..build_section("Not checked", entries, CONTINUED_IN_CSV)
    }
}

fn build_unit_entry<'a>(
    unit: &'a WalkUnit,
    checklist_items: &'a [ChecklistItem],
    times: TimeFormatter,
) -> Entry<'a> {
    let tone = match unit.result {
        CheckResult::Issue => Tone::Danger,
        CheckResult::Ok => Tone::Success,
        CheckResult::Unchecked => Tone::Neutral,
    };
    let reasons = unit.issue_reasons.iter();
    let mut badges: Vec<_> = reasons
        .map(|reason| (get_reason_label(*reason), tone))
        .collect();
    if badges.is_empty() {
        badges.push((get_result_label(unit.result), tone));
    }
    Entry {
        heading: &unit.number,
        badges,
        caption: join_parts([
            Some(unit.group_name.clone()),
            Some(format_size(&unit.size)),
            Some(format_unit_status(unit)),
            unit.checked_at.map(|instant| times.format_time(instant)),
        ]),
        failed_items: checklist_items
            .iter()
            .filter(|item| unit.item_results.get(&item.id) == Some(&ItemResult::Fail))
            .map(|item| item.label.as_str())
            .collect(),
        paragraphs: unit.notes.iter().map(|note| note.text.clone()).collect(),
        photos: &unit.photos,
    }
}

fn build_task_entry(task: &ReportTask) -> Entry<'_> {
    let tone = match task.priority {
        TaskPriority::High => Tone::Danger,
        TaskPriority::Normal => Tone::Info,
        TaskPriority::Low => Tone::Neutral,
    };
    Entry {
        heading: &task.title,
        badges: vec![(get_priority_label(task.priority), tone)],
        caption: join_parts([
            task.unit_number
                .as_ref()
                .map(|number| format!("Unit {number}")),
            task.due_date
                .map(|date| date.format("Due %b %-d, %Y").to_string()),
        ]),
        paragraphs: vec![task.description.clone()],
        ..Entry::default()
    }
}

fn build_action_entry(entry: &ReportAction, times: TimeFormatter) -> Entry<'_> {
    let action = &entry.action;
    let state_badge = match action.fms_state {
        FmsState::Applied => ("Confirmed", Tone::Success),
        FmsState::Pending => ("Waiting for FMS", Tone::Warning),
        FmsState::Rejected => ("Rejected", Tone::Danger),
    };
    let mut paragraphs = vec![action.outcome.clone()];
    paragraphs.extend(entry.notes.iter().map(|note| note.text.clone()));
    paragraphs.extend(action.fms_message.clone());
    Entry {
        heading: &entry.unit_number,
        badges: vec![
            (get_action_label(action.action_type), Tone::Neutral),
            state_badge,
        ],
        caption: format!(
            "{} · {}",
            action.author_name,
            times.format_time(action.created_at)
        ),
        paragraphs,
        ..Entry::default()
    }
}

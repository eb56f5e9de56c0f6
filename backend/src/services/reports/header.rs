//! What identifies a report: its heading, counts, subject line and file name.

use chrono::TimeDelta;

use super::labels::{format_count, pluralize_noun};
use super::time_format::TimeFormatter;
use crate::models::{CompletedWalk, DelinquencyActionType, FmsState, Report, Walk};

const MAX_FILE_NAME_PREFIX_LENGTH: usize = 40;

pub struct Header {
    pub facility_name: String,
    pub walk_title: String,
    pub date: String,
    pub facts: Vec<LabeledValue>,
    pub counts: Vec<LabeledValue>,
    /// One line, without control characters.
    pub subject: String,
    /// Without an extension.
    pub file_stem: String,
}

pub struct LabeledValue {
    pub label: String,
    pub value: String,
}

fn label_value(label: &str, value: impl ToString) -> LabeledValue {
    LabeledValue {
        label: label.into(),
        value: value.to_string(),
    }
}

pub fn build_header(report: &Report, times: TimeFormatter) -> Header {
    let walk = &report.completed_walk.walk;
    let mut facts = build_time_facts(walk, times);
    facts.push(label_value("Walked by", &walk.user_name));
    facts.push(label_value("Groups", format_scope(&report.completed_walk)));
    Header {
        facility_name: report.facility_name.clone(),
        walk_title: walk
            .template_name
            .as_deref()
            .unwrap_or("Full walkthrough")
            .into(),
        date: times.started_at.format("%A, %B %-d, %Y").to_string(),
        facts,
        counts: build_counts(report),
        subject: format_subject(report, times),
        file_stem: format_file_stem(&report.facility_name, times),
    }
}

fn build_time_facts(walk: &Walk, times: TimeFormatter) -> Vec<LabeledValue> {
    let mut instants = vec![("Started", walk.started_at)];
    match (walk.device_completed_at, walk.completed_at) {
        (Some(device_time), Some(server_time))
            if (server_time - device_time).abs() > TimeDelta::minutes(1) =>
        {
            instants.extend([("Finished", device_time), ("Synced", server_time)]);
        }
        (_, server_time) => instants.extend(server_time.map(|instant| ("Finished", instant))),
    }
    instants
        .into_iter()
        .map(|(label, instant)| label_value(label, times.format_time_with_zone(instant)))
        .collect()
}

fn format_scope(completed_walk: &CompletedWalk) -> String {
    if completed_walk.walk.group_ids.is_empty() {
        return "All groups".into();
    }
    let units = completed_walk.units.iter();
    let mut names: Vec<&str> = units.map(|unit| unit.group_name.as_str()).collect();
    names.dedup();
    names.join(" · ")
}

fn build_counts(report: &Report) -> Vec<LabeledValue> {
    let walk_counts = report.completed_walk.counts;
    let checked_label = format!("of {} checked", walk_counts.unit_count);
    let label_count = |noun, count| label_value(&pluralize_noun(noun, count), count);
    let mut counts = vec![
        label_value(&checked_label, walk_counts.checked_count),
        label_count("issue", walk_counts.issue_count as usize),
    ];
    if let Some(tasks) = &report.tasks {
        counts.push(label_count("task", tasks.len()));
    }
    if let Some(overlocks) = &report.overlocks {
        let applied = overlocks.iter().filter(|entry| {
            entry.action.action_type == DelinquencyActionType::Overlock
                && entry.action.fms_state == FmsState::Applied
        });
        counts.push(label_count("overlock", applied.count()));
    }
    counts
}

fn format_subject(report: &Report, times: TimeFormatter) -> String {
    let facility_name = join_words(&report.facility_name, char::is_control, " ");
    let date = times.started_at.format("%b %-d");
    let counts = report.completed_walk.counts;
    let issues = match counts.issue_count {
        0 => "no issues".into(),
        count => format_count(count as usize, "issue"),
    };
    format!(
        "{facility_name} walk, {date}: {issues}, {} of {} checked",
        counts.checked_count, counts.unit_count
    )
}

fn format_file_stem(facility_name: &str, times: TimeFormatter) -> String {
    let prefix: String = facility_name
        .chars()
        .take(MAX_FILE_NAME_PREFIX_LENGTH)
        .collect();
    let name = format!("{prefix} walk {}", times.started_at.format("%Y-%m-%d %H%M"));
    join_words(&name, |character| !character.is_alphanumeric(), "-")
}

fn join_words(text: &str, is_delimiter: fn(char) -> bool, separator: &str) -> String {
    let words: Vec<&str> = text
        .split(is_delimiter)
        .filter(|word| !word.is_empty())
        .collect();
    words.join(separator)
}

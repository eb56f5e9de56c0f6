//! The CSV of every unit of a walk.

use super::labels::{get_item_result_label, get_reason_label, get_result_label, get_status_label};
use super::time_format::TimeFormatter;
use crate::models::{CompletedWalk, WalkUnit};

/// Without it Excel decodes the file in the system's code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";

struct Column<'a> {
    name: &'a str,
    get_value: Box<dyn Fn(&WalkUnit) -> String + 'a>,
}

fn define_column<'a>(name: &'a str, get_value: impl Fn(&WalkUnit) -> String + 'a) -> Column<'a> {
    Column {
        name,
        get_value: Box::new(get_value),
    }
}

pub fn write_csv(completed_walk: &CompletedWalk, times: TimeFormatter) -> anyhow::Result<Vec<u8>> {
    let columns = build_columns(completed_walk, times);
    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(
        columns
            .iter()
            .map(|column| escape_formula(column.name.into())),
    )?;
    for unit in &completed_walk.units {
        writer.write_record(
            columns
                .iter()
                .map(|column| escape_formula((column.get_value)(unit))),
        )?;
    }
    Ok(writer.into_inner()?)
}

fn build_columns(completed_walk: &CompletedWalk, times: TimeFormatter) -> Vec<Column<'_>> {
    let mut columns = vec![
        define_column("Group", |unit| unit.group_name.clone()),
        define_column("Unit", |unit| unit.number.clone()),
        define_column("Size", |unit| unit.size.clone()),
        define_column("Status", |unit| get_status_label(unit.status).into()),
        define_column("Overlocked", |unit| {
            if unit.overlocked { "Yes" } else { "No" }.into()
        }),
    ];
    if completed_walk
        .units
        .iter()
        .any(|unit| unit.days_past_due.is_some())
    {
        columns.push(define_column("Days past due", |unit| {
            unit.days_past_due.unwrap_or(0).to_string()
        }));
    }
    columns.extend([
        define_column("Result", |unit| get_result_label(unit.result).into()),
        define_column("Checked at", move |unit| {
            let local = unit
                .checked_at
                .map(|instant| times.convert_to_local(instant));
            local.map_or(String::new(), |time| {
                time.format("%Y-%m-%d %H:%M").to_string()
            })
        }),
        define_column("Issue reasons", |unit| {
            let labels = unit.issue_reasons.iter().copied().map(get_reason_label);
            labels.collect::<Vec<_>>().join("; ")
        }),
    ]);
    columns.extend(completed_walk.walk.checklist_items.iter().map(|item| {
        define_column(&item.label, |unit| {
            let result = unit.item_results.get(&item.id).copied();
            result.map_or("", get_item_result_label).into()
        })
    }));
    columns.extend([
        define_column("Notes", |unit| {
            let texts = unit.notes.iter().map(|note| note.text.as_str());
            texts.collect::<Vec<_>>().join("\n")
        }),
        define_column("Photos", |unit| unit.photos.len().to_string()),
    ]);
    columns
}

/// A spreadsheet evaluates a cell that starts with one of these characters, even a quoted one.
fn escape_formula(value: String) -> String {
    if value.trim_start().starts_with(['=', '+', '-', '@']) {
        format!("'{value}")
    } else {
        value
    }
}

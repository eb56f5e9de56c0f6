//! The printed tables of the units that were marked OK.

use super::labels::{format_size, format_unit_status};
use super::time_format::TimeFormatter;
use crate::models::{CheckResult, WalkUnit};

pub struct UnitTable<'a> {
    pub group_name: &'a str,
    pub units: Vec<TableUnit<'a>>,
}

pub struct TableUnit<'a> {
    pub number: &'a str,
    pub size: String,
    pub status: String,
    pub checked_at: String,
}

/// Returns the units that have `result`, one non-empty list per group, in walking order.
pub fn group_units(units: &[WalkUnit], result: CheckResult) -> Vec<Vec<&WalkUnit>> {
    units
        .chunk_by(|previous, next| previous.group_name == next.group_name)
        .map(|group| group.iter().filter(|unit| unit.result == result).collect())
        .filter(|group: &Vec<_>| !group.is_empty())
        .collect()
}

pub fn build_unit_tables(units: &[WalkUnit], times: TimeFormatter) -> Vec<UnitTable<'_>> {
    group_units(units, CheckResult::Ok)
        .into_iter()
        .map(|group| UnitTable {
            group_name: &group[0].group_name,
            units: group
                .iter()
                .map(|unit| build_table_unit(unit, times))
                .collect(),
        })
        .collect()
}

fn build_table_unit(unit: &WalkUnit, times: TimeFormatter) -> TableUnit<'_> {
    let checked_at = unit.checked_at.map(|instant| times.format_time(instant));
    TableUnit {
        number: &unit.number,
        size: format_size(&unit.size),
        status: format_unit_status(unit),
        checked_at: checked_at.unwrap_or_default(),
    }
}

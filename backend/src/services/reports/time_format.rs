//! Times as a report shows them.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;

#[derive(Clone, Copy)]
pub struct TimeFormatter {
    /// The start of the walk, in the facility's timezone. Its day is the report's date.
    pub started_at: DateTime<Tz>,
}

impl TimeFormatter {
    pub fn convert_to_local(self, instant: DateTime<Utc>) -> DateTime<Tz> {
        instant.with_timezone(&self.started_at.timezone())
    }

    /// "8:47 AM", preceded by the date where it is not the report's date.
    pub fn format_time(self, instant: DateTime<Utc>) -> String {
        let local = self.convert_to_local(instant);
        let pattern = if local.date_naive() == self.started_at.date_naive() {
            "%-I:%M %p"
        } else {
            "%b %-d, %-I:%M %p"
        };
        local.format(pattern).to_string()
    }

    pub fn format_time_with_zone(self, instant: DateTime<Utc>) -> String {
        let zone = self.convert_to_local(instant).format("%Z");
        format!("{} {zone}", self.format_time(instant))
    }
}

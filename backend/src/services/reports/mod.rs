//! The report of a completed walk: its model, and that model as HTML, plain text and CSV.

mod csv_export;
mod header;
mod labels;
mod model;
mod rendering;
mod sections;
mod snapshot;
mod thumbnails;
mod time_format;
mod unit_table;

pub use model::load_report;
pub use rendering::{ReportMail, render_mail, render_print, render_report};
pub use snapshot::copy_tasks_and_actions;

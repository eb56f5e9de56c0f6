//! The report of a completed walk: its model, and that model as HTML, plain text and CSV.

mod snapshot;

pub use snapshot::copy_tasks_and_actions;

//! Stores what was read from the FMS. An import that changes nothing rolls back, so that it
//! raises no facility version and makes no device pull.

mod facilities;
mod groups;
mod schedule;
mod tasks;
mod units;

pub use facilities::import_facility;
pub use schedule::{schedule_immediate_polls, schedule_poll};
pub use tasks::import_tasks;
pub use units::{import_units, store_units};

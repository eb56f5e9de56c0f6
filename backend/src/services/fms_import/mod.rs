//! Stores what was read from the FMS. An import that changes nothing rolls back, so that it
//! raises no facility version and makes no device pull.

mod facilities;
mod groups;
mod tasks;
mod units;

pub use facilities::import_facility;
pub use tasks::import_tasks;
pub use units::{import_units, store_units};

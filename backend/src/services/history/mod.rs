//! Reads completed walks and audit trails.

mod audit_trail;
mod completed_walk;
mod records;
mod walk_list;

pub use audit_trail::list_audit_events;
pub use completed_walk::{authorize_walk, load_completed_walk, require_completed_walk};
pub use records::{group_by_owner, load_notes};
pub use walk_list::list_walks;

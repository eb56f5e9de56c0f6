//! The types that cross the HTTP API.

mod attachments;
mod audit;
mod auth;
mod changes;
mod delinquency;
mod errors;
mod facilities;
mod history;
mod outbox;
mod permissions;
mod report_mail;
mod reports;
mod tasks;
mod walks;

pub use attachments::*;
pub use audit::*;
pub use auth::*;
pub use changes::*;
pub use delinquency::*;
pub use errors::*;
pub use facilities::*;
pub use history::*;
pub use outbox::*;
pub use permissions::*;
pub use report_mail::*;
pub use reports::*;
pub use tasks::*;
pub use walks::*;

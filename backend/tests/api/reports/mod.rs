//! Walk history, audit trails, reports and their mail.

mod audit_trail;
mod automatic_mail;
mod delivery;
mod email_requests;
mod fake_mailer;
mod history;
mod immutability;
mod mail_content;
mod permissions;
mod print;
mod requests;
mod size_limits;
mod timezones;
mod walks;

/// What nearly every test of this directory uses.
mod prelude {
    pub use chrono::TimeDelta;

    pub use super::fake_mailer::FakeMailer;
    pub use crate::support::select_values;
    pub use crate::sync::prelude::*;

    pub const RECIPIENT: &str = "owner@example.com";
}

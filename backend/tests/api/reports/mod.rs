//! Walk history, audit trails, reports and their mail.

mod audit_trail;
mod automatic_mail;
mod delivery;
mod email_requests;
mod history;
mod immutability;
mod mail_content;
mod permissions;
mod print;
mod size_limits;
mod support;

//! The FMS connectors, their jobs, and the routes for overlocks and follow-ups.

mod action_lookup;
mod action_permissions;
mod discovery;
mod documents;
mod fixture;
mod fms_b;
mod follow_ups;
mod overlocks;
mod poll_failures;
mod task_sync;
mod unit_import;

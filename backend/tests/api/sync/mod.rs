//! Outbox replay, the changes feed and photo files.

pub mod items;

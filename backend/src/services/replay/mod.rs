//! Applies outbox items.

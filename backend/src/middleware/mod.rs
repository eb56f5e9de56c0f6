//! Extractors and layers that every route shares.

mod authentication;
pub mod extract;

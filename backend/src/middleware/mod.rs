//! Extractors and layers that every route shares.

mod authentication;
pub mod client_address;
pub mod extract;
pub mod layers;

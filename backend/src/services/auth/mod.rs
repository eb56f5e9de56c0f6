//! Single sign-on and sessions.

mod attempts;
mod claims;
pub mod claims_refresh;
mod encryption;
mod provider;
mod provider_types;
pub mod sessions;
pub mod sign_in;
pub mod tokens;
pub mod users;

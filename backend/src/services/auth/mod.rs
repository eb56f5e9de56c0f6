//! Single sign-on and sessions.

pub mod sessions;

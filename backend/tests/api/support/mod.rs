//! The application under test, and builders for its rows.

mod application;
mod builders;
mod clock;
mod config;
mod database;
mod facility_lock;
mod json;
mod polling;

pub use application::*;
pub use builders::*;
pub use clock::*;
pub use config::*;
pub use json::*;
pub use polling::*;

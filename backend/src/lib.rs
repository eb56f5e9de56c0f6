//! The HTTP API and background jobs of Latchwalk.

pub mod clock;
pub mod config;
pub mod error;
pub mod fms;
pub mod jobs;
pub mod middleware;
pub mod models;
pub mod routes;
pub mod server;
pub mod services;
pub mod state;

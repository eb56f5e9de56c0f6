//! What belongs to no feature: configuration, middleware, the job loop and cleanup.

mod cleanup;
mod configuration;
mod job_loop;
mod middleware;

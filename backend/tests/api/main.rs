//! Tests of the running application, each on its own database.

mod accounts;
mod fms;
mod reports;
mod server;
mod support;
mod sync;

//! Report settings, the mail queue and delivery.

mod queue;
mod recipients;
mod settings;

pub use queue::queue_automatic_send;
pub use settings::update_setting;

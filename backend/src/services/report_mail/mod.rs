//! Report settings, the mail queue and delivery.

pub mod deliveries;
pub mod mailer;
pub mod message;
mod queue;
mod recipients;
mod sends;
mod settings;

pub use queue::queue_automatic_send;
pub use sends::{load_latest_sends, request_send};
pub use settings::update_setting;

//! The dependencies that handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::{Semaphore, broadcast};
use tokio_util::task::TaskTracker;

use crate::clock::Clock;
use crate::config::Config;
use crate::models::FacilityVersionEvent;
use crate::services::photos::IMAGE_PERMIT_COUNT;

/// A WebSocket that falls further behind reads the current versions from the database.
const VERSION_EVENT_CAPACITY: usize = 1024;

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub config: Arc<Config>,
    pub clock: Arc<dyn Clock>,
    /// For the FMS and the identity provider. It follows no redirect.
    pub http_client: reqwest::Client,
    /// Runs work that must outlive its request; shutdown waits for it.
    pub task_tracker: TaskTracker,
    /// Bounds the memory that concurrent image decoding takes.
    pub image_semaphore: Arc<Semaphore>,
    /// Fans the database's version notifications out to this instance's WebSockets.
    pub version_events: broadcast::Sender<FacilityVersionEvent>,
}

impl AppState {
    pub fn new(pool: PgPool, config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            config: Arc::new(config),
            clock,
            http_client: reqwest::Client::builder()
                .redirect(reqwest::redirect::Policy::none())
                .build()?,
            task_tracker: TaskTracker::new(),
            image_semaphore: Arc::new(Semaphore::new(IMAGE_PERMIT_COUNT)),
            version_events: broadcast::Sender::new(VERSION_EVENT_CAPACITY),
        })
    }
}

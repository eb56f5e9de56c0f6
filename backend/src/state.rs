//! The dependencies that handlers and jobs share.

use std::sync::Arc;

use sqlx::PgPool;

use crate::clock::Clock;
use crate::config::Config;

#[derive(Clone)]
pub struct AppState {
    pub pool: PgPool,
    pub config: Arc<Config>,
    pub clock: Arc<dyn Clock>,
    /// For the FMS and the identity provider. It follows no redirect.
    pub http_client: reqwest::Client,
    /// Runs work that must outlive its request; shutdown waits for it.
    pub task_tracker: tokio_util::task::TaskTracker,
    /// Bounds the memory that concurrent image decoding takes.
    pub image_semaphore: Arc<tokio::sync::Semaphore>,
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
            task_tracker: tokio_util::task::TaskTracker::new(),
            image_semaphore: Arc::new(tokio::sync::Semaphore::new(
                crate::services::photos::IMAGE_PERMIT_COUNT,
            )),
        })
    }
}

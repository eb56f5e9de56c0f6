//! Background jobs: each is a single-step function under `spawn_loop`.

pub mod claims_refresh;
pub mod cleanup;
pub mod fms;
pub mod report_mail;
pub mod version_listener;

use std::panic::AssertUnwindSafe;
use std::time::Duration;

use futures_util::FutureExt;
use tokio_util::sync::CancellationToken;

use crate::error::ApiResult;
use crate::state::AppState;

const IDLE_DELAY: Duration = Duration::from_millis(500);
const CLEANUP_INTERVAL: Duration = Duration::from_secs(300);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum StepOutcome {
    Processed,
    Idle,
}

/// Starts every job on `state.task_tracker`; they stop when `shutdown` is canceled.
pub fn spawn_jobs(state: &AppState, shutdown: &CancellationToken) -> anyhow::Result<()> {
    claims_refresh::spawn_jobs(state, shutdown);
    spawn_loop_with_delay(
        "cleanup",
        CLEANUP_INTERVAL,
        state,
        shutdown,
        cleanup::run_step,
    );
    version_listener::spawn_job(state, shutdown);
    fms::spawn_jobs(state, shutdown);
    report_mail::spawn_jobs(state, shutdown)
}

/// Repeats `run_step` until `shutdown` is canceled, with a delay after an idle or failed step.
pub fn spawn_loop<StepFuture: Future<Output = ApiResult<StepOutcome>> + Send>(
    job_name: &'static str,
    state: &AppState,
    shutdown: &CancellationToken,
    run_step: impl Fn(AppState) -> StepFuture + Send + 'static,
) {
    spawn_loop_with_delay(job_name, IDLE_DELAY, state, shutdown, run_step);
}

pub fn spawn_loop_with_delay<StepFuture: Future<Output = ApiResult<StepOutcome>> + Send>(
    job_name: &'static str,
    idle_delay: Duration,
    state: &AppState,
    shutdown: &CancellationToken,
    run_step: impl Fn(AppState) -> StepFuture + Send + 'static,
) {
    let task_tracker = state.task_tracker.clone();
    let (state, shutdown) = (state.clone(), shutdown.clone());
    task_tracker.spawn(async move {
        while !shutdown.is_cancelled() {
            let step = AssertUnwindSafe(run_step(state.clone()));
            match step.catch_unwind().await {
                Ok(Ok(StepOutcome::Processed)) => continue,
                Ok(Ok(StepOutcome::Idle)) => {}
                Ok(Err(error)) => tracing::error!(job_name, "job step failed: {error:#}"),
                Err(_) => tracing::error!(job_name, "job step panicked"),
            }
            shutdown
                .run_until_cancelled(tokio::time::sleep(idle_delay))
                .await;
        }
    });
}

//! Background jobs: each is a single-step function under `spawn_loop`.

pub mod fms;
pub mod report_mail;

use std::time::Duration;

use tokio_util::sync::CancellationToken;

use crate::error::ApiResult;
use crate::state::AppState;

const IDLE_DELAY: Duration = Duration::from_millis(500);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum StepOutcome {
    Processed,
    Idle,
}

/// Starts every job on `state.task_tracker`; they stop when `shutdown` is canceled.
pub fn spawn_jobs(state: &AppState, shutdown: &CancellationToken) -> anyhow::Result<()> {
    fms::spawn_jobs(state, shutdown)?;
    report_mail::spawn_jobs(state, shutdown)
}

/// Repeats `run_step` until `shutdown` is canceled, with a delay after an idle or failed step.
pub fn spawn_loop<Step, StepFuture>(
    job_name: &'static str,
    state: &AppState,
    shutdown: &CancellationToken,
    run_step: Step,
) where
    Step: Fn(AppState) -> StepFuture + Send + 'static,
    StepFuture: Future<Output = ApiResult<StepOutcome>> + Send,
{
    let task_tracker = state.task_tracker.clone();
    let (state, shutdown) = (state.clone(), shutdown.clone());
    task_tracker.spawn(async move {
        while !shutdown.is_cancelled() {
            match run_step(state.clone()).await {
                Ok(StepOutcome::Processed) => continue,
                Ok(StepOutcome::Idle) => {}
                Err(error) => tracing::error!(job_name, "job step failed: {error:#}"),
            }
            shutdown
                .run_until_cancelled(tokio::time::sleep(IDLE_DELAY))
                .await;
        }
    });
}

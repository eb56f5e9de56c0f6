//! The jobs that talk to the FMS. Each connection has its own workers, so that an outage of one
//! FMS delays no other.

mod action_lookup;
mod discovery;
mod poll;
mod task_push;

use std::sync::Arc;

use tokio_util::sync::CancellationToken;

pub use action_lookup::look_up_next_action;
pub use discovery::discover_facilities;
pub use poll::poll_next_facility;
pub use task_push::push_next_task;

use super::{StepOutcome, spawn_loop};
use crate::error::ApiResult;
use crate::fms::FmsClient;
use crate::state::AppState;

const POLL_WORKER_COUNT: usize = 4;

pub fn spawn_jobs(state: &AppState, shutdown: &CancellationToken) {
    for organization in &state.config.organizations {
        for connection in &organization.fms_connections {
            let fms = Arc::new(FmsClient::new(state, &organization.id, connection));
            let discovery_loop = discovery::run_loop(state.clone(), fms.clone(), shutdown.clone());
            state.task_tracker.spawn(discovery_loop);
            for _ in 0..POLL_WORKER_COUNT {
                spawn_worker("fms_poll", state, shutdown, &fms, poll_next_facility);
            }
            spawn_worker(
                "fms_action_lookup",
                state,
                shutdown,
                &fms,
                look_up_next_action,
            );
            spawn_worker("fms_task_push", state, shutdown, &fms, push_next_task);
        }
    }
}

fn spawn_worker<StepFuture>(
    job_name: &'static str,
    state: &AppState,
    shutdown: &CancellationToken,
    fms: &Arc<FmsClient>,
    run_step: fn(AppState, Arc<FmsClient>) -> StepFuture,
) where
    StepFuture: Future<Output = ApiResult<StepOutcome>> + Send + 'static,
{
    let fms = fms.clone();
    spawn_loop(job_name, state, shutdown, move |state| {
        run_step(state, fms.clone())
    });
}

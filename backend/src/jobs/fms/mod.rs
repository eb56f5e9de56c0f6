//! The jobs that talk to the FMS.

use tokio_util::sync::CancellationToken;

use crate::state::AppState;

pub fn spawn_jobs(_state: &AppState, _shutdown: &CancellationToken) -> anyhow::Result<()> {
    Ok(())
}

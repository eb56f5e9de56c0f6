//! Forwards the facility versions that any instance commits to this instance's WebSockets.

use anyhow::Context;
use sqlx::postgres::PgListener;
use tokio_util::sync::CancellationToken;

use super::{StepOutcome, spawn_loop};
use crate::error::ApiResult;
use crate::services::facility_transaction::VERSION_CHANNEL;
use crate::state::AppState;

pub fn spawn_job(state: &AppState, shutdown: &CancellationToken) {
    let step_shutdown = shutdown.clone();
    spawn_loop("version_listener", state, shutdown, move |state| {
        let shutdown = step_shutdown.clone();
        async move {
            let listener = connect_listener(&state).await?;
            let forwarding = forward_notifications(state, listener);
            shutdown.run_until_cancelled(forwarding).await.transpose()?;
            Ok(StepOutcome::Idle)
        }
    });
}

pub async fn connect_listener(state: &AppState) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.listen(VERSION_CHANNEL).await?;
    Ok(listener)
}

/// Returns only with an error. Notifications are lost while `listener` reconnects; each
/// WebSocket catches up at its next heartbeat.
pub async fn forward_notifications(state: AppState, mut listener: PgListener) -> ApiResult<()> {
    loop {
        let notification = listener.recv().await?;
        let event = serde_json::from_str(notification.payload())
            .with_context(|| format!("parsing a notification on {VERSION_CHANNEL}"))?;
        // `send` fails only while no WebSocket is open.
        state.version_events.send(event).ok();
    }
}

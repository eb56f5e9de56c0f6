//! Finds the facilities of a connection. The import is idempotent, so it needs no lease.

use std::sync::Arc;

use chrono::TimeDelta;
use tokio_util::sync::CancellationToken;

use crate::fms::FmsClient;
use crate::services::fms_import;
use crate::state::AppState;

pub(super) async fn run_loop(state: AppState, fms: Arc<FmsClient>, shutdown: CancellationToken) {
    if let Err(error) = fms_import::schedule_immediate_polls(&state, &fms).await {
        tracing::error!(
            fms.connection_id,
            "scheduling the first polls failed: {error}"
        );
    }
    while !shutdown.is_cancelled() {
        let delay = discover_facilities(&state, &fms).await;
        shutdown
            .run_until_cancelled(tokio::time::sleep(delay.to_std().unwrap_or_default()))
            .await;
    }
}

/// Imports the connection's facilities, and returns the delay before the next run.
pub async fn discover_facilities(state: &AppState, fms: &FmsClient) -> TimeDelta {
    let facilities = match fms.connector.list_facilities().await {
        Ok(facilities) => facilities,
        Err(error) => {
            error.log_warning("list_facilities", fms, None);
            return error.get_retry_delay(fms.poll_interval);
        }
    };
    for facility in &facilities {
        if let Err(error) = fms_import::import_facility(state, fms, facility).await {
            tracing::error!(
                fms.org_id,
                fms.connection_id,
                facility.code,
                "facility import failed: {error:#}"
            );
        }
    }
    fms.poll_interval
}

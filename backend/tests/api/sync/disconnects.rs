//! A client that disconnects during a replay.

use super::prelude::*;
use crate::support::wait_until;

const WAITING_CONNECTIONS: &str =
    "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
const OPEN_TRANSACTIONS: &str =
    "pg_stat_activity WHERE datname = current_database() AND state LIKE 'idle in transaction%'";

async fn wait_until_row_exists(device: &Device, source: &'static str) {
    wait_until(async || device.app.count_rows(source).await > 0).await;
}

/// Disconnects while the batch waits for the facility lock, then lets it commit.
async fn disconnect_during_replay(device: &Device, items: &[Value]) {
    let lock_holder = device.app.lock_facility(&device.facility).await;
    tokio::select! {
        _ = device.send_items(items) => panic!("the replay did not wait for the facility lock"),
        () = wait_until_row_exists(device, WAITING_CONNECTIONS) => {}
    }
    lock_holder.commit().await.unwrap();
    wait_until_row_exists(device, "replay_results").await;
}

#[sqlx::test]
async fn disconnect_leaves_no_connection_idle_in_a_transaction(pool: PgPool) {
    let device = Device::start(pool).await;

    disconnect_during_replay(&device, &[build_task_create(Uuid::new_v4())]).await;

    assert_eq!(device.app.count_rows(OPEN_TRANSACTIONS).await, 0);
}

#[sqlx::test]
async fn retry_after_a_disconnect_is_a_duplicate(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = [build_task_create(Uuid::new_v4())];
    disconnect_during_replay(&device, &items).await;

    assert_eq!(device.replay_items(&items).await, ["duplicate"]);
}

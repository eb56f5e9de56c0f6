//! The WebSocket that announces facility versions.

use std::time::Duration;

use axum::extract::State;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::ws::{Message, WebSocket, WebSocketUpgrade};
use axum::response::Response;
use tokio::time::{Instant, MissedTickBehavior};

use crate::error::ApiResult;
use crate::middleware::extract::convert_rejection;
use crate::models::{ErrorBody, FacilityVersionEvent};
use crate::services::auth::sessions::Session;
use crate::services::live::Subscription;
use crate::state::AppState;

/// Shorter than the 60 seconds after which reverse proxies commonly close an idle connection.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(30);
/// Coalesces a burst of writes, since each event costs queries here and a pull on the phone.
const MIN_EVENT_INTERVAL: Duration = Duration::from_secs(1);
/// A client has nothing to send but control frames.
const MAX_INCOMING_BYTES: usize = 1024;

/// Open a WebSocket of facility versions
///
/// It sends one `FacilityVersionEvent` text frame per assigned facility at once, and another
/// after a change, at most once a second. It closes when the session ends.
#[utoipa::path(
    get, path = "/live", operation_id = "openLiveUpdates", tag = "facilities",
    responses(
        (status = 101, description = "The WebSocket is open", body = FacilityVersionEvent),
        (status = 400, description = "The request is not a WebSocket handshake", body = ErrorBody),
    )
)]
pub async fn open_live_updates(
    State(state): State<AppState>,
    session: Session,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| convert_rejection(rejection.status(), rejection.body_text()))?
        .read_buffer_size(MAX_INCOMING_BYTES)
        .max_frame_size(MAX_INCOMING_BYTES)
        .max_message_size(MAX_INCOMING_BYTES);
    let subscription = Subscription::new(state, session.id);
    Ok(upgrade.on_upgrade(|mut socket| async move {
        if let Err(error) = stream_events(&mut socket, subscription).await {
            tracing::debug!("closing a WebSocket: {error:#}");
            // The peer may already be gone.
            socket.send(Message::Close(None)).await.ok();
        }
    }))
}

async fn stream_events(
    socket: &mut WebSocket,
    mut subscription: Subscription,
) -> anyhow::Result<()> {
    let mut heartbeat =
        tokio::time::interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
    heartbeat.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut is_pong_pending = false;
    send_events(socket, &mut subscription).await?;
    loop {
        tokio::select! {
            () = subscription.wait_for_change() => {
                send_events(socket, &mut subscription).await?;
                tokio::time::sleep(MIN_EVENT_INTERVAL).await;
            }
            _ = heartbeat.tick() => {
                anyhow::ensure!(!is_pong_pending, "no pong within {HEARTBEAT_INTERVAL:?}");
                is_pong_pending = true;
                socket.send(Message::Ping(Default::default())).await?;
                send_events(socket, &mut subscription).await?;
            }
            message = socket.recv() => match message.transpose()? {
                Some(_) => is_pong_pending = false,
                None => return Ok(()),
            },
        }
    }
}

async fn send_events(
    socket: &mut WebSocket,
    subscription: &mut Subscription,
) -> anyhow::Result<()> {
    for event in subscription.take_events().await? {
        socket
            .send(Message::text(serde_json::to_string(&event)?))
            .await?;
    }
    Ok(())
}

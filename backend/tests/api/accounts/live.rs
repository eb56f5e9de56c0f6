use std::time::Duration;

use chrono::TimeDelta;
use futures_util::{SinkExt, StreamExt};
use latchwalk_server::jobs::version_listener::{connect_listener, forward_notifications};
use latchwalk_server::models::FacilityVersionEvent;
use latchwalk_server::services::facility_transaction::FacilityTransaction;
use sqlx::PgPool;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::{ClientRequestBuilder, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream};

use crate::support::*;

/// Shorter than the heartbeat, which would deliver an event without any notification.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(25);

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn open_socket(app: &TestApp, user: &TestUser) -> Socket {
    let listener = connect_listener(&app.state).await.unwrap();
    tokio::spawn(forward_notifications(app.state.clone(), listener));
    let url = format!("{}/live", app.base_url.replace("http", "ws"));
    let request = ClientRequestBuilder::new(url.parse().unwrap())
        .with_header("Authorization", format!("Bearer {}", user.token));
    tokio_tungstenite::connect_async(request).await.unwrap().0
}

/// Opens a socket and consumes the initial event of each of `facility_count` facilities.
async fn open_drained_socket(app: &TestApp, user: &TestUser, facility_count: usize) -> Socket {
    let mut socket = open_socket(app, user).await;
    for _ in 0..facility_count {
        receive_event(&mut socket).await.unwrap();
    }
    socket
}

/// Returns `None` when the server closes the socket.
async fn receive_event(socket: &mut Socket) -> Option<FacilityVersionEvent> {
    match tokio::time::timeout(RECEIVE_TIMEOUT, socket.next())
        .await
        .unwrap()?
    {
        Ok(Message::Close(_)) | Err(_) => None,
        Ok(message) => Some(serde_json::from_slice(&message.into_data()).unwrap()),
    }
}

async fn commit_write(app: &TestApp, facility: &TestFacility) -> FacilityVersionEvent {
    let transaction = FacilityTransaction::begin(&app.state.pool, facility.id)
        .await
        .unwrap();
    let version = transaction.version;
    transaction.commit().await.unwrap();
    FacilityVersionEvent {
        facility_id: facility.id,
        version,
    }
}

#[sqlx::test]
async fn new_socket_receives_the_current_version(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    let expected = commit_write(&app, &facility).await;

    let mut socket = open_socket(&app, &user).await;

    assert_eq!(receive_event(&mut socket).await, Some(expected));
}

#[sqlx::test]
async fn write_on_another_instance_is_announced(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool.clone(), 1).await;
    let mut socket = open_drained_socket(&app, &user, 1).await;

    let expected = commit_write(&TestApp::start(pool).await, &facility).await;

    assert_eq!(receive_event(&mut socket).await, Some(expected));
}

#[sqlx::test]
async fn facility_of_another_user_sends_no_event(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    let mut socket = open_drained_socket(&app, &user, 1).await;

    commit_write(&app, &app.create_facility(1).await).await;

    let next_own_event = commit_write(&app, &facility).await;
    assert_eq!(receive_event(&mut socket).await, Some(next_own_event));
}

#[sqlx::test]
async fn unassigned_facility_sends_no_more_events(pool: PgPool) {
    let (app, kept_facility, user) = start_with_user(pool, 1).await;
    let removed_facility = app.create_facility(1).await;
    app.assign_facilities(&user, &[&kept_facility, &removed_facility])
        .await;
    let mut socket = open_drained_socket(&app, &user, 2).await;
    app.assign_facilities(&user, &[&kept_facility]).await;

    commit_write(&app, &removed_facility).await;

    let next_own_event = commit_write(&app, &kept_facility).await;
    assert_eq!(receive_event(&mut socket).await, Some(next_own_event));
}

#[sqlx::test]
async fn socket_of_a_revoked_session_closes_instead_of_announcing(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    let mut socket = open_drained_socket(&app, &user, 1).await;
    app.sign_out(&user).await;

    commit_write(&app, &facility).await;

    assert_eq!(receive_event(&mut socket).await, None);
}

#[sqlx::test]
async fn socket_of_an_expired_session_closes_instead_of_announcing(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    let mut socket = open_drained_socket(&app, &user, 1).await;
    app.clock.advance_by(TimeDelta::hours(12));

    commit_write(&app, &facility).await;

    assert_eq!(receive_event(&mut socket).await, None);
}

#[sqlx::test]
async fn oversized_client_message_closes_the_socket(pool: PgPool) {
    let (app, _, user) = start_with_user(pool, 1).await;
    let mut socket = open_drained_socket(&app, &user, 1).await;

    socket.send(Message::text("x".repeat(1025))).await.unwrap();

    assert_eq!(receive_event(&mut socket).await, None);
}

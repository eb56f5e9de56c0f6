//! Start-up and graceful shutdown.

use std::net::SocketAddr;
use std::path::Path;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use axum::serve::ListenerExt;
use secrecy::ExposeSecret;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection, PgPool};
use tokio::net::TcpListener;
use tokio_util::sync::CancellationToken;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::state::AppState;
use crate::{jobs, routes};

/// Shorter than the app's request timeout, so that an overloaded server still answers 503.
const POOL_ACQUIRE_TIMEOUT: Duration = Duration::from_secs(15);
/// Shorter than the 30 seconds after which process supervisors commonly send SIGKILL.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

/// Serves requests and runs jobs until SIGINT or SIGTERM, then finishes the work in progress.
pub async fn run_server(config: Config) -> anyhow::Result<()> {
    prepare_media_directory(&config.media_directory)?;
    let pool = prepare_database(&config).await?;
    let listener = bind_listener(config.listen_address).await?;
    let state = AppState::new(pool, config, Arc::new(SystemClock))?;

    let shutdown = CancellationToken::new();
    jobs::spawn_jobs(&state, &shutdown)?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let tasks = state.task_tracker.clone();
    tasks.spawn(serve_requests(listener, state, shutdown.clone()));

    wait_for_stop_signal().await?;
    tracing::info!("shutting down");
    shutdown.cancel();
    tasks.close();
    match tokio::time::timeout(SHUTDOWN_TIMEOUT, tasks.wait()).await {
        Ok(()) => tracing::info!("all work has finished"),
        // Devices resend their requests, and another instance takes over a job when its lease ends.
        Err(_) => {
            tracing::warn!("abandoning the work still in progress after {SHUTDOWN_TIMEOUT:?}")
        }
    }
    Ok(())
}

pub async fn serve_requests(
    listener: TcpListener,
    state: AppState,
    shutdown: CancellationToken,
) -> std::io::Result<()> {
    // Nagle's algorithm would delay the last chunk of a compressed response.
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("setting TCP_NODELAY failed: {error}");
        }
    });
    let service = routes::build_router(state).into_make_service_with_connect_info::<SocketAddr>();
    axum::serve(listener, service)
        .with_graceful_shutdown(shutdown.cancelled_owned())
        .await
}

#[cfg(unix)]
async fn wait_for_stop_signal() -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};
    let mut terminate = signal(SignalKind::terminate())?;
    tokio::select! {
        result = tokio::signal::ctrl_c() => result,
        _ = terminate.recv() => Ok(()),
    }
}

#[cfg(not(unix))]
async fn wait_for_stop_signal() -> std::io::Result<()> {
    tokio::signal::ctrl_c().await
}

fn prepare_media_directory(directory: &Path) -> anyhow::Result<()> {
    std::fs::create_dir_all(directory)
        .and_then(|()| tempfile::tempfile_in(directory))
        .with_context(|| {
            format!(
                "LATCHWALK_MEDIA_DIRECTORY is {directory:?}; \
                 expected a directory that this user can write to"
            )
        })?;
    Ok(())
}

async fn prepare_database(config: &Config) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = config.database_url.expose_secret().parse()?;
    // A pool would retry until its timeout and then report only the timeout.
    let mut connection = options.connect().await.map_err(|error| {
        anyhow!(
            "cannot connect to DATABASE_URL; check that PostgreSQL is running and that the \
             database, user and password exist: {error}"
        )
    })?;
    require_unicode_support(&mut connection).await?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .map_err(|error| anyhow!("cannot migrate the database at DATABASE_URL: {error}"))?;
    connection.close().await?;
    Ok(PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(POOL_ACQUIRE_TIMEOUT)
        .connect_lazy_with(options))
}

/// In a narrower encoding, one note with an emoji would fail its batch on every retry.
async fn require_unicode_support(connection: &mut PgConnection) -> anyhow::Result<()> {
    let query = sqlx::query!("SELECT $1::text AS sample", "\u{1F512}");
    query.fetch_one(connection).await.map_err(|error| {
        anyhow!("create the database at DATABASE_URL with the UTF8 encoding: {error}")
    })?;
    Ok(())
}

async fn bind_listener(address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address).await.with_context(|| {
        format!("cannot listen on {address}; set LATCHWALK_LISTEN_ADDRESS to a free address")
    })
}

//! Requests that wait for a facility's lock or for a connection.

use latchwalk_server::error::ApiError;
use latchwalk_server::services::facility_transaction::FacilityTransaction;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

use super::images::build_jpeg;
use super::prelude::*;
use crate::support::JsonResponse;

/// Holds the facility lock until `request` has its response.
async fn send_request_during_lock(
    device: &Device,
    request: impl Future<Output = JsonResponse>,
) -> JsonResponse {
    device.app.shorten_lock_timeout().await;
    let lock_holder = device.app.lock_facility(&device.facility).await;
    let response = request.await;
    lock_holder.commit().await.unwrap();
    response
}

/// Takes the facility lock in a transaction that PostgreSQL ends after 300 ms of idle time.
async fn start_idle_lock_holder(device: &Device) -> FacilityTransaction {
    let mut lock_holder = device.app.lock_facility(&device.facility).await;
    sqlx::raw_sql("SET LOCAL idle_in_transaction_session_timeout = '300ms'")
        .execute(lock_holder.connection())
        .await
        .unwrap();
    lock_holder
}

#[rstest]
#[case::statement("statement_timeout", "10s")]
#[case::idle("idle_in_transaction_session_timeout", "30s")]
#[sqlx::test]
async fn transaction_sets_its_timeout(
    #[case] setting_name: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    let mut transaction = device.app.lock_facility(&device.facility).await;

    let query = sqlx::query_scalar("SELECT current_setting($1)").bind(setting_name);
    let timeout: String = query.fetch_one(transaction.connection()).await.unwrap();
    assert_eq!(timeout, expected);
}

#[sqlx::test]
async fn lock_timeout_of_a_replay_is_reported_as_unavailable(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = [build_task_create(Uuid::new_v4())];

    let response = send_request_during_lock(&device, device.send_items(items)).await;

    assert_eq!(response.get_error(), (503, "unavailable"));
}

#[sqlx::test]
async fn item_is_applied_on_retry_after_a_lock_timeout(pool: PgPool) {
    let device = Device::start(pool).await;
    let items = [build_task_create(Uuid::new_v4())];
    send_request_during_lock(&device, device.send_items(&items)).await;

    assert_eq!(device.replay_items(&items).await, ["applied"]);
}

#[sqlx::test]
async fn lock_timeout_of_an_upload_is_reported_as_unavailable(pool: PgPool) {
    let device = Device::start(pool).await;
    let upload = device.upload_photo(device.create_pending_photo().await, build_jpeg(64, 48));

    let response = send_request_during_lock(&device, upload).await;

    assert_eq!(response.get_error(), (503, "unavailable"));
}

#[sqlx::test]
async fn photo_is_stored_on_retry_after_a_lock_timeout(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    send_request_during_lock(&device, device.upload_photo(photo_id, build_jpeg(64, 48))).await;

    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    let response = device.get_photo(photo_id, "full").await;
    assert_eq!(response.status(), StatusCode::OK);
}

#[sqlx::test]
async fn waiting_replay_is_applied_when_an_idle_lock_holder_times_out(pool: PgPool) {
    let device = Device::start(pool).await;
    let _lock_holder = start_idle_lock_holder(&device).await;
    let items = [build_task_create(Uuid::new_v4())];

    assert_eq!(device.replay_items(items).await, ["applied"]);
}

#[sqlx::test]
async fn commit_after_the_idle_timeout_is_reported_as_unavailable(pool: PgPool) {
    let device = Device::start(pool).await;
    let lock_holder = start_idle_lock_holder(&device).await;
    // This write returns only after PostgreSQL has ended `lock_holder`.
    device.create_task().await;

    let error = ApiError::from(lock_holder.commit().await.unwrap_err());

    assert_eq!(error.into_client_detail().code, ErrorCode::Unavailable);
}

#[sqlx::test]
async fn statement_timeout_is_reported_as_unavailable(pool: PgPool) {
    let statements = sqlx::raw_sql("SET LOCAL statement_timeout = '10ms'; SELECT pg_sleep(10)");

    let error = ApiError::from(statements.execute(&pool).await.unwrap_err());

    assert_eq!(error.into_client_detail().code, ErrorCode::Unavailable);
}

#[sqlx::test]
async fn lock_blocks_no_pull(pool: PgPool) {
    let device = Device::start(pool).await;
    let expected = device.pull_first_page().await;
    let lock_holder = device.app.lock_facility(&device.facility).await;

    let page = device.pull_first_page().await;

    lock_holder
        .commit()
        .await
        .expect("the pull should return before the idle timeout");
    assert_eq!(page, expected);
}

#[sqlx::test]
async fn lock_blocks_no_write_to_another_facility(pool: PgPool) {
    let device = Device::start(pool).await;
    let other_device = device.create_user_at_other_facility().await;
    let items = [build_task_create(Uuid::new_v4())];

    let response = send_request_during_lock(&device, other_device.send_items(items)).await;

    assert_eq!(response.body["results"][0]["status"], "applied");
}

#[sqlx::test]
async fn replay_holds_no_connection_while_it_waits_for_another(
    pool_options: PgPoolOptions,
    connect_options: PgConnectOptions,
) {
    let pool = pool_options
        .max_connections(1)
        .connect_lazy_with(connect_options);
    let device = Device::start(pool).await;
    let items = device.build_checks(device.start_walk().await.id, &["ok"]);

    assert_eq!(device.replay_items(items).await, ["applied"]);
}

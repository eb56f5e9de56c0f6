//! `POST /photos`.

use std::io;

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::images::{build_jpeg, decode_jpeg, pad_jpeg};
use super::prelude::*;
use crate::support::{JsonResponse, send_request};

const MEBIBYTE: usize = 1024 * 1024;

#[sqlx::test]
async fn upload_reaches_the_feed_at_the_reported_version(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    let cursor = device.pull_first_page().await.cursor;

    let response = device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    let page = device.pull_page(&cursor).await;
    assert_eq!(page.photos[0].storage_path, Some(format!("{photo_id}.jpg")));
    assert_eq!(
        page.facility_version,
        response.body["facilityVersion"].as_i64()
    );
}

#[rstest]
#[sqlx::test]
async fn bytes_are_accepted_an_hour_after_completion(
    #[values("unitCheck", "task")] owner_type: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let record = device.create_owner(owner_type).await;
    let photo_id = device.add_photo(&record.owner).await;
    device.apply_items([record.completion]).await;
    device.app.clock.advance_by(TimeDelta::hours(1));

    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(
        device.get_photo(photo_id, "full").await.status(),
        StatusCode::OK
    );
}

#[sqlx::test]
async fn repeated_upload_succeeds(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    let response = device.upload_photo(photo_id, build_jpeg(32, 32)).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[sqlx::test]
async fn repeated_upload_keeps_the_first_image(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    device.upload_photo(photo_id, build_jpeg(32, 32)).await;

    let image = decode_jpeg(&device.download_photo(photo_id, "full").await);
    let record = &device.pull_first_page().await.photos[0];
    assert_eq!((image.width(), record.width), (64, 64));
}

async fn create_deleted_photo(device: &Device) -> Uuid {
    let owner = device.start_walk().await.owner;
    let photo_id = device.add_photo(&owner).await;
    device
        .apply_items([build_photo_delete(photo_id, &owner)])
        .await;
    photo_id
}

#[sqlx::test]
async fn upload_of_a_deleted_photo_succeeds(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = create_deleted_photo(&device).await;

    let response = device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.status, StatusCode::OK);
}

#[sqlx::test]
async fn upload_of_a_deleted_photo_stores_no_file(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = create_deleted_photo(&device).await;

    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(device.count_photo_files(photo_id), 0);
}

#[sqlx::test]
async fn only_the_author_can_upload(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let photo_id = device.create_pending_photo().await;

    let response = colleague.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.get_error(), (404, "photo_not_found"));
}

#[sqlx::test]
async fn four_megabyte_file_is_stored(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;

    device
        .upload_photo(photo_id, pad_jpeg(build_jpeg(64, 48), 4 * MEBIBYTE))
        .await;

    assert_eq!(device.count_photo_files(photo_id), 2);
}

#[sqlx::test]
async fn file_over_15_megabytes_is_refused(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;

    let response = device
        .upload_photo(photo_id, vec![0; 15 * MEBIBYTE + 1])
        .await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
}

async fn abort_upload_halfway(device: &Device, photo_id: Uuid, jpeg: &[u8]) {
    let chunks = [
        Ok(jpeg[..jpeg.len() / 2].to_vec()),
        Err(io::Error::other("connection lost")),
    ];
    // Yielding lets the client flush the first half before the error aborts the request.
    let body = stream::iter(chunks).then(|chunk| async {
        tokio::task::yield_now().await;
        chunk
    });
    let file = Part::stream(reqwest::Body::wrap_stream(body));
    let request = device.build_upload_request(photo_id, file);
    request.send().await.unwrap_err();
}

#[sqlx::test]
async fn retry_of_an_aborted_upload_stores_the_whole_file(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = device.start_walk().await.owner;
    let jpeg = build_jpeg(320, 240);
    let reference_id = device.add_photo(&owner).await;
    device.upload_photo(reference_id, jpeg.clone()).await;
    let photo_id = device.add_photo(&owner).await;
    abort_upload_halfway(&device, photo_id, &jpeg).await;

    device.upload_photo(photo_id, jpeg).await;

    assert_eq!(
        device.download_photo(photo_id, "full").await,
        device.download_photo(reference_id, "full").await
    );
}

async fn upload_photo_during_storage_failure(device: &Device) -> JsonResponse {
    let photo_id = device.create_pending_photo().await;
    // A file in place of the directory makes the second write fail.
    let thumbnail_directory = device.app.state.config.media_directory.join("thumbnails");
    std::fs::write(thumbnail_directory, "").unwrap();
    device.upload_photo(photo_id, build_jpeg(64, 48)).await
}

#[sqlx::test]
async fn storage_failure_is_reported_as_unavailable(pool: PgPool) {
    let device = Device::start(pool).await;

    let response = upload_photo_during_storage_failure(&device).await;

    assert_eq!(response.get_error(), (503, "unavailable"));
}

#[sqlx::test]
async fn storage_failure_leaves_the_photo_pending(pool: PgPool) {
    let device = Device::start(pool).await;

    upload_photo_during_storage_failure(&device).await;

    assert_eq!(device.pull_first_page().await.photos[0].storage_path, None);
}

#[rstest]
#[case::no_photo_id(Form::new().text("file", "bytes"))]
#[case::invalid_photo_id(Form::new().text("photoId", "7").text("file", "bytes"))]
#[case::no_file(Form::new().text("photoId", Uuid::nil().to_string()))]
#[sqlx::test]
async fn invalid_form_is_refused(#[case] form: Form, #[ignore] pool: PgPool) {
    let device = Device::start(pool).await;
    let request = device
        .app
        .build_request(&device.user, Method::POST, "/photos");

    let response = send_request(request.multipart(form)).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

//! `POST /photos`.

use std::io;

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use reqwest::Method;
use reqwest::multipart::{Form, Part};

use super::images::{build_jpeg, pad_jpeg};
use super::prelude::*;
use crate::support::send_request;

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
async fn repeated_upload_succeeds_and_keeps_the_first_image(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    let response = device.upload_photo(photo_id, build_jpeg(32, 32)).await;

    assert_eq!(response.status, StatusCode::OK);
    assert_eq!(device.pull_first_page().await.photos[0].width, 64);
}

#[sqlx::test]
async fn bytes_for_a_deleted_photo_succeed_and_are_not_stored(pool: PgPool) {
    let device = Device::start(pool).await;
    let owner = device.start_walk().await.owner;
    let photo_id = device.add_photo(&owner).await;
    device
        .apply_items([build_photo_delete(photo_id, &owner)])
        .await;

    let response = device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.status, StatusCode::OK);
    assert_eq!(device.count_photo_files(photo_id), 0);
}

#[sqlx::test]
async fn only_the_author_can_upload(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    let photo_id = device.create_pending_photo().await;

    let response = colleague.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.body["error"]["code"], "photo_not_found");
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

    assert_eq!(response.status, StatusCode::PAYLOAD_TOO_LARGE);
    assert_eq!(response.body["error"]["code"], "payload_too_large");
}

#[sqlx::test]
async fn upload_cut_halfway_and_retried_stores_the_whole_file(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    let jpeg = build_jpeg(320, 240);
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
    device
        .build_upload_request(photo_id, file)
        .send()
        .await
        .unwrap_err();

    device.upload_photo(photo_id, jpeg).await;

    let bytes = device.download_photo(photo_id, "full").await;
    let image = image::load_from_memory(&bytes).unwrap().into_luma8();
    assert_eq!(image.get_pixel(319, 239).0, [0]);
}

#[sqlx::test]
async fn storage_failure_is_temporary_and_leaves_the_photo_pending(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;
    // A file in place of the directory makes the second write fail.
    std::fs::write(
        device.app.state.config.media_directory.join("thumbnails"),
        "",
    )
    .unwrap();

    let response = device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    assert_eq!(response.status, StatusCode::SERVICE_UNAVAILABLE);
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

    assert_eq!(response.body["error"]["code"], "invalid_request");
}

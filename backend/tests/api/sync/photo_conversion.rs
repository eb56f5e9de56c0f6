//! Photos are stored as JPEG: upright, never enlarged and without metadata.

use super::images::{add_exif, build_jpeg, decode_jpeg, set_declared_size};
use super::prelude::*;

const ROTATE_90_CLOCKWISE: u8 = 6;

async fn round_trip_photo(device: &Device, jpeg: Vec<u8>, size: &str) -> Vec<u8> {
    let photo_id = device.create_pending_photo().await;
    device.upload_photo(photo_id, jpeg).await;
    device.download_photo(photo_id, size).await
}

#[sqlx::test]
async fn camera_original_is_stored_upright_within_2048_pixels(pool: PgPool) {
    let device = Device::start(pool).await;
    let jpeg = add_exif(&build_jpeg(4032, 3024), ROTATE_90_CLOCKWISE);

    let image = decode_jpeg(&round_trip_photo(&device, jpeg, "full").await);

    assert_eq!(image.dimensions(), (1536, 2048));
    // The white top half of the source is now the right half.
    assert_eq!(image.get_pixel(0, 0).0, [0]);
    assert_eq!(image.get_pixel(1535, 2047).0, [255]);
}

#[sqlx::test]
async fn task_photo_is_stored_within_2048_pixels(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.add_photo(&device.create_task().await.owner).await;

    device.upload_photo(photo_id, build_jpeg(4096, 64)).await;

    let image = decode_jpeg(&device.download_photo(photo_id, "full").await);
    assert_eq!(image.dimensions(), (2048, 32));
}

#[rstest]
#[case::small_image((800, 600), "full", (800, 600))]
#[case::thumbnail((800, 600), "thumbnail", (400, 300))]
#[case::small_thumbnail((64, 48), "thumbnail", (64, 48))]
#[case::extreme_aspect_ratio((9000, 2), "thumbnail", (400, 1))]
#[sqlx::test]
async fn image_is_only_ever_downscaled(
    #[case] source: (u32, u32),
    #[case] size: &str,
    #[case] expected: (u32, u32),
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    let bytes = round_trip_photo(&device, build_jpeg(source.0, source.1), size).await;

    assert_eq!(decode_jpeg(&bytes).dimensions(), expected);
}

#[sqlx::test]
async fn feed_reports_the_stored_dimensions(pool: PgPool) {
    let device = Device::start(pool).await;

    round_trip_photo(
        &device,
        add_exif(&build_jpeg(64, 48), ROTATE_90_CLOCKWISE),
        "full",
    )
    .await;

    let photo = &device.pull_first_page().await.photos[0];
    assert_eq!((photo.width, photo.height), (48, 64));
}

#[rstest]
#[sqlx::test]
async fn gps_tags_are_not_stored(
    #[values("full", "thumbnail")] size: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    let bytes = round_trip_photo(&device, add_exif(&build_jpeg(64, 48), 1), size).await;

    assert_eq!(decode_jpeg(&bytes).dimensions(), (64, 48));
    assert!(!bytes.windows(4).any(|window| window == b"Exif"));
}

#[rstest]
#[case::empty(vec![], "invalid_image")]
#[case::html(b"<html><script></script></html>".to_vec(), "invalid_image")]
#[case::heic(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec(), "invalid_image")]
#[case::truncated_header(build_jpeg(64, 48)[..40].to_vec(), "invalid_image")]
#[case::zero_height(set_declared_size(build_jpeg(64, 48), 64, 0), "invalid_image")]
#[case::over_50_megapixels(
    set_declared_size(build_jpeg(64, 48), 10_000, 5_001),
    "image_too_large"
)]
#[sqlx::test]
async fn unusable_file_is_refused(
    #[case] bytes: Vec<u8>,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;

    let response = device.upload_photo(photo_id, bytes).await;

    assert_eq!(response.get_error(), (422, expected));
}

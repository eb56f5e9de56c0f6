//! `GET /photos/{storagePath}`.

use super::prelude::*;

#[rstest]
#[case::jpeg("content-type", "image/jpeg")]
#[case::not_cacheable("cache-control", "no-store")]
#[sqlx::test]
async fn photo_response_has_header(
    #[case] name: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let photo_id = device
        .add_uploaded_photo(&device.start_walk().await.owner)
        .await;

    let response = device.get_photo(photo_id, "full").await;

    assert_eq!(response.headers()[name], expected);
}

#[rstest]
#[case("unitCheck", StatusCode::OK)]
#[case("task", StatusCode::FORBIDDEN)]
#[sqlx::test]
async fn only_a_task_photo_needs_a_permission(
    #[case] owner_type: &str,
    #[case] expected: StatusCode,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(Permissions::default()).await;
    let photo_id = device
        .add_uploaded_photo(&device.create_owner(owner_type).await.owner)
        .await;

    assert_eq!(
        colleague.get_photo(photo_id, "thumbnail").await.status(),
        expected
    );
}

#[sqlx::test]
async fn photo_of_another_facility_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let other_device = device.create_user_at_other_facility().await;
    let photo_id = device
        .add_uploaded_photo(&device.start_walk().await.owner)
        .await;

    assert_eq!(
        other_device.get_photo(photo_id, "full").await.status(),
        StatusCode::NOT_FOUND
    );
}

#[sqlx::test]
async fn photo_without_bytes_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;
    let photo_id = device.create_pending_photo().await;

    assert_eq!(
        device.get_photo(photo_id, "full").await.status(),
        StatusCode::NOT_FOUND
    );
}

#[rstest]
#[case::parent_directory("..%2Foutside.jpg")]
#[case::null_character("a%00.jpg")]
#[sqlx::test]
async fn path_that_names_no_photo_is_not_found(#[case] storage_path: &str, #[ignore] pool: PgPool) {
    let device = Device::start(pool).await;

    let response = device
        .app
        .get_json(&device.user, &format!("/photos/{storage_path}"))
        .await;

    assert_eq!(response.get_error(), (404, "photo_not_found"));
}

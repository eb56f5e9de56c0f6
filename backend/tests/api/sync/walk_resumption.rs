//! `POST /walks`.

use futures_util::future::join_all;

use super::prelude::*;
use crate::support::JsonResponse;

async fn post_walk(device: &Device, walk_type: &str, template_id: Option<&str>) -> JsonResponse {
    let body =
        json!({ "facilityId": device.facility.id, "type": walk_type, "templateId": template_id });
    device.app.post_json(&device.user, "/walks", &body).await
}

#[sqlx::test]
async fn request_without_an_open_walk_returns_a_new_walk(pool: PgPool) {
    let device = Device::start(pool).await;

    let response = post_walk(&device, "full", None).await;

    let walk_id = device.pull_first_page().await.walks[0].id;
    assert_eq!(
        response.body,
        json!({ "walkId": walk_id, "isResumed": false })
    );
}

#[sqlx::test]
async fn new_walk_copies_the_configured_checklist(pool: PgPool) {
    let device = Device::start(pool)
        .await
        .restart_with_template("Correct lock")
        .await;

    post_walk(&device, "checklist", Some("lock-check")).await;

    let walk = &device.pull_first_page().await.walks[0];
    assert_eq!(walk.checklist_items[0].label, "Correct lock");
}

#[sqlx::test]
async fn open_walk_of_another_type_is_resumed(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = Uuid::new_v4();
    device
        .apply_items([build_checklist_walk_start(walk_id)])
        .await;

    let response = post_walk(&device, "full", None).await;

    assert_eq!(
        response.body,
        json!({ "walkId": walk_id, "isResumed": true })
    );
}

#[sqlx::test]
async fn concurrent_requests_start_one_walk(pool: PgPool) {
    let device = Device::start(pool).await;

    join_all((0..4).map(|_| post_walk(&device, "full", None))).await;

    assert_eq!(device.app.count_rows("walks").await, 1);
}

#[sqlx::test]
async fn unknown_template_is_not_found(pool: PgPool) {
    let device = Device::start(pool).await;

    let response = post_walk(&device, "checklist", Some("unknown")).await;

    assert_eq!(response.get_error(), (404, "not_found"));
}

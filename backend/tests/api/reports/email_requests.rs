use futures_util::future::join_all;

use super::prelude::*;
use crate::support::JsonResponse;

async fn start_with_completed_walk(pool: PgPool) -> (Device, Uuid) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;
    (device, walk_id)
}

fn build_addresses(count: usize) -> Value {
    (0..count)
        .map(|index| format!("user{index}@example.com"))
        .collect()
}

async fn post_concurrent_repeats(device: &Device) -> Vec<JsonResponse> {
    let walk_id = device.create_completed_walk(&["ok"]).await;
    let body = json!({ "id": Uuid::new_v4(), "recipients": [RECIPIENT] });
    join_all((0..3).map(|_| device.post_email_request(walk_id, &body))).await
}

#[sqlx::test]
async fn concurrent_repeats_each_return_the_stored_send(pool: PgPool) {
    let device = Device::start(pool).await;

    let responses = post_concurrent_repeats(&device).await;

    let bodies = Vec::from_iter(responses.iter().map(|response| &response.body));
    assert_eq!(bodies, [&device.get_latest_send().await; 3]);
}

#[sqlx::test]
async fn concurrent_repeats_queue_one_delivery(pool: PgPool) {
    let device = Device::start(pool).await;

    post_concurrent_repeats(&device).await;

    assert_eq!(device.app.count_rows("report_deliveries").await, 1);
}

#[sqlx::test]
async fn concurrent_repeats_are_audited_once(pool: PgPool) {
    let device = Device::start(pool).await;

    post_concurrent_repeats(&device).await;

    assert_eq!(device.app.count_events("report.requested").await, 1);
}

#[sqlx::test]
async fn id_of_another_walks_send_is_a_conflict(pool: PgPool) {
    let (device, walk_id) = start_with_completed_walk(pool).await;
    let body = json!({ "id": Uuid::new_v4(), "recipients": [RECIPIENT] });
    device.post_email_request(walk_id, &body).await;
    let other_device = device.create_user_at_other_facility().await;
    let other_walk_id = other_device.create_completed_walk(&["ok"]).await;

    let response = other_device.post_email_request(other_walk_id, &body).await;

    assert_eq!(response.get_error(), (409, "id_conflict"));
}

#[sqlx::test]
async fn recipients_default_to_the_report_setting(pool: PgPool) {
    let (device, walk_id) = start_with_completed_walk(pool).await;
    device
        .apply_items([build_report_setting_update(&[RECIPIENT])])
        .await;

    let response = device
        .post_email_request(walk_id, &json!({ "id": Uuid::new_v4() }))
        .await;

    assert_eq!(response.body["recipients"], json!([RECIPIENT]));
}

#[rstest]
#[case::absent_and_unset(Value::Null, Some("recipients_required"))]
#[case::empty(json!([]), Some("recipients_required"))]
#[case::ten(build_addresses(10), None)]
#[case::eleven(build_addresses(11), Some("too_many_recipients"))]
#[case::no_at_sign(json!(["owner.example.com"]), Some("invalid_recipient"))]
#[case::line_break(json!(["a@example.com\r\nBcc: b@example.com"]), Some("invalid_recipient"))]
#[case::null_character(json!(["a\0@example.com"]), Some("invalid_recipient"))]
#[sqlx::test]
async fn recipients_are_validated(
    #[case] recipients: Value,
    #[case] expected_code: Option<&str>,
    #[ignore] pool: PgPool,
) {
    let (device, walk_id) = start_with_completed_walk(pool).await;
    let body = json!({ "id": Uuid::new_v4(), "recipients": recipients });

    let response = device.post_email_request(walk_id, &body).await;

    assert_eq!(response.body["error"]["code"].as_str(), expected_code);
}

#[sqlx::test]
async fn request_does_not_wait_for_uploads(pool: PgPool) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    let walk = device.start_walk().await;
    device.add_photo(&walk.owner).await;
    device.apply_items([walk.completion]).await;
    device.email_report(walk.id, &[RECIPIENT]).await;

    device.deliver_due_mail(&mailer).await;

    assert_eq!(mailer.list_recipients(), [RECIPIENT]);
}

#[sqlx::test]
async fn history_shows_the_most_recent_send(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.queue_report(&["first@example.com"]).await;
    device.app.clock.advance_by(TimeDelta::seconds(1));

    let response = device.email_report(walk_id, &[RECIPIENT]).await;

    assert_eq!(device.get_latest_send().await, response.body);
}

#[sqlx::test]
async fn request_31_within_ten_minutes_is_refused(pool: PgPool) {
    let (device, walk_id) = start_with_completed_walk(pool).await;
    for _ in 0..30 {
        device.email_report(walk_id, &[RECIPIENT]).await;
    }

    let response = device.email_report(walk_id, &[RECIPIENT]).await;

    assert_eq!(response.status, StatusCode::TOO_MANY_REQUESTS);
    assert_eq!(device.app.count_rows("report_sends").await, 30);
}

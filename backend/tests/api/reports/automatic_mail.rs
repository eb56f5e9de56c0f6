use super::prelude::*;
use crate::sync::images::build_jpeg;

/// Returns the id of the photo, which has no bytes yet.
async fn complete_walk_with_pending_photo(device: &Device) -> Uuid {
    let walk = device.start_walk().await;
    let photo_id = device.add_photo(&walk.owner).await;
    device
        .apply_items([build_report_setting_update(&[RECIPIENT]), walk.completion])
        .await;
    photo_id
}

#[sqlx::test]
async fn completion_queues_a_send_to_the_normalized_recipients(pool: PgPool) {
    let device = Device::start(pool).await;

    device
        .queue_report(&[" Owner@Example.COM ", RECIPIENT])
        .await;

    let send = device.get_latest_send().await;
    assert_eq!(
        (&send["state"], &send["recipients"]),
        (&json!("queued"), &json!([RECIPIENT]))
    );
}

#[sqlx::test]
async fn completion_queues_nothing_while_automatic_email_is_off(pool: PgPool) {
    let device = Device::start(pool).await;
    let setting = merge_payload(
        build_report_setting_update(&[RECIPIENT]),
        json!({ "autoEmail": false }),
    );
    device.apply_items([setting]).await;

    device.create_completed_walk(&["ok"]).await;

    assert_eq!(device.app.count_rows("report_sends").await, 0);
}

#[sqlx::test]
async fn second_completion_queues_no_second_send(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.queue_report(&[RECIPIENT]).await;

    device.apply_items([build_walk_complete(walk_id)]).await;

    assert_eq!(device.app.count_rows("report_sends").await, 1);
}

#[sqlx::test]
async fn two_completions_in_one_batch_queue_one_send(pool: PgPool) {
    let device = Device::start(pool).await;
    device
        .apply_items([build_report_setting_update(&[RECIPIENT])])
        .await;
    let walk = device.start_walk().await;

    device
        .apply_items([walk.completion, build_walk_complete(walk.id)])
        .await;

    assert_eq!(device.app.count_rows("report_sends").await, 1);
}

#[rstest]
#[case(&[], "recipients_required")]
#[case(&[RECIPIENT, "owner@example"], "invalid_recipient")]
#[sqlx::test]
async fn invalid_setting_is_rejected(
    #[case] recipients: &[&str],
    #[case] expected_code: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;

    let outcomes = device
        .replay_items([build_report_setting_update(recipients)])
        .await;

    assert_eq!(outcomes, [expected_code]);
}

#[rstest]
#[case(89, 0)]
#[case(90, 1)]
#[sqlx::test]
async fn mail_waits_90_seconds_for_an_upload(
    #[case] elapsed_seconds: i64,
    #[case] expected_count: usize,
    #[ignore] pool: PgPool,
) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    complete_walk_with_pending_photo(&device).await;
    device
        .app
        .clock
        .advance_by(TimeDelta::seconds(elapsed_seconds));

    device.deliver_due_mail(&mailer).await;

    assert_eq!(mailer.list_recipients().len(), expected_count);
}

#[sqlx::test]
async fn mail_is_sent_as_soon_as_the_last_upload_arrives(pool: PgPool) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    let photo_id = complete_walk_with_pending_photo(&device).await;
    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    device.deliver_due_mail(&mailer).await;

    assert_eq!(mailer.list_recipients(), [RECIPIENT]);
}

#[sqlx::test]
async fn mail_that_waits_for_an_upload_delays_no_other_mail(pool: PgPool) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    complete_walk_with_pending_photo(&device).await;
    device.app.clock.advance_by(TimeDelta::seconds(1));
    device.queue_report(&["second@example.com"]).await;

    device.deliver_due_mail(&mailer).await;

    assert_eq!(mailer.list_recipients(), ["second@example.com"]);
}

use std::time::Duration;

use futures_util::future::join_all;
use latchwalk_server::jobs::report_mail::LEASE_DURATION;
use latchwalk_server::services::report_mail::deliveries::{
    Delivery, claim_delivery, record_outcome,
};
use latchwalk_server::services::report_mail::mailer::{DeliveryFailure, SmtpMailer};
use tokio::net::TcpListener;

use super::prelude::*;

async fn start_with_queued_mail(pool: PgPool, recipients: &[&str]) -> Device {
    let device = Device::start(pool).await;
    device.queue_report(recipients).await;
    device
}

fn build_deferring_mailer() -> FakeMailer {
    FakeMailer::with_failure(RECIPIENT, DeliveryFailure::new_temporary("Mailbox busy."))
}

/// Runs the job once a minute for an hour, and returns the minutes in which it made an attempt.
async fn run_job_for_an_hour(device: &Device, mailer: &FakeMailer) -> Vec<i32> {
    let mut attempt_minutes = Vec::new();
    for minute in 0..60 {
        let previous_count = mailer.list_recipients().len();
        device.deliver_due_mail(mailer).await;
        if mailer.list_recipients().len() > previous_count {
            attempt_minutes.push(minute);
        }
        device.app.clock.advance_by(TimeDelta::minutes(1));
    }
    attempt_minutes
}

/// Does what an instance does before it crashes or stalls.
async fn claim_delivery_without_sending(device: &Device) -> Delivery {
    let now = device.app.clock.now();
    claim_delivery(&device.app.state.pool, now, now + LEASE_DURATION)
        .await
        .unwrap()
        .unwrap()
}

async fn get_send_status(device: &Device) -> Value {
    let send = device.get_latest_send().await;
    json!([send["state"], send["attempts"], send["failureReason"]])
}

#[sqlx::test]
async fn temporary_failure_is_retried_after_1_5_and_30_minutes(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;

    let attempt_minutes = run_job_for_an_hour(&device, &build_deferring_mailer()).await;

    assert_eq!(attempt_minutes, [0, 1, 1 + 5, 1 + 5 + 30]);
}

#[sqlx::test]
async fn fourth_temporary_failure_fails_the_send(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;

    run_job_for_an_hour(&device, &build_deferring_mailer()).await;

    assert_eq!(
        get_send_status(&device).await,
        json!(["failed", 4, "Mailbox busy."])
    );
}

#[sqlx::test]
async fn permanent_failure_is_not_retried(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;
    let mailer = FakeMailer::with_failure(RECIPIENT, DeliveryFailure::new_permanent("No mailbox."));

    run_job_for_an_hour(&device, &mailer).await;

    assert_eq!(
        get_send_status(&device).await,
        json!(["failed", 1, "No mailbox."])
    );
}

#[sqlx::test]
async fn successful_retry_clears_the_failure(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;
    device.deliver_due_mail(&build_deferring_mailer()).await;
    device.app.clock.advance_by(TimeDelta::minutes(1));

    device.deliver_due_mail(&FakeMailer::default()).await;

    assert_eq!(get_send_status(&device).await, json!(["sent", 2, null]));
}

#[sqlx::test]
async fn retry_goes_only_to_the_recipient_that_failed(pool: PgPool) {
    let device = start_with_queued_mail(pool, &["first@example.com", RECIPIENT]).await;
    device.deliver_due_mail(&build_deferring_mailer()).await;
    let mailer = FakeMailer::default();

    run_job_for_an_hour(&device, &mailer).await;

    assert_eq!(mailer.list_recipients(), [RECIPIENT]);
}

#[sqlx::test]
async fn retry_keeps_the_message_id(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;
    let mailer = build_deferring_mailer();

    run_job_for_an_hour(&device, &mailer).await;

    let get_id = |index| {
        mailer
            .get_attempt(index)
            .headers()
            .get_raw("Message-ID")
            .unwrap()
            .to_owned()
    };
    assert_eq!(get_id(0), get_id(1));
}

#[sqlx::test]
async fn concurrent_workers_deliver_to_each_recipient_once(pool: PgPool) {
    let recipients = ["a@example.com", "b@example.com", "c@example.com"];
    let (device, mailer) = (
        start_with_queued_mail(pool, &recipients).await,
        FakeMailer::default(),
    );

    join_all((0..4).map(|_| device.deliver_due_mail(&mailer))).await;

    let mut delivered = mailer.list_recipients();
    delivered.sort();
    assert_eq!(delivered, recipients);
}

#[rstest]
#[case(59, 0)]
#[case(60, 1)]
#[sqlx::test]
async fn abandoned_delivery_is_due_when_its_lease_ends(
    #[case] elapsed_seconds: i64,
    #[case] expected_count: usize,
    #[ignore] pool: PgPool,
) {
    let (device, mailer) = (
        start_with_queued_mail(pool, &[RECIPIENT]).await,
        FakeMailer::default(),
    );
    claim_delivery_without_sending(&device).await;
    device
        .app
        .clock
        .advance_by(TimeDelta::seconds(elapsed_seconds));

    device.deliver_due_mail(&mailer).await;

    assert_eq!(mailer.list_recipients().len(), expected_count);
}

#[sqlx::test]
async fn failure_after_its_lease_does_not_undo_a_later_success(pool: PgPool) {
    let device = start_with_queued_mail(pool.clone(), &[RECIPIENT]).await;
    let stale_delivery = claim_delivery_without_sending(&device).await;
    run_job_for_an_hour(&device, &FakeMailer::default()).await;

    let outcome = Err(DeliveryFailure::new_temporary("Timed out."));
    record_outcome(&pool, &stale_delivery, &outcome, device.app.clock.now())
        .await
        .unwrap();

    assert_eq!(get_send_status(&device).await, json!(["sent", 2, null]));
}

#[sqlx::test]
async fn message_is_sent_once_when_the_first_write_of_its_outcome_fails(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;
    let mailer = FakeMailer::default();
    device.app.time_out_next_lock().await;

    run_job_for_an_hour(&device, &mailer).await;

    assert_eq!(mailer.list_recipients(), [RECIPIENT]);
}

#[sqlx::test]
async fn smtp_timeout_keeps_the_send_queued(pool: PgPool) {
    let device = start_with_queued_mail(pool, &[RECIPIENT]).await;
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    let mailer = SmtpMailer::new(&smtp_url.into(), Duration::from_millis(50)).unwrap();

    device.deliver_due_mail(&mailer).await;

    let expected = json!(["queued", 1, "The mail server didn't answer in time."]);
    assert_eq!(get_send_status(&device).await, expected);
}

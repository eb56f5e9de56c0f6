//! A report shows UTC timestamps in the timezone of its facility, America/Chicago.

use super::prelude::*;

async fn render_report_text(pool: PgPool, started_at: &str, finished_at: &str) -> String {
    let device = Device::start(pool).await;
    let walk_id = Uuid::new_v4();
    let items = [
        set_device_time(build_walk_start(walk_id), started_at),
        set_device_time(build_walk_complete(walk_id), finished_at),
    ];
    device.apply_items(items).await;
    device.render_mail(walk_id).await.text
}

#[sqlx::test]
async fn date_is_the_local_day_of_the_start(pool: PgPool) {
    let text = render_report_text(pool, "2027-01-08T05:30:00Z", "2027-01-08T06:15:00Z").await;

    assert!(text.contains("Thursday, January 7, 2027"), "{text}");
}

#[sqlx::test]
async fn time_after_local_midnight_includes_its_date(pool: PgPool) {
    let text = render_report_text(pool, "2027-01-08T05:30:00Z", "2027-01-08T06:15:00Z").await;

    let expected = "Started: 11:30 PM CST\nFinished: Jan 8, 12:15 AM CST";
    assert!(text.contains(expected), "{text}");
}

#[sqlx::test]
async fn each_time_has_its_own_offset_across_a_daylight_saving_change(pool: PgPool) {
    let text = render_report_text(pool, "2026-11-01T06:45:00Z", "2026-11-01T07:15:00Z").await;

    let expected = "Started: 1:45 AM CDT\nFinished: 1:15 AM CST";
    assert!(text.contains(expected), "{text}");
}

use latchwalk_server::services::photos::get_thumbnail_path;

use super::prelude::*;

const THUMBNAIL_BYTE_COUNT: usize = 100_000;

/// Completes a walk, with automatic email on, in which every unit is an issue with a note of the
/// maximum length and `photos_per_unit` uploaded photos.
async fn create_large_walk(
    pool: PgPool,
    unit_count: i32,
    photos_per_unit: usize,
) -> (Device, Uuid) {
    let device = Device::start_with_unit_count(pool, unit_count).await;
    let walk = device.start_walk().await;
    for &unit_id in &device.facility.unit_ids {
        let owner = build_unit_owner(walk.id, unit_id);
        let issue = build_unit_check(walk.id, unit_id, "issue");
        device
            .apply_items([issue, build_note_add(&owner, &"Wet floor.".repeat(200))])
            .await;
        device.add_photos(&owner, photos_per_unit).await;
    }
    let upload = "UPDATE photos SET storage_path = id || '.jpg' RETURNING storage_path";
    for storage_path in device.app.query_strings(upload).await {
        let path = get_thumbnail_path(&device.app.state.config.media_directory, &storage_path);
        std::fs::create_dir_all(path.parent().unwrap()).unwrap();
        std::fs::write(path, [0xFF; THUMBNAIL_BYTE_COUNT]).unwrap();
    }
    device
        .apply_items([build_report_setting_update(&[RECIPIENT]), walk.completion])
        .await;
    (device, walk.id)
}

#[sqlx::test]
async fn print_of_300_photos_stays_within_its_byte_budget(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 30, 10).await;

    let html = device.get_print_html(walk_id).await;

    assert!(html.len() < 4_200_000, "{} bytes", html.len());
}

#[sqlx::test]
async fn print_of_300_photos_counts_the_omitted_ones(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 30, 10).await;

    let html = device.get_print_html(walk_id).await;

    assert!(html.contains("270 of 300 photos left out"));
}

#[sqlx::test]
async fn print_embeds_every_image_as_a_data_url(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 4, 10).await;

    let html = device.get_print_html(walk_id).await;

    assert_eq!(
        [
            html.matches("src=\"").count(),
            html.matches("src=\"data:").count()
        ],
        [30, 30]
    );
}

#[sqlx::test]
async fn every_issue_gets_one_photo_before_any_gets_a_second(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 30, 2).await;

    let html = device.get_print_html(walk_id).await;

    let photo_counts =
        (101..=130).map(|number| html.matches(&format!("Photo of unit {number}")).count());
    assert_eq!(Vec::from_iter(photo_counts), [1; 30]);
}

#[sqlx::test]
async fn message_with_300_photos_stays_under_10_mb(pool: PgPool) {
    let ((device, _), mailer) = (create_large_walk(pool, 30, 10).await, FakeMailer::default());

    device.deliver_due_mail(&mailer).await;

    let byte_count = mailer.get_attempt(0).formatted().len();
    assert!(byte_count < 10_000_000, "{byte_count} bytes");
}

#[sqlx::test]
async fn mail_html_stays_under_100_kb(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 60, 1).await;

    let html = device.render_mail(walk_id).await.html;

    assert!(html.len() < 100_000, "{} bytes", html.len());
}

#[sqlx::test]
async fn truncated_mail_refers_to_the_csv_file(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 60, 1).await;

    let html = device.render_mail(walk_id).await.html;

    assert!(html.contains("This list continues in the attached CSV file."));
}

#[sqlx::test]
async fn truncated_mail_attaches_only_the_photos_that_it_shows(pool: PgPool) {
    let (device, walk_id) = create_large_walk(pool, 60, 1).await;

    let mail = device.render_mail(walk_id).await;

    assert!(!mail.images.is_empty());
    assert_eq!(mail.images.len(), mail.html.matches("<img").count());
}

use super::prelude::*;
use crate::sync::images::build_jpeg;

const EMBEDDED_IMAGE: &str = "src=\"data:image/jpeg;base64,";

#[sqlx::test]
async fn issues_come_first_and_the_unit_table_last(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;

    let html = device.get_print_html(walk_id).await;

    let headings = [
        "Issues · 1",
        "Tasks created · 1",
        "Overlock actions · 1",
        "Follow-ups · 1",
        "Not checked · 1",
        "Checked and OK",
    ];
    assert!(
        headings
            .map(|heading| html.find(heading).expect(heading))
            .is_sorted()
    );
}

#[sqlx::test]
async fn markup_in_any_text_is_escaped(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;
    for change in [
        "UPDATE facilities SET name = '<script>'",
        "UPDATE users SET name = '<script>'",
        "UPDATE notes SET text = '<script>'",
        "UPDATE walk_tasks SET title = '<script>', description = '<script>'",
        "UPDATE walk_units SET number = '\"><script>', size = '<script>', group_name = '<script>'",
        "UPDATE delinquency_actions SET outcome = '<script>', fms_message = '<script>'",
        "UPDATE walks SET template_name = '<script>',
             checklist_items = jsonb_set(checklist_items, '{0,label}', '\"<script>\"')",
    ] {
        device.app.execute_sql(change).await;
    }

    let html = device.get_print_html(walk_id).await;

    assert!(html.contains("&#60;script&#62;"));
    assert!(!html.contains("<script"));
}

#[sqlx::test]
async fn note_keeps_its_line_breaks(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_walk_with_note("Latch bent\nLock cut").await;

    let html = device.get_print_html(walk_id).await;

    assert!(html.contains("Latch bent<br/>Lock cut"));
}

#[sqlx::test]
async fn note_of_a_unit_without_an_issue_is_shown(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let note = build_note_add(&walk.owner, "New lock fitted");
    device
        .apply_items([device.build_check(walk.id, "ok"), note, walk.completion])
        .await;

    let html = device.get_print_html(walk.id).await;

    assert!(html.contains("New lock fitted"));
}

#[sqlx::test]
async fn photo_uploaded_an_hour_after_completion_is_shown(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let photo_id = device.add_photo(&walk.owner).await;
    device.apply_items([walk.completion]).await;
    device.app.clock.advance_by(TimeDelta::hours(1));

    device.upload_photo(photo_id, build_jpeg(64, 48)).await;

    let html = device.get_print_html(walk.id).await;

    assert!(html.contains(EMBEDDED_IMAGE));
}

#[sqlx::test]
async fn deleted_photo_is_not_mentioned(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let photo_id = device.add_uploaded_photo(&walk.owner).await;
    device
        .apply_items([build_photo_delete(photo_id, &walk.owner), walk.completion])
        .await;

    let html = device.get_print_html(walk.id).await;

    assert!(!html.to_lowercase().contains("photo"));
}

#[sqlx::test]
async fn photo_whose_file_is_missing_is_counted_as_omitted(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;
    device
        .app
        .execute_sql("UPDATE photos SET storage_path = 'lost.jpg'")
        .await;

    let html = device.get_print_html(walk_id).await;

    assert!(html.contains("1 of 1 photo left out"));
}

#[rstest]
#[case("Cedar Park", "Cedar-Park-walk-2027-01-08-0700.pdf")]
#[case("../Peña #2: 100%\r\n", "Peña-2-100-walk-2027-01-08-0700.pdf")]
#[sqlx::test]
async fn file_name_has_the_facility_and_the_local_start_time(
    #[case] facility_name: &str,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool.clone()).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;
    let rename = sqlx::query("UPDATE facilities SET name = $1").bind(facility_name);
    rename.execute(&pool).await.unwrap();

    let response = device.get_walk_route(walk_id, "/report/print").await;

    assert_eq!(response.body["fileName"], expected);
}

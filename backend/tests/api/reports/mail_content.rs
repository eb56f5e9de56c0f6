use super::prelude::*;

fn parse_csv(bytes: &[u8]) -> Vec<Vec<String>> {
    let mut reader = csv::ReaderBuilder::new()
        .has_headers(false)
        .from_reader(bytes);
    reader.deserialize().map(Result::unwrap).collect()
}

#[sqlx::test]
async fn subject_gives_the_facility_date_and_counts(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok", "issue"]).await;

    let mail = device.render_mail(walk_id).await;

    assert_eq!(
        mail.subject,
        "Cedar Park walk, Jan 8: 1 issue, 2 of 3 checked"
    );
}

#[sqlx::test]
async fn plain_text_part_has_the_whole_report(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;

    let mail = device.render_mail(walk_id).await;

    assert_eq!(mail.text, include_str!("expected_report.txt").trim_end());
}

#[sqlx::test]
async fn csv_has_a_row_per_unit_and_a_column_per_checklist_item(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;

    let csv = String::from_utf8(device.render_mail(walk_id).await.csv).unwrap();

    let expected = [
        "\u{feff}Group,Unit,Size,Status,Overlocked,Days past due,Result,Checked at,Issue reasons,\
         Correct lock,Light works,Notes,Photos",
        "A,101,10x10,Occupied,No,0,Issue,2027-01-08 07:00,\"Paid, still overlocked; Leak\",\
         Fail,N/A,Water under the door,1",
        "A,102,10x10,Occupied,No,34,OK,2027-01-08 07:00,,Pass,,,0",
        "A,103,10x10,Occupied,No,0,Not checked,,,,,,0",
    ];
    assert_eq!(Vec::from_iter(csv.lines()), expected);
}

#[rstest]
#[case("=1+1", "'=1+1")]
#[case("+1 bolt", "'+1 bolt")]
#[case("-2 degrees", "'-2 degrees")]
#[case("@office", "'@office")]
#[case("Wet, 100%\n\"Soaked\"", "Wet, 100%\n\"Soaked\"")]
#[sqlx::test]
async fn note_is_one_inert_csv_cell(
    #[case] note: &str,
    #[case] expected_cell: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_walk_with_note(note).await;

    let rows = parse_csv(&device.render_mail(walk_id).await.csv);

    let column_index = rows[0].iter().position(|name| name == "Notes").unwrap();
    assert_eq!(rows[1][column_index], expected_cell);
}

#[sqlx::test]
async fn html_refers_to_its_photo_by_content_id(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;

    let mail = device.render_mail(walk_id).await;

    assert!(
        mail.html
            .contains(&format!("src=\"cid:{}\"", mail.images[0].0))
    );
}

#[sqlx::test]
async fn both_parts_count_the_pending_photos(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device.add_photos(&walk.owner, 2).await;
    device.apply_items([walk.completion]).await;

    let mail = device.render_mail(walk.id).await;

    assert!(mail.html.contains("2 photos still to come"));
    assert!(mail.text.contains("2 photos still to come"));
}

#[sqlx::test]
async fn line_break_in_the_facility_name_adds_no_header(pool: PgPool) {
    let (device, mailer) = (Device::start(pool).await, FakeMailer::default());
    device
        .app
        .execute_sql(r"UPDATE facilities SET name = E'Cedar\r\nBcc: b@example.com'")
        .await;
    device.queue_report(&[RECIPIENT]).await;

    device.deliver_due_mail(&mailer).await;

    let headers = mailer.get_attempt(0).headers().to_string();
    assert!(
        headers.contains("Subject: Cedar Bcc: b@example.com walk"),
        "{headers}"
    );
}

use serde_json::json;
use sqlx::PgPool;

use super::documents::{LISTING_TIME, build_unit, build_units};
use super::fixture::FmsFixture;

async fn get_last_updated_since(fixture: &FmsFixture) -> Option<String> {
    let request = fixture.list_requests("GET", "/units").await.pop()?;
    let (_, value) = request
        .url
        .query_pairs()
        .find(|(name, _)| name == "updated_since")?;
    Some(value.into())
}

#[sqlx::test]
async fn units_are_ranked_in_natural_order(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    fixture
        .poll_units(&build_units(&["A-10", "10", "a-9", "2"]))
        .await;

    assert_eq!(
        fixture.list_unit_numbers().await,
        ["2", "10", "a-9", "A-10"]
    );
}

#[sqlx::test]
async fn fms_walk_order_precedes_natural_order(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let units = [
        build_unit("101", json!({})),
        build_unit("102", json!({ "walk_order": 20 })),
        build_unit("103", json!({ "walk_order": 10 })),
    ];

    fixture.poll_units(&units).await;

    assert_eq!(fixture.list_unit_numbers().await, ["103", "102", "101"]);
}

#[sqlx::test]
async fn later_poll_requests_the_changes_since_the_previous_listing(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    fixture.poll_units(&build_units(&["101"])).await;

    fixture.poll_units(&[]).await;

    assert_eq!(
        get_last_updated_since(&fixture).await.as_deref(),
        Some(LISTING_TIME)
    );
}

#[sqlx::test]
async fn incremental_poll_deletes_only_flagged_units(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    fixture
        .poll_units(&build_units(&["101", "102", "103"]))
        .await;

    fixture
        .poll_units(&[build_unit("102", json!({ "deleted": true }))])
        .await;

    assert_eq!(fixture.list_unit_numbers().await, ["101", "103"]);
}

#[sqlx::test]
async fn poll_without_changes_keeps_the_facility_version(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let previous_version = fixture.get_facility_version().await;

    fixture
        .poll_units(&build_units(&["101", "102", "103"]))
        .await;

    assert_eq!(fixture.get_facility_version().await, previous_version);
}

#[sqlx::test]
async fn poll_without_changes_advances_the_sync_time(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    fixture
        .poll_units(&build_units(&["101", "102", "103"]))
        .await;

    let facilities = fixture.app.get_json(&fixture.user, "/facilities").await;
    assert_eq!(facilities.body[0]["fmsSyncedAt"], "2027-01-08T14:01:00Z");
}

#[sqlx::test]
async fn moved_unit_stamps_only_its_previous_and_new_group(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let build_group_fields =
        |name| json!({ "group": { "id": name, "name": name, "sort_order": 1 } });
    let units = [("101", "A"), ("102", "B"), ("103", "C")]
        .map(|(number, group)| build_unit(number, build_group_fields(group)));
    fixture.poll_units(&units).await;

    fixture
        .poll_units(&[build_unit("101", build_group_fields("B"))])
        .await;

    let sql = "SELECT name FROM unit_groups JOIN facility_versions USING (version) ORDER BY name";
    assert_eq!(fixture.app.query_strings(sql).await, ["A", "B"]);
}

#[sqlx::test]
async fn group_without_units_is_deleted(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let fields = json!({ "group": { "id": "B", "name": "B", "sort_order": 2 } });

    fixture.poll_units(&[build_unit("201", fields)]).await;

    let sql = "SELECT name FROM unit_groups WHERE NOT deleted";
    assert_eq!(fixture.app.query_strings(sql).await, ["B"]);
}

#[sqlx::test]
async fn newest_record_wins_where_a_listing_repeats_a_unit(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let renamed = build_unit(
        "101",
        json!({ "number": "101A", "updated_at": LISTING_TIME }),
    );

    fixture
        .poll_units(&[renamed, build_unit("101", json!({}))])
        .await;

    assert_eq!(fixture.list_unit_numbers().await, ["101A"]);
}

#[sqlx::test]
async fn listing_from_before_an_overlock_does_not_undo_it(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    fixture.post_overlock(json!({})).await;

    fixture
        .poll_units(&build_units(&["101", "102", "103"]))
        .await;

    let sql = "SELECT number FROM units WHERE overlocked";
    assert_eq!(fixture.app.query_strings(sql).await, ["101"]);
}

#[sqlx::test]
async fn older_record_does_not_undo_the_renaming_of_its_group(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let group = json!({ "id": "A", "name": "Annex", "sort_order": 1 });
    let fields = json!({ "group": group, "updated_at": LISTING_TIME });
    fixture.poll_units(&[build_unit("101", fields)]).await;

    fixture.poll_units(&build_units(&["101"])).await;

    let sql = "SELECT name FROM unit_groups";
    assert_eq!(fixture.app.query_strings(sql).await, ["Annex"]);
}

#[sqlx::test]
async fn poll_without_changes_locks_no_unit_row(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    fixture
        .poll_units(&build_units(&["101", "102", "103"]))
        .await;

    // A row lock writes the transaction's id to xmax.
    let sql = "SELECT number FROM units WHERE xmax = 0 ORDER BY number";
    assert_eq!(fixture.app.query_strings(sql).await, ["101", "102", "103"]);
}

#[sqlx::test]
async fn null_characters_are_removed_from_labels(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let group = json!({ "id": "A", "name": "A\0", "sort_order": 1 });
    let fields = json!({ "number": "104\0", "size": "5x5\0", "group": group });

    fixture.poll_units(&[build_unit("104", fields)]).await;

    let sql = "SELECT concat_ws(' ', name, number, size)
               FROM units u JOIN unit_groups g ON g.id = group_id
               WHERE NOT u.deleted";
    assert_eq!(fixture.app.query_strings(sql).await, ["A 104 5x5"]);
}

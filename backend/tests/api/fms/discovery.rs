use chrono::TimeDelta;
use latchwalk_server::fms::FmsClient;
use latchwalk_server::jobs::fms::discover_facilities;
use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::ResponseTemplate;

use super::documents::{build_facility, build_page, build_unit};
use super::fixture::FmsFixture;
use crate::support::ORG_ID;

const CONNECTION_IDS: &str = "SELECT fms_connection_id FROM facilities";

async fn run_discovery(fixture: &FmsFixture, fms: &FmsClient, facilities: &[Value]) {
    fixture
        .mock_route("GET", "/facilities$", build_page(facilities))
        .await;
    discover_facilities(&fixture.app.state, fms).await;
}

async fn rediscover_facility(fixture: &FmsFixture, fms: &FmsClient, fields: Value) {
    run_discovery(
        fixture,
        fms,
        &[build_facility(&fixture.facility.code, fields)],
    )
    .await;
}

#[sqlx::test]
async fn only_facilities_with_a_canonical_timezone_are_imported(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let facilities = [
        build_facility("alias", json!({ "timezone": "US/Eastern" })),
        build_facility("unknown", json!({ "timezone": "America/Nowhere" })),
        build_facility("canonical", json!({ "timezone": "America/New_York" })),
    ];

    run_discovery(&fixture, &fixture.fms, &facilities).await;

    let sql = "SELECT code FROM facilities WHERE fms_synced_at IS NULL";
    assert_eq!(fixture.app.query_strings(sql).await, ["canonical"]);
}

#[sqlx::test]
async fn withdrawn_support_flag_removes_the_permission(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    rediscover_facility(
        &fixture,
        &fixture.fms,
        json!({ "supports_overlock": false }),
    )
    .await;

    let facilities = fixture.app.get_json(&fixture.user, "/facilities").await;
    assert_eq!(facilities.body[0]["permissions"]["canOverlock"], false);
}

#[sqlx::test]
async fn unchanged_facility_keeps_its_version(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let previous_version = fixture.get_facility_version().await;

    rediscover_facility(&fixture, &fixture.fms, json!({})).await;

    assert_eq!(fixture.get_facility_version().await, previous_version);
}

#[sqlx::test]
async fn second_connection_cannot_take_over_a_facility_code(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let mut second_fms = FmsClient::from_config(&fixture.app.state, ORG_ID, "main").unwrap();
    second_fms.connection_id = "second".into();

    rediscover_facility(&fixture, &second_fms, json!({})).await;

    assert_eq!(fixture.app.query_strings(CONNECTION_IDS).await, ["main"]);
}

async fn rediscover_after_connection_removal(fixture: &FmsFixture) {
    fixture
        .app
        .execute_sql("UPDATE facilities SET fms_connection_id = 'removed'")
        .await;
    rediscover_facility(fixture, &fixture.fms, json!({})).await;
}

#[sqlx::test]
async fn facility_of_a_removed_connection_moves_to_the_one_that_lists_it(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    rediscover_after_connection_removal(&fixture).await;

    assert_eq!(fixture.app.query_strings(CONNECTION_IDS).await, ["main"]);
}

#[sqlx::test]
async fn moved_facility_accepts_older_records_from_its_new_connection(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    rediscover_after_connection_removal(&fixture).await;
    let fields = json!({ "number": "101A", "updated_at": "2026-06-01T00:00:00Z" });

    fixture.poll_units(&[build_unit("101", fields)]).await;

    assert_eq!(fixture.list_unit_numbers().await, ["101A"]);
}

#[sqlx::test]
async fn retry_after_is_limited_to_one_hour(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let response = ResponseTemplate::new(429).insert_header("Retry-After", "4000000000");
    fixture.mock_route("GET", "/facilities$", response).await;

    let delay = discover_facilities(&fixture.app.state, &fixture.fms).await;

    assert_eq!(delay, TimeDelta::hours(1));
}

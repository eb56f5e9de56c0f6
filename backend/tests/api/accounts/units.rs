use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const DELETE_UNIT_102: &str = "UPDATE units SET deleted = true WHERE number = '102'";

fn build_groups_path(facility: &TestFacility) -> String {
    format!("/facilities/{}/groups", facility.id)
}

fn build_units_path(facility: &TestFacility, query: &str) -> String {
    format!("/groups/{}/units?{query}", facility.group_id)
}

#[sqlx::test]
async fn group_count_leaves_out_deleted_units(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 12).await;
    app.execute_sql(DELETE_UNIT_102).await;

    let response = app.get_json(&user, &build_groups_path(&facility)).await;

    assert_eq!(response.body[0]["unitCount"], 11);
}

#[sqlx::test]
async fn groups_come_in_sort_order(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.execute_sql(
        "INSERT INTO unit_groups (facility_id, fms_id, name, sort_order, version)
         SELECT id, 'Z', 'Z', 0, 1 FROM facilities",
    )
    .await;

    let response = app.get_json(&user, &build_groups_path(&facility)).await;

    assert_eq!(select_values(&response.body, "/name"), json!(["Z", "A"]));
}

#[sqlx::test]
async fn deleted_group_is_not_listed(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.execute_sql("UPDATE unit_groups SET deleted = true")
        .await;

    let response = app.get_json(&user, &build_groups_path(&facility)).await;

    assert_eq!(response.body, json!([]));
}

#[sqlx::test]
async fn page_leaves_out_deleted_units(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 3).await;
    app.execute_sql(DELETE_UNIT_102).await;

    let response = app.get_json(&user, &build_units_path(&facility, "")).await;

    assert_eq!(
        select_values(&response.body["units"], "/number"),
        json!(["101", "103"])
    );
}

#[sqlx::test]
async fn pages_follow_the_walk_order(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 5).await;
    app.execute_sql("UPDATE units SET walk_order = 10 - walk_order")
        .await;

    let response = app
        .get_json(&user, &build_units_path(&facility, "page=2&size=2"))
        .await;

    assert_eq!(
        select_values(&response.body["units"], "/number"),
        json!(["103", "102"])
    );
}

#[rstest]
#[case::default_size("", 50, true)]
#[case::full_last_page("page=2&size=50", 50, false)]
#[case::partial_last_page("page=2&size=60", 40, false)]
#[case::past_the_end("page=4294967295&size=500", 0, false)]
#[sqlx::test]
async fn only_a_page_before_the_last_sets_has_more(
    #[case] query: &str,
    #[case] expected_count: usize,
    #[case] expected_has_more: bool,
    #[ignore] pool: PgPool,
) {
    let (app, facility, user) = start_with_user(pool, 100).await;

    let page = app
        .get_json(&user, &build_units_path(&facility, query))
        .await
        .body;

    assert_eq!(
        (page["units"].as_array().unwrap().len(), &page["hasMore"]),
        (expected_count, &json!(expected_has_more))
    );
}

#[rstest]
#[sqlx::test]
async fn page_carries_the_group_version(
    #[values("page=1", "page=2")] query: &str,
    #[ignore] pool: PgPool,
) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.execute_sql("UPDATE unit_groups SET version = 7").await;

    let response = app
        .get_json(&user, &build_units_path(&facility, query))
        .await;

    assert_eq!(response.body["groupVersion"], 7);
}

#[rstest]
#[sqlx::test]
async fn page_parameter_out_of_range_is_refused(
    #[values("page=0", "size=0", "size=501")] query: &str,
    #[ignore] pool: PgPool,
) {
    let (app, facility, user) = start_with_user(pool, 1).await;

    let response = app
        .get_json(&user, &build_units_path(&facility, query))
        .await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

#[rstest]
#[case::permitted("UPDATE users SET can_delinquency = true", true)]
#[case::no_profile_flag("UPDATE users SET can_delinquency = false", false)]
#[case::no_facility_support("UPDATE facilities SET supports_delinquency = false", false)]
#[sqlx::test]
async fn delinquency_fields_need_the_permission(
    #[case] statement: &'static str,
    #[case] is_expected: bool,
    #[ignore] pool: PgPool,
) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.execute_sql(statement).await;

    let response = app.get_json(&user, &build_units_path(&facility, "")).await;

    let unit = response.body["units"][0].as_object().unwrap();
    let presence = ["delinquent", "daysPastDue"].map(|field| unit.contains_key(field));
    assert_eq!(presence, [is_expected; 2]);
}

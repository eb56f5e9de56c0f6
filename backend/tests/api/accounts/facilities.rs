use latchwalk_server::models::Permissions;
use rstest::rstest;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn list_has_only_assigned_facilities(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.create_facility(1).await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(select_values(&response.body, "/id"), json!([facility.id]));
}

#[sqlx::test]
async fn facility_is_hidden_until_its_first_successful_poll(pool: PgPool) {
    let (app, _, user) = start_with_user(pool, 1).await;
    app.execute_sql("UPDATE facilities SET fms_synced_at = NULL")
        .await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(response.body, json!([]));
}

#[rstest]
#[case::overlock(
    "UPDATE facilities SET supports_overlock = false",
    Permissions { can_overlock: false, ..ALL_PERMISSIONS },
)]
#[case::delinquency(
    "UPDATE facilities SET supports_delinquency = false",
    Permissions { can_delinquency: false, ..ALL_PERMISSIONS },
)]
#[sqlx::test]
async fn unsupported_feature_is_not_permitted(
    #[case] statement: &'static str,
    #[case] expected: Permissions,
    #[ignore] pool: PgPool,
) {
    let (app, _, user) = start_with_user(pool, 1).await;
    app.execute_sql(statement).await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(response.body[0]["permissions"], json!(expected));
}

#[sqlx::test]
async fn supported_feature_still_needs_the_profile_flag(pool: PgPool) {
    let (app, facility, _) = start_with_user(pool, 1).await;
    let user = app.create_user(&facility, Permissions::default()).await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(
        response.body[0]["permissions"],
        json!(Permissions::default())
    );
}

#[sqlx::test]
async fn open_walk_count_includes_colleagues(pool: PgPool) {
    let (app, facility, user) = start_with_user(pool, 1).await;
    app.create_user(&facility, ALL_PERMISSIONS).await;
    app.execute_sql(
        "INSERT INTO walks (id, facility_id, user_id, walk_type, started_at, version)
         SELECT gen_random_uuid(), facilities.id, users.id, 'full', '2027-01-08', 1
         FROM facilities, users",
    )
    .await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(response.body[0]["openWalkCount"], 2);
}

#[sqlx::test]
async fn last_walk_is_the_latest_completed_one(pool: PgPool) {
    let (app, _, user) = start_with_user(pool, 1).await;
    app.execute_sql(
        "INSERT INTO walks (id, facility_id, user_id, walk_type, state, started_at, completed_at,
                            issue_count, version)
         SELECT gen_random_uuid(), facilities.id, users.id, 'full', 'completed', '2027-01-01',
                make_date(2027, 1, day), day, 1
         FROM facilities, users, UNNEST(ARRAY[5, 7, 6]) AS day",
    )
    .await;

    let response = app.get_json(&user, "/facilities").await;

    assert_eq!(response.body[0]["lastWalk"]["issueCount"], 7);
}

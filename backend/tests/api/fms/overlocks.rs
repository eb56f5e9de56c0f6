use std::time::Duration;

use futures_util::future::join_all;
use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::documents::{PAID_MESSAGE, build_applied_action, build_rejected_action};
use super::fixture::FmsFixture;
use crate::support::ALL_PERMISSIONS;
use crate::sync::items::{build_walk_complete, build_walk_start};

async fn start_walk(fixture: &FmsFixture) -> Uuid {
    let walk_id = Uuid::new_v4();
    fixture.replay_item(build_walk_start(walk_id)).await;
    walk_id
}

#[rstest]
#[case::applied(true, build_applied_action(), "overlock.applied")]
#[case::removed(false, build_applied_action(), "overlock.removed")]
#[case::rejected(true, build_rejected_action(), "overlock.rejected")]
#[sqlx::test]
async fn resolved_overlock_has_one_audit_event(
    #[case] overlocked: bool,
    #[case] fms_response: ResponseTemplate,
    #[case] expected: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start_with_action_response(pool, fms_response).await;

    fixture
        .post_overlock(json!({ "overlocked": overlocked }))
        .await;

    assert_eq!(fixture.app.list_audit_actions().await, [expected]);
}

#[sqlx::test]
async fn rejection_carries_the_fms_message(pool: PgPool) {
    let fixture = FmsFixture::start_with_action_response(pool, build_rejected_action()).await;

    let response = fixture.post_overlock(json!({})).await;

    assert_eq!(response.body["fmsMessage"], PAID_MESSAGE);
}

#[sqlx::test]
async fn rejection_refreshes_the_unit(pool: PgPool) {
    let fixture = FmsFixture::start_with_action_response(pool, build_rejected_action()).await;
    fixture
        .app
        .execute_sql("UPDATE units SET delinquent = true, days_past_due = 12")
        .await;

    fixture.post_overlock(json!({})).await;

    let sql = "SELECT number FROM units WHERE NOT delinquent";
    assert_eq!(fixture.app.query_strings(sql).await, ["101"]);
}

#[rstest]
#[case::rate_limited(429, "rejected")]
#[case::wrong_api_key(401, "rejected")]
#[case::bad_request(400, "rejected")]
#[case::gateway_timeout(504, "pending")]
#[case::empty_success(201, "pending")]
#[case::empty_conflict(409, "pending")]
#[sqlx::test]
async fn failed_request_stays_pending_only_if_the_fms_may_have_applied_it(
    #[case] status: u16,
    #[case] expected: &'static str,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start_with_action_response(pool, ResponseTemplate::new(status)).await;

    let response = fixture.post_overlock(json!({})).await;

    assert_eq!(response.body["fmsState"], expected);
}

/// Sends one request three times while the FMS is still answering the first.
async fn post_concurrent_repeats(pool: PgPool) -> (FmsFixture, Vec<Value>) {
    let fms_response = build_applied_action().set_delay(Duration::from_millis(300));
    let fixture = FmsFixture::start_with_action_response(pool, fms_response).await;
    let id = Uuid::new_v4();
    let responses = join_all((0..3).map(|_| fixture.post_overlock(json!({ "id": id })))).await;
    let states = responses
        .iter()
        .map(|response| response.body["fmsState"].clone());
    (fixture, states.collect())
}

#[sqlx::test]
async fn concurrent_repeats_reach_the_fms_once(pool: PgPool) {
    let (fixture, _) = post_concurrent_repeats(pool).await;

    assert_eq!(fixture.list_requests("POST", "/actions").await.len(), 1);
}

#[sqlx::test]
async fn concurrent_repeats_each_return_the_resolved_state(pool: PgPool) {
    let (_, states) = post_concurrent_repeats(pool).await;

    assert_eq!(states, ["applied"; 3]);
}

#[sqlx::test]
async fn id_cannot_be_reused_for_a_different_action(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let id = Uuid::new_v4();
    fixture.post_overlock(json!({ "id": id })).await;

    let response = fixture
        .post_overlock(json!({ "id": id, "overlocked": false }))
        .await;

    assert_eq!(response.get_error(), (409, "id_conflict"));
}

#[sqlx::test]
async fn pending_overlock_blocks_another_on_its_unit(pool: PgPool) {
    let fixture = FmsFixture::start_with_action_response(pool, ResponseTemplate::new(504)).await;
    fixture.post_overlock(json!({})).await;

    let response = fixture.post_overlock(json!({ "overlocked": false })).await;

    assert_eq!(response.get_error(), (409, "action_pending"));
}

#[sqlx::test]
async fn overlock_that_times_out_on_the_facility_lock_does_not_reach_the_fms(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    fixture.app.shorten_lock_timeout().await;
    let _lock_holder = fixture.app.lock_facility(&fixture.facility).await;

    fixture.post_overlock(json!({})).await;

    assert!(fixture.list_requests("POST", "/actions").await.is_empty());
}

#[sqlx::test]
async fn overlock_joins_the_users_open_walk(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let walk_id = start_walk(&fixture).await;

    let response = fixture.post_overlock(json!({ "walkId": walk_id })).await;

    assert_eq!(response.body["walkId"], json!(walk_id));
}

#[sqlx::test]
async fn overlock_does_not_join_a_completed_walk(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    let walk_id = start_walk(&fixture).await;
    fixture.replay_item(build_walk_complete(walk_id)).await;

    let response = fixture.post_overlock(json!({ "walkId": walk_id })).await;

    assert_eq!(response.body.get("walkId"), Some(&Value::Null));
}

#[sqlx::test]
async fn walk_that_is_not_replayed_yet_does_not_block_an_overlock(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    let response = fixture
        .post_overlock(json!({ "walkId": Uuid::new_v4() }))
        .await;

    assert_eq!(response.body["fmsState"], "applied");
}

#[sqlx::test]
async fn overlock_in_another_users_walk_is_refused(pool: PgPool) {
    let mut fixture = FmsFixture::start(pool).await;
    let walk_id = start_walk(&fixture).await;
    fixture.switch_user(ALL_PERMISSIONS).await;

    let response = fixture.post_overlock(json!({ "walkId": walk_id })).await;

    assert_eq!(response.get_error(), (404, "walk_not_found"));
}

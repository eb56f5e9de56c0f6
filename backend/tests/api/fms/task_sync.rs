use latchwalk_server::jobs::StepOutcome;
use latchwalk_server::jobs::fms::push_next_task;
use latchwalk_server::models::FmsType;
use rstest::rstest;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;
use wiremock::ResponseTemplate;

use super::documents::{ACTION_TIME, build_page, build_response, build_task};
use super::fixture::FmsFixture;
use crate::sync::items::{build_task_complete, build_task_create};

const TASK_SUMMARIES: &str = "SELECT concat_ws(' ', fms_task_id, state) FROM tasks";

async fn start_with_local_task(pool: PgPool) -> (FmsFixture, Uuid) {
    let fixture = FmsFixture::start(pool).await;
    let task_id = Uuid::new_v4();
    fixture.replay_item(build_task_create(task_id)).await;
    fixture
        .mock_route("POST", "/tasks", build_response(200, build_task(json!({}))))
        .await;
    (fixture, task_id)
}

/// Runs the job until it is idle, and returns the number of requests that it made.
async fn push_due_tasks(fixture: &FmsFixture) -> usize {
    let run_step = || push_next_task(fixture.app.state.clone(), fixture.fms.clone());
    let mut request_count = 0;
    while run_step().await.unwrap() == StepOutcome::Processed {
        request_count += 1;
    }
    request_count
}

async fn poll_task(fixture: &FmsFixture, fields: Value) {
    fixture
        .poll_route("/tasks$", build_page(&[build_task(fields)]))
        .await;
}

#[sqlx::test]
async fn pushed_task_stores_its_fms_id(pool: PgPool) {
    let (fixture, _) = start_with_local_task(pool).await;

    push_due_tasks(&fixture).await;

    assert_eq!(
        fixture.app.query_strings(TASK_SUMMARIES).await,
        ["T-1 open"]
    );
}

#[sqlx::test]
async fn task_completed_before_its_push_is_completed_in_the_fms(pool: PgPool) {
    let (fixture, task_id) = start_with_local_task(pool).await;
    fixture.replay_item(build_task_complete(task_id)).await;

    push_due_tasks(&fixture).await;

    assert_eq!(
        fixture.list_requests("POST", "/T-1/complete").await.len(),
        1
    );
}

#[rstest]
#[case::too_early(3, 0)]
#[case::due(4, 1)]
#[sqlx::test]
async fn retry_delay_doubles(
    #[case] elapsed_seconds: u32,
    #[case] expected_request_count: usize,
    #[ignore] pool: PgPool,
) {
    let (fixture, _) = start_with_local_task(pool).await;
    fixture
        .mock_route("POST", "/tasks", ResponseTemplate::new(503))
        .await;
    push_due_tasks(&fixture).await;
    fixture.advance_seconds(2);
    push_due_tasks(&fixture).await;

    fixture.advance_seconds(elapsed_seconds);

    assert_eq!(push_due_tasks(&fixture).await, expected_request_count);
}

#[sqlx::test]
async fn completion_of_a_task_deleted_in_the_fms_is_not_retried(pool: PgPool) {
    let (fixture, task_id) = start_with_local_task(pool).await;
    fixture.replay_item(build_task_complete(task_id)).await;
    let response = build_response(404, json!({ "error": "task_not_found" }));
    fixture.mock_route("POST", "/complete$", response).await;
    push_due_tasks(&fixture).await;

    fixture.advance_seconds(3600);

    assert_eq!(push_due_tasks(&fixture).await, 0);
}

#[sqlx::test]
async fn tasks_of_an_fms_b_facility_are_not_pushed(pool: PgPool) {
    let fixture = FmsFixture::start_with_type(pool, FmsType::FmsB).await;

    fixture.replay_item(build_task_create(Uuid::new_v4())).await;

    assert_eq!(push_due_tasks(&fixture).await, 0);
}

#[sqlx::test]
async fn task_whose_push_response_was_lost_is_not_imported_twice(pool: PgPool) {
    let (fixture, task_id) = start_with_local_task(pool).await;

    poll_task(&fixture, json!({ "reference": task_id })).await;

    assert_eq!(
        fixture.app.query_strings(TASK_SUMMARIES).await,
        ["T-1 open"]
    );
}

#[sqlx::test]
async fn poll_does_not_reopen_a_completed_task(pool: PgPool) {
    let (fixture, task_id) = start_with_local_task(pool).await;
    push_due_tasks(&fixture).await;
    fixture.replay_item(build_task_complete(task_id)).await;

    poll_task(&fixture, json!({})).await;

    assert_eq!(
        fixture.app.query_strings(TASK_SUMMARIES).await,
        ["T-1 complete"]
    );
}

#[sqlx::test]
async fn changes_made_in_the_fms_are_not_pushed_back(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;
    poll_task(&fixture, json!({})).await;

    poll_task(&fixture, json!({ "completed_at": ACTION_TIME })).await;

    assert_eq!(push_due_tasks(&fixture).await, 0);
}

#[sqlx::test]
async fn task_completed_before_its_first_poll_is_not_imported(pool: PgPool) {
    let fixture = FmsFixture::start(pool).await;

    poll_task(&fixture, json!({ "completed_at": ACTION_TIME })).await;

    assert!(fixture.app.query_strings(TASK_SUMMARIES).await.is_empty());
}

#[rstest]
#[case::long("🔒".repeat(121), "🔒".repeat(120))]
#[case::null_character("Fix\0 gate", "Fix gate")]
#[case::blank(" ", "Task from your FMS")]
#[sqlx::test]
async fn imported_title_is_sanitized(
    #[case] title: String,
    #[case] expected: String,
    #[ignore] pool: PgPool,
) {
    let fixture = FmsFixture::start(pool).await;

    poll_task(&fixture, json!({ "title": title })).await;

    assert_eq!(
        fixture.app.query_strings("SELECT title FROM tasks").await,
        [expected]
    );
}

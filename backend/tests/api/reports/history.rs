use super::prelude::*;

async fn list_walk_ids(device: &Device, query: &str) -> Value {
    select_values(&device.get_history(query).await.body["entries"], "/walk/id")
}

#[sqlx::test]
async fn entry_has_the_counts_of_its_walk(pool: PgPool) {
    let device = Device::start(pool).await;
    device.create_completed_walk(&["ok", "issue"]).await;

    let page = device.get_history("").await.body;

    let expected = json!({ "unitCount": 3, "checkedCount": 2, "issueCount": 1 });
    assert_eq!(page["entries"][0]["counts"], expected);
}

#[sqlx::test]
async fn lists_only_this_facilitys_completed_walks_newest_first(pool: PgPool) {
    let device = Device::start(pool).await;
    let older_id = device.create_completed_walk(&[]).await;
    device.app.clock.advance_by(TimeDelta::minutes(1));
    let newer_id = device.create_completed_walk(&[]).await;
    device.start_walk().await;
    device
        .create_user_at_other_facility()
        .await
        .create_completed_walk(&[])
        .await;

    assert_eq!(
        list_walk_ids(&device, "").await,
        json!([newer_id, older_id])
    );
}

#[sqlx::test]
async fn pages_hold_each_walk_once_when_completion_times_are_equal(pool: PgPool) {
    let device = Device::start(pool).await;
    let mut expected_ids = Vec::new();
    for _ in 0..21 {
        expected_ids.push(device.create_completed_walk(&[]).await);
    }
    expected_ids.sort_by(|first, second| second.cmp(first));

    let first_page = device.get_history("").await.body;
    let query = format!("cursor={}", first_page["nextCursor"].as_str().unwrap());
    let second_page = device.get_history(&query).await.body;

    assert_eq!(
        select_values(&first_page["entries"], "/walk/id"),
        json!(expected_ids[..20])
    );
    assert_eq!(
        select_values(&second_page["entries"], "/walk/id"),
        json!(expected_ids[20..])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[rstest]
#[case("from=2027-01-08&to=2027-01-08", 1)]
#[case("from=2027-01-09", 0)]
#[case("to=2027-01-07", 0)]
#[sqlx::test]
async fn date_filter_uses_the_facilitys_timezone(
    #[case] query: &str,
    #[case] expected_count: usize,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&[]).await;
    device
        .app
        .execute_sql("UPDATE walks SET completed_at = '2027-01-08 23:59 America/Chicago'")
        .await;

    assert_eq!(
        list_walk_ids(&device, query).await,
        json!(vec![walk_id; expected_count])
    );
}

#[sqlx::test]
async fn filters_by_user(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    device.create_completed_walk(&[]).await;
    let walk_id = colleague.create_completed_walk(&[]).await;

    let walk_ids = list_walk_ids(&device, &format!("userId={}", colleague.user.id)).await;

    assert_eq!(walk_ids, json!([walk_id]));
}

#[rstest]
#[sqlx::test]
async fn filters_by_type_and_by_issues(
    #[values("type=checklist", "hasIssues=true")] query: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;
    device.create_completed_walk(&["ok"]).await;

    assert_eq!(list_walk_ids(&device, query).await, json!([walk_id]));
}

#[sqlx::test]
async fn names_each_user_with_a_completed_walk_once_whatever_the_filter(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    for author in [&device, &device, &colleague] {
        author.create_completed_walk(&[]).await;
    }
    device
        .create_colleague(ALL_PERMISSIONS)
        .await
        .start_walk()
        .await;
    let mut expected_ids = [device.user.id, colleague.user.id];
    expected_ids.sort();

    let page = device.get_history("hasIssues=true").await.body;

    assert_eq!(select_values(&page["users"], "/id"), json!(expected_ids));
}

#[rstest]
#[case::impossible_date("from=2027-02-30")]
#[case::year_out_of_range("to=-9000-01-01")]
#[case::unknown_type("type=%25")]
#[case::unknown_cursor("cursor=00000000-0000-4000-8000-000000000001")]
#[sqlx::test]
async fn invalid_query_is_refused(#[case] query: &str, #[ignore] pool: PgPool) {
    let response = Device::start(pool).await.get_history(query).await;

    assert_eq!(response.get_error(), (400, "invalid_request"));
}

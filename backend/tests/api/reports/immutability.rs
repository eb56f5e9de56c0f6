use super::prelude::*;

async fn read_representations(device: &Device, walk_id: Uuid) -> Vec<Value> {
    let mut representations = vec![json!(
        String::from_utf8(device.render_mail(walk_id).await.csv).unwrap()
    )];
    for suffix in ["", "/audit", "/report", "/report/print"] {
        let response = device.get_walk_route(walk_id, suffix).await;
        assert_eq!(response.status, StatusCode::OK);
        representations.push(response.body);
    }
    representations
}

#[rstest]
#[case::unit_renamed("UPDATE units SET number = 'X' || number, size = '5x5'")]
#[case::unit_deleted("UPDATE units SET deleted = true")]
#[case::unit_vacated("UPDATE units SET status = 'vacant', delinquent = false, overlocked = true")]
#[case::group_renamed("UPDATE unit_groups SET name = 'North'")]
#[case::task_edited("UPDATE tasks SET title = 'Edited in the FMS', state = 'complete'")]
#[sqlx::test]
async fn later_change_leaves_the_report_unchanged(
    #[case] change: &'static str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let walk_id = device.create_detailed_walk().await;
    let expected = read_representations(&device, walk_id).await;

    device.app.execute_sql(change).await;

    assert_eq!(read_representations(&device, walk_id).await, expected);
}

#[sqlx::test]
async fn edited_template_leaves_the_report_unchanged(pool: PgPool) {
    let device = Device::start(pool)
        .await
        .restart_with_template("Correct lock")
        .await;
    let walk_id = Uuid::new_v4();
    let failure = json!({ "itemResults": { "lock": "fail" } });
    let issue = merge_payload(device.build_check(walk_id, "issue"), failure);
    device
        .apply_items([
            build_checklist_walk_start(walk_id),
            issue,
            build_walk_complete(walk_id),
        ])
        .await;
    let expected = read_representations(&device, walk_id).await;

    let device = device.restart_with_template("Lock is ours").await;

    assert_eq!(read_representations(&device, walk_id).await, expected);
}

#[sqlx::test]
async fn task_replayed_after_completion_leaves_the_report_unchanged(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk_id = device.create_completed_walk(&["ok"]).await;
    let expected = device.get_print_html(walk_id).await;
    let task = merge_payload(
        build_task_create(Uuid::new_v4()),
        json!({ "walkId": walk_id }),
    );

    device.apply_items([task]).await;

    assert_eq!(device.get_print_html(walk_id).await, expected);
}

#[sqlx::test]
async fn unit_deleted_before_completion_is_left_out(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device
        .apply_items([device.build_check(walk.id, "issue")])
        .await;
    device
        .app
        .execute_sql("UPDATE units SET deleted = true WHERE number = '101'")
        .await;
    device.apply_items([walk.completion]).await;

    let report = device.get_walk_route(walk.id, "/report").await.body;

    assert_eq!(
        select_values(&report["units"], "/number"),
        json!(["102", "103"])
    );
}

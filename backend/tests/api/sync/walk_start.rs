use super::prelude::*;

const REGULAR_WALKS: &str = "walks WHERE NOT is_conflict_copy";
const CONFLICT_COPIES: &str = "walks WHERE is_conflict_copy";

async fn get_resulting_walk_id(device: &Device, item: &Value) -> Uuid {
    let response = device.send_items([item.clone()]).await;
    serde_json::from_value(response.body["results"][0]["walkId"].clone()).unwrap()
}

#[sqlx::test]
async fn walk_starts_at_the_device_time(pool: PgPool) {
    let device = Device::start(pool).await;

    device.start_walk().await;

    assert_eq!(
        json!(device.pull_first_page().await.walks[0].started_at),
        DEVICE_AT
    );
}

#[rstest]
#[case::full(build_walk_start)]
#[case::checklist(build_checklist_walk_start)]
#[sqlx::test]
async fn matching_start_joins_the_open_walk(
    #[case] build_start: fn(Uuid) -> Value,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let open_walk_id = Uuid::new_v4();
    device.apply_items([build_start(open_walk_id)]).await;

    let walk_id = get_resulting_walk_id(&device, &build_start(Uuid::new_v4())).await;

    assert_eq!(walk_id, open_walk_id);
    assert_eq!(device.app.count_events("walk.started").await, 1);
}

#[sqlx::test]
async fn order_of_groups_does_not_distinguish_scopes(pool: PgPool) {
    let device = Device::start(pool).await;
    let (group_a, group_b) = (
        device.facility.group_id,
        device.move_unit_to_new_group("103").await,
    );
    let starts = [[group_a, group_b], [group_b, group_a]]
        .map(|ids| merge_payload(build_walk_start(Uuid::new_v4()), json!({ "groupIds": ids })));

    device.apply_items(starts).await;

    assert_eq!(device.app.count_rows("walks").await, 1);
}

#[sqlx::test]
async fn repeated_start_names_the_joined_walk_after_its_completion(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let joining_start = build_walk_start(Uuid::new_v4());
    device
        .apply_items([joining_start.clone(), walk.completion])
        .await;

    assert_eq!(
        get_resulting_walk_id(&device, &joining_start).await,
        walk.id
    );
}

#[rstest]
#[case::pending_completion(json!({ "hasPendingCompletion": true }))]
#[case::other_template(json!({ "templateId": "move-out" }))]
#[case::edited_template(json!({ "checklistItems": [{ "id": "a", "label": "A", "required": true }] }))]
#[case::other_type(json!({
    "type": "full", "templateId": null, "templateName": null, "checklistItems": [],
}))]
#[sqlx::test]
async fn differing_start_is_stored_as_a_conflict_copy(
    #[case] fields: Value,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    device
        .apply_items([build_checklist_walk_start(Uuid::new_v4())])
        .await;
    let copy_id = Uuid::new_v4();
    let start = merge_payload(build_checklist_walk_start(copy_id), fields);

    assert_eq!(get_resulting_walk_id(&device, &start).await, copy_id);
    assert_eq!(device.app.count_rows(CONFLICT_COPIES).await, 1);
}

#[sqlx::test]
async fn start_with_another_scope_is_stored_as_a_conflict_copy(pool: PgPool) {
    let device = Device::start(pool).await;
    device.start_walk().await;
    let scope = json!({ "groupIds": [device.facility.group_id] });

    device
        .apply_items([merge_payload(build_walk_start(Uuid::new_v4()), scope)])
        .await;

    assert_eq!(device.app.count_rows(CONFLICT_COPIES).await, 1);
}

#[sqlx::test]
async fn start_after_a_completion_creates_a_regular_walk(pool: PgPool) {
    let device = Device::start(pool).await;
    device.create_completed_walk(&[]).await;

    device.start_walk().await;

    assert_eq!(device.app.count_rows(REGULAR_WALKS).await, 2);
}

#[sqlx::test]
async fn each_user_has_a_separate_open_walk(pool: PgPool) {
    let device = Device::start(pool).await;
    let colleague = device.create_colleague(ALL_PERMISSIONS).await;
    device.start_walk().await;

    colleague.start_walk().await;

    assert_eq!(device.app.count_rows(REGULAR_WALKS).await, 2);
}

#[sqlx::test]
async fn user_has_a_separate_open_walk_at_each_facility(pool: PgPool) {
    let mut device = Device::start(pool).await;
    device.start_walk().await;
    let other_facility = device.app.create_facility(1).await;
    device
        .app
        .assign_facilities(&device.user, &[&device.facility, &other_facility])
        .await;
    device.facility = other_facility.into();

    device.start_walk().await;

    assert_eq!(device.app.count_rows(REGULAR_WALKS).await, 2);
}

#[rstest]
#[case::no_template(json!({ "templateId": null }), "invalid_request")]
#[case::template_on_full_walk(json!({ "type": "full" }), "invalid_request")]
#[case::no_items(json!({ "checklistItems": [] }), "invalid_request")]
#[case::null_character(json!({ "templateName": "Lock\u{0}" }), "invalid_text")]
#[case::repeated_item_id(
    json!({ "checklistItems": vec![json!({ "id": "a", "label": "A", "required": true }); 2] }),
    "invalid_request"
)]
#[sqlx::test]
async fn invalid_checklist_is_rejected(
    #[case] fields: Value,
    #[case] expected: &str,
    #[ignore] pool: PgPool,
) {
    let device = Device::start(pool).await;
    let start = merge_payload(build_checklist_walk_start(Uuid::new_v4()), fields);

    assert_eq!(device.replay_items([start]).await, [expected]);
}

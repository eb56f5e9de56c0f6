use super::prelude::*;

#[sqlx::test]
async fn events_are_in_server_order_whatever_the_device_clock(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    let note = set_device_time(build_note_add(&walk.owner, "Bent"), "1980-01-01T00:00:00Z");
    device
        .apply_items([device.build_check(walk.id, "ok"), note, walk.completion])
        .await;

    let page = device.get_walk_route(walk.id, "/audit").await.body;

    let expected = json!([
        "walk.started",
        "unit.checked",
        "note.added",
        "walk.completed"
    ]);
    assert_eq!(select_values(&page["events"], "/action"), expected);
}

#[sqlx::test]
async fn event_of_a_walk_in_progress_names_its_unit(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device
        .apply_items([device.build_check(walk.id, "ok")])
        .await;

    let page = device.get_walk_route(walk.id, "/audit").await.body;

    assert_eq!(page["events"][1]["unitNumber"], "101");
}

#[sqlx::test]
async fn second_page_continues_after_200_events(pool: PgPool) {
    let device = Device::start(pool).await;
    let walk = device.start_walk().await;
    device
        .apply_items(Vec::from_iter(
            (0..200).map(|_| device.build_check(walk.id, "ok")),
        ))
        .await;
    device.apply_items([walk.completion]).await;
    let first_page = device.get_walk_route(walk.id, "/audit").await.body;

    let suffix = format!("/audit?cursor={}", first_page["nextCursor"]);
    let second_page = device.get_walk_route(walk.id, &suffix).await.body;

    assert_eq!(
        select_values(&second_page["events"], "/action"),
        json!(["unit.checked", "walk.completed"])
    );
    assert_eq!(second_page["nextCursor"], Value::Null);
}

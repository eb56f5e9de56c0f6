//! A first pull returns open and recent records, not the whole history.

use chrono::TimeDelta;

use super::prelude::*;

async fn advance_days(device: &mut Device, day_count: i64) {
    device.app.clock.advance_by(TimeDelta::days(day_count));
    device.user = device.app.create_session(device.user.id).await;
}

#[sqlx::test]
async fn first_pull_has_the_open_walk_and_only_the_last_completed_one(pool: PgPool) {
    let mut device = Device::start(pool).await;
    device.create_completed_walk(&["issue"]).await;
    advance_days(&mut device, 1).await;
    let last_walk_id = device.create_completed_walk(&["issue"]).await;
    let open_walk = device.start_walk().await;
    device
        .apply_items([device.build_check(open_walk.id, "ok")])
        .await;

    let page = device.pull_first_page().await;

    let expected = [last_walk_id, open_walk.id];
    assert_eq!(
        Vec::from_iter(page.walks.iter().map(|walk| walk.id)),
        expected
    );
    assert_eq!(
        Vec::from_iter(page.unit_checks.iter().map(|check| check.walk_id)),
        expected
    );
}

#[sqlx::test]
async fn first_pull_has_an_old_open_task_with_its_note_and_photo(pool: PgPool) {
    let mut device = Device::start(pool).await;
    let task = device.create_task().await;
    device.add_photo(&task.owner).await;
    device
        .apply_items([build_note_add(&task.owner, "Part ordered")])
        .await;
    advance_days(&mut device, 400).await;

    let page = device.pull_first_page().await;

    assert_eq!(
        [page.tasks.len(), page.notes.len(), page.photos.len()],
        [1; 3]
    );
}

#[rstest]
#[case(30, 1)]
#[case(31, 0)]
#[sqlx::test]
async fn first_pull_has_the_tasks_completed_within_30_days(
    #[case] age_in_days: i64,
    #[case] expected_count: usize,
    #[ignore] pool: PgPool,
) {
    let mut device = Device::start(pool).await;
    let task = device.create_task().await;
    device
        .apply_items([build_note_add(&task.owner, "Replaced"), task.completion])
        .await;
    advance_days(&mut device, age_in_days).await;

    let page = device.pull_first_page().await;

    assert_eq!([page.tasks.len(), page.notes.len()], [expected_count; 2]);
}

#[rstest]
#[case(90, 1)]
#[case(91, 0)]
#[sqlx::test]
async fn first_pull_has_the_delinquency_actions_of_90_days(
    #[case] age_in_days: i64,
    #[case] expected_count: usize,
    #[ignore] pool: PgPool,
) {
    let mut device = Device::start(pool).await;
    device.insert_action("call").await;
    advance_days(&mut device, age_in_days).await;

    let page = device.pull_first_page().await;

    assert_eq!(
        [page.delinquency_actions.len(), page.notes.len()],
        [expected_count; 2]
    );
}

#[sqlx::test]
async fn first_pull_has_nothing_of_another_facility(pool: PgPool) {
    let device = Device::start(pool).await;
    let expected = device.pull_first_page().await;

    device
        .create_user_at_other_facility()
        .await
        .create_every_record_type()
        .await;

    assert_eq!(device.pull_first_page().await, expected);
}

//! Pulls that take more than one page.

use std::collections::HashSet;

use chrono::TimeDelta;

use super::prelude::*;

const UNIT_COUNT: usize = 1_200;

async fn start_large_walk(pool: PgPool) -> (Device, Uuid) {
    let device = Device::start_with_unit_count(pool, UNIT_COUNT as i32).await;
    let walk_id = device.start_walk().await.id;
    check_every_unit(&device, walk_id, "ok").await;
    (device, walk_id)
}

async fn check_every_unit(device: &Device, walk_id: Uuid, result: &str) {
    for batch in device
        .build_checks(walk_id, &[result; UNIT_COUNT])
        .chunks(500)
    {
        device.apply_items(batch).await;
    }
}

/// Returns `first_page` and the pages that follow it.
async fn finish_pull(device: &Device, first_page: ChangesPage) -> Vec<ChangesPage> {
    let mut pages = vec![first_page];
    while let Some(page) = pages.last().filter(|page| page.facility_version.is_none()) {
        pages.push(device.pull_page(&page.cursor).await);
    }
    pages
}

fn count_checked_units(pages: &[ChangesPage]) -> usize {
    let checks = pages.iter().flat_map(|page| &page.unit_checks);
    checks
        .map(|check| check.unit_id)
        .collect::<HashSet<_>>()
        .len()
}

#[sqlx::test]
async fn first_pull_sends_each_row_once_in_pages_of_1000(pool: PgPool) {
    let (device, _) = start_large_walk(pool).await;

    let pages = finish_pull(&device, device.pull_first_page().await).await;

    let row_counts = pages
        .iter()
        .map(|page| page.walks.len() + page.unit_checks.len());
    assert_eq!(Vec::from_iter(row_counts), [1_000, 201]);
    assert_eq!(count_checked_units(&pages), UNIT_COUNT);
}

#[sqlx::test]
async fn later_pull_sends_each_changed_row_once(pool: PgPool) {
    let (device, walk_id) = start_large_walk(pool).await;
    let cursor = &finish_pull(&device, device.pull_first_page().await).await[1].cursor;
    check_every_unit(&device, walk_id, "issue").await;

    let pages = finish_pull(&device, device.pull_page(cursor).await).await;

    assert_eq!(
        Vec::from_iter(pages.iter().map(|page| page.unit_checks.len())),
        [1_000, 200]
    );
    assert_eq!(count_checked_units(&pages), UNIT_COUNT);
}

#[sqlx::test]
async fn row_that_changes_between_pages_is_sent_again(pool: PgPool) {
    let (device, walk_id) = start_large_walk(pool).await;
    let first_page = device.pull_first_page().await;
    let unit_id = first_page.unit_checks[0].unit_id;
    device
        .apply_items([build_unit_check(walk_id, unit_id, "issue")])
        .await;

    let last_check = device
        .pull_page(&first_page.cursor)
        .await
        .unit_checks
        .pop()
        .unwrap();

    assert_eq!(
        (last_check.unit_id, last_check.result),
        (unit_id, CheckResult::Issue)
    );
}

#[sqlx::test]
async fn walk_superseded_between_pages_is_sent_with_every_check(pool: PgPool) {
    let (device, walk_id) = start_large_walk(pool).await;
    let first_page = device.pull_first_page().await;
    device.apply_items([build_walk_complete(walk_id)]).await;
    device.app.clock.advance_by(TimeDelta::minutes(1));
    device.create_completed_walk(&[]).await;

    let pages = finish_pull(&device, first_page).await;

    assert_eq!(count_checked_units(&pages), UNIT_COUNT);
}

#[sqlx::test]
async fn permission_granted_between_pages_backfills_earlier_rows(pool: PgPool) {
    let (device, walk_id) = start_large_walk(pool).await;
    device.create_task().await;
    check_every_unit(&device, walk_id, "issue").await;
    device.set_profile(Permissions::default()).await;
    let first_page = device.pull_first_page().await;
    device.set_profile(ALL_PERMISSIONS).await;

    let pages = finish_pull(&device, first_page).await;

    assert_eq!(pages.iter().flat_map(|page| &page.tasks).count(), 1);
}

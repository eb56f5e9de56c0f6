use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};

use latchwalk_server::error::ApiResult;
use latchwalk_server::jobs::{StepOutcome, spawn_loop};
use rstest::rstest;
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::support::*;

#[rstest]
#[case::error(|| Err(anyhow::anyhow!("injected error").into()))]
#[case::panic(|| panic!("injected panic"))]
#[sqlx::test]
async fn loop_continues_after_a_failed_step(
    #[case] fail_step: fn() -> ApiResult<StepOutcome>,
    #[ignore] pool: PgPool,
) {
    let state = TestApp::start(pool).await.state;
    let shutdown = CancellationToken::new();
    let step_count = Arc::new(AtomicUsize::new(0));
    let (step_shutdown, step_counter) = (shutdown.clone(), step_count.clone());

    spawn_loop("test", &state, &shutdown, move |_| {
        if step_counter.fetch_add(1, Ordering::SeqCst) == 1 {
            step_shutdown.cancel();
        }
        async move { fail_step() }
    });
    state.task_tracker.close();
    state.task_tracker.wait().await;

    assert_eq!(step_count.load(Ordering::SeqCst), 2);
}

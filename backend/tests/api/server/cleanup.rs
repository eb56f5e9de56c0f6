use chrono::TimeDelta;
use latchwalk_server::jobs::cleanup;
use rstest::rstest;
use sqlx::PgPool;

use crate::support::*;

/// Leaves one row that expires in 12 hours in each table.
async fn start_with_expiring_rows(pool: PgPool) -> TestApp {
    let (app, _, _) = start_with_user(pool, 1).await;
    app.execute_sql(
        "INSERT INTO sign_in_attempts (app_redirect_url, app_code_challenge, expires_at)
         SELECT '', '', expires_at FROM sessions;
         INSERT INTO rate_limit_windows (limit_name, subject, request_count, expires_at)
         SELECT '', '', 1, expires_at FROM sessions",
    )
    .await;
    app
}

#[rstest]
#[case::valid(11, 1)]
#[case::expired(12, 0)]
#[sqlx::test]
async fn cleanup_deletes_only_expired_rows(
    #[case] age_hours: i64,
    #[case] expected_count: i64,
    #[ignore] pool: PgPool,
) {
    let app = start_with_expiring_rows(pool).await;
    app.clock.advance_by(TimeDelta::hours(age_hours));

    cleanup::run_step(app.state.clone()).await.unwrap();

    for table in ["sessions", "sign_in_attempts", "rate_limit_windows"] {
        assert_eq!(app.count_rows(table).await, expected_count, "{table}");
    }
}

//! Fixed-window rate limits, counted in PostgreSQL so that all instances share them.

use std::fmt::Display;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgExecutor;

use crate::error::{ApiError, ApiResult};

pub struct RateLimit {
    /// Identifies the counter, and names the limited action in the error message.
    pub name: &'static str,
    pub max_request_count: i64,
    pub window: TimeDelta,
}

/// Counts one request of `subject`, such as a user id, and refuses it past the limit.
pub async fn enforce_limit(
    executor: impl PgExecutor<'_>,
    limit: &RateLimit,
    subject: impl Display,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let window = sqlx::query!(
        "INSERT INTO rate_limit_windows AS stored (limit_name, subject, request_count, expires_at)
         VALUES ($1, $2, 1, $4)
         ON CONFLICT (limit_name, subject) DO UPDATE
         SET request_count = CASE WHEN stored.expires_at > $3 THEN stored.request_count + 1 ELSE 1 END,
             expires_at = CASE WHEN stored.expires_at > $3 THEN stored.expires_at ELSE $4 END
         RETURNING request_count, expires_at",
        limit.name,
        subject.to_string(),
        now,
        now + limit.window,
    )
    .fetch_one(executor)
    .await?;
    if window.request_count <= limit.max_request_count {
        return Ok(());
    }
    Err(ApiError::RateLimited {
        message: format!(
            "{} is limited to {} requests in {} seconds",
            limit.name,
            limit.max_request_count,
            limit.window.num_seconds()
        ),
        retry_after_seconds: (window.expires_at - now).as_seconds_f64().ceil() as u64,
    })
}

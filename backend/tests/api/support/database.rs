//! Direct access to the application's database.

use sqlx::AssertSqlSafe;

use super::TestApp;

impl TestApp {
    pub async fn execute_sql(&self, statements: &'static str) {
        sqlx::raw_sql(statements)
            .execute(&self.state.pool)
            .await
            .unwrap();
    }

    /// Runs a query whose only column is text.
    pub async fn query_strings(&self, sql: &'static str) -> Vec<String> {
        sqlx::query_scalar(sql)
            .fetch_all(&self.state.pool)
            .await
            .unwrap()
    }

    /// `source` is a table name with an optional `WHERE` clause.
    pub async fn count_rows(&self, source: &'static str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    pub async fn list_audit_actions(&self) -> Vec<String> {
        self.query_strings("SELECT action::text FROM audit_events ORDER BY sequence_number")
            .await
    }

    pub async fn count_events(&self, action: &str) -> usize {
        let actions = self.list_audit_actions().await;
        actions.iter().filter(|&stored| stored == action).count()
    }
}

//! The task endpoints of fmsA.

use async_trait::async_trait;
use chrono::{DateTime, NaiveDate, Utc};
use reqwest::Method;
use serde::Deserialize;
use serde_json::json;
use uuid::Uuid;

use super::FmsAConnector;
use super::requests::{is_not_found, parse_body};
use crate::fms::http::send_request;
use crate::fms::{FmsResult, FmsTask, TaskConnector, TaskContent};
use crate::models::TaskPriority;

#[derive(Deserialize)]
struct Task {
    id: String,
    reference: Option<String>,
    unit_id: Option<String>,
    title: String,
    description: String,
    priority: TaskPriority,
    due_date: Option<NaiveDate>,
    created_at: DateTime<Utc>,
    completed_at: Option<DateTime<Utc>>,
}

impl From<Task> for FmsTask {
    fn from(task: Task) -> Self {
        Self {
            id: task.id,
            // Other clients of the FMS have references of their own.
            task_id: task.reference.and_then(|reference| reference.parse().ok()),
            content: TaskContent {
                fms_unit_id: task.unit_id,
                title: task.title,
                description: task.description,
                priority: task.priority,
                due_date: task.due_date,
            },
            created_at: task.created_at,
            completed_at: task.completed_at,
        }
    }
}

#[async_trait]
impl TaskConnector for FmsAConnector {
    async fn list_tasks(
        &self,
        facility_code: &str,
        updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<Vec<FmsTask>> {
        let listing = self
            .fetch_all_pages::<Task>(&[facility_code, "tasks"], updated_since)
            .await?;
        Ok(listing.data.into_iter().map(Into::into).collect())
    }

    async fn create_task(
        &self,
        facility_code: &str,
        task_id: Uuid,
        content: &TaskContent,
    ) -> FmsResult<String> {
        let body = json!({
            "reference": task_id,
            "unit_id": content.fms_unit_id,
            "title": content.title,
            "description": content.description,
            "priority": content.priority,
            "due_date": content.due_date,
        });
        let request = self.build_request(Method::POST, &[facility_code, "tasks"]);
        let response = send_request(request.json(&body)).await?.require_success()?;
        Ok(parse_body::<Task>(&response)?.id)
    }

    async fn complete_task(&self, facility_code: &str, fms_task_id: &str) -> FmsResult<()> {
        let segments = [facility_code, "tasks", fms_task_id, "complete"];
        let response = send_request(self.build_request(Method::POST, &segments)).await?;
        // A task that was deleted in the FMS needs no completion.
        if !is_not_found(&response, "task_not_found") {
            parse_body::<Task>(&response.require_success()?)?;
        }
        Ok(())
    }
}

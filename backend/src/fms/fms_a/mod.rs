//! fmsA: JSON over REST with an API key.

mod requests;
mod tasks;
mod wire;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use reqwest::{Method, StatusCode};
use uuid::Uuid;

use self::requests::{is_not_found, parse_body};
use super::http::send_request;
use super::{
    ActionOutcome, FmsAction, FmsConnector, FmsFacility, FmsResult, TaskConnector, UnitListing,
};
use crate::config::FmsConnection;

pub struct FmsAConnector {
    pub http_client: reqwest::Client,
    pub connection: FmsConnection,
}

#[async_trait]
impl FmsConnector for FmsAConnector {
    async fn list_facilities(&self) -> FmsResult<Vec<FmsFacility>> {
        let listing = self.fetch_all_pages::<wire::Facility>(&[], None).await?;
        Ok(listing.data.into_iter().map(Into::into).collect())
    }

    async fn list_units(
        &self,
        facility_code: &str,
        updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<UnitListing> {
        let listing = self
            .fetch_all_pages::<wire::Unit>(&[facility_code, "units"], updated_since)
            .await?;
        Ok(UnitListing {
            units: listing.data.into_iter().map(Into::into).collect(),
            is_complete: updated_since.is_none(),
            as_of: listing.as_of,
        })
    }

    async fn submit_action(
        &self,
        facility_code: &str,
        action: &FmsAction,
    ) -> FmsResult<ActionOutcome> {
        let request = self
            .build_request(Method::POST, &[facility_code, "actions"])
            .header("Idempotency-Key", action.id.to_string())
            .json(&wire::ActionRequest::from(action));
        let mut response = send_request(request).await?;
        // A rejection has status 409 and the same body as an applied action.
        if response.status != StatusCode::CONFLICT {
            response = response.require_success()?;
        }
        Ok(parse_body::<wire::Action>(&response)?.into())
    }

    async fn find_action(
        &self,
        facility_code: &str,
        action_id: Uuid,
    ) -> FmsResult<Option<ActionOutcome>> {
        let request = self.build_request(
            Method::GET,
            &[facility_code, "actions", &action_id.to_string()],
        );
        let response = send_request(request).await?;
        if is_not_found(&response, "action_not_found") {
            return Ok(None);
        }
        Ok(Some(
            parse_body::<wire::Action>(&response.require_success()?)?.into(),
        ))
    }

    fn as_task_connector(&self) -> Option<&dyn TaskConnector> {
        Some(self)
    }
}

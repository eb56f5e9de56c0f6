//! fmsB: XML over POST, with the credentials in the body and errors inside a 200.

mod requests;
mod wire;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::de::IgnoredAny;
use uuid::Uuid;

use self::requests::{LedgerNote, Request};
use super::{
    ActionOutcome, FmsAction, FmsConnector, FmsFacility, FmsResult, UnitListing, UnitRefresh,
};
use crate::config::FmsConnection;
use crate::models::DelinquencyActionType;

pub struct FmsBConnector {
    pub http_client: reqwest::Client,
    pub connection: FmsConnection,
}

#[async_trait]
impl FmsConnector for FmsBConnector {
    async fn list_facilities(&self) -> FmsResult<Vec<FmsFacility>> {
        let request = self.build_request("ListSites", None);
        let list: wire::SiteList = self.call_method(&request).await?.into_result()?;
        Ok(list.sites.into_iter().map(Into::into).collect())
    }

    async fn list_units(
        &self,
        facility_code: &str,
        _updated_since: Option<DateTime<Utc>>,
    ) -> FmsResult<UnitListing> {
        let request = self.build_request("ListUnits", Some(facility_code));
        let list: wire::UnitList = self.call_method(&request).await?.into_result()?;
        list.try_into()
    }

    async fn submit_action(
        &self,
        facility_code: &str,
        action: &FmsAction,
    ) -> FmsResult<ActionOutcome> {
        let category = match action.action_type {
            DelinquencyActionType::Call => "call",
            DelinquencyActionType::Letter => "letter",
            DelinquencyActionType::Visit => "visit",
            DelinquencyActionType::Overlock | DelinquencyActionType::RemoveOverlock => {
                return Ok(ActionOutcome::rejected(
                    "Overlocks can only be changed in your FMS.",
                ));
            }
        };
        let request = Request {
            reference: Some(action.id),
            note: Some(LedgerNote::new(action, category)),
            ..self.build_request("AddLedgerNote", Some(facility_code))
        };
        let response = self.call_method::<IgnoredAny>(&request).await?;
        if response.is_rejection() {
            return Ok(ActionOutcome {
                unit_refresh: Some(UnitRefresh::Poll),
                ..ActionOutcome::rejected(response.message)
            });
        }
        response.require_success()?;
        Ok(ActionOutcome::applied())
    }

    async fn find_action(
        &self,
        facility_code: &str,
        action_id: Uuid,
    ) -> FmsResult<Option<ActionOutcome>> {
        let request = Request {
            reference: Some(action_id),
            ..self.build_request("CountLedgerNotes", Some(facility_code))
        };
        let result: wire::NoteCount = self.call_method(&request).await?.into_result()?;
        Ok((result.note_count > 0).then(ActionOutcome::applied))
    }
}

//! Builds the connector of a configured connection.

use chrono::TimeDelta;

use super::FmsConnector;
use super::fms_a::FmsAConnector;
use super::fms_b::FmsBConnector;
use crate::config::FmsConnection;
use crate::models::FmsType;
use crate::state::AppState;

/// One FMS connection of one organization.
pub struct FmsClient {
    pub org_id: String,
    pub connection_id: String,
    pub fms_type: FmsType,
    pub poll_interval: TimeDelta,
    pub connector: Box<dyn FmsConnector>,
}

impl FmsClient {
    pub fn new(state: &AppState, org_id: &str, connection: &FmsConnection) -> Self {
        Self {
            org_id: org_id.into(),
            connection_id: connection.id.clone(),
            fms_type: connection.fms_type,
            poll_interval: TimeDelta::seconds(connection.poll_interval_seconds.into()),
            connector: build_connector(state.http_client.clone(), connection.clone()),
        }
    }

    /// Returns `None` where the connection is no longer configured.
    pub fn from_config(state: &AppState, org_id: &str, connection_id: &str) -> Option<Self> {
        let connections = &state.config.find_organization(org_id)?.fms_connections;
        let connection = connections
            .iter()
            .find(|connection| connection.id == connection_id)?;
        Some(Self::new(state, org_id, connection))
    }
}

fn build_connector(
    http_client: reqwest::Client,
    connection: FmsConnection,
) -> Box<dyn FmsConnector> {
    match connection.fms_type {
        FmsType::FmsA => Box::new(FmsAConnector {
            http_client,
            connection,
        }),
        FmsType::FmsB => Box::new(FmsBConnector {
            http_client,
            connection,
        }),
    }
}

//! The `[[organizations.fms_connections]]` tables.

use anyhow::{Context, ensure};
use secrecy::SecretString;
use serde::Deserialize;
use url::Url;

use super::environment::read_named_secret;
use super::validation::{require_id, require_secure_url, require_unique};
use crate::models::FmsType;

const DEFAULT_POLL_INTERVAL_SECONDS: u32 = 60;
const MAX_POLL_INTERVAL_SECONDS: u32 = 86_400;

#[derive(Clone, Debug)]
pub struct FmsConnection {
    pub id: String,
    pub fms_type: FmsType,
    pub base_url: Url,
    /// The account name that fmsB requires.
    pub username: Option<String>,
    /// The API key of fmsA or the password of fmsB.
    pub secret: SecretString,
    pub poll_interval_seconds: u32,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct FmsConnectionTable {
    id: String,
    #[serde(rename = "type")]
    fms_type: FmsType,
    base_url: Url,
    username: Option<String>,
    secret_env: String,
    poll_interval_seconds: Option<u32>,
}

pub fn resolve_connections(tables: Vec<FmsConnectionTable>) -> anyhow::Result<Vec<FmsConnection>> {
    require_unique("FMS connection id", tables.iter().map(|table| &table.id))?;
    tables
        .into_iter()
        .map(|table| {
            let location = format!("FMS connection {:?}", table.id);
            resolve_connection(table).context(location)
        })
        .collect()
}

fn resolve_connection(table: FmsConnectionTable) -> anyhow::Result<FmsConnection> {
    require_id(&table.id)?;
    require_secure_url("base_url", &table.base_url)?;
    let username = table.username.filter(|name| !name.trim().is_empty());
    match table.fms_type {
        FmsType::FmsA => ensure!(username.is_none(), "type fmsA takes no username; remove it"),
        FmsType::FmsB => ensure!(username.is_some(), "type fmsB needs a username; add it"),
    }
    let poll_interval_seconds = table
        .poll_interval_seconds
        .unwrap_or(DEFAULT_POLL_INTERVAL_SECONDS);
    ensure!(
        (1..=MAX_POLL_INTERVAL_SECONDS).contains(&poll_interval_seconds),
        "poll_interval_seconds is {poll_interval_seconds}; \
         expected 1 to {MAX_POLL_INTERVAL_SECONDS}"
    );
    Ok(FmsConnection {
        id: table.id,
        fms_type: table.fms_type,
        base_url: table.base_url,
        username,
        secret: read_named_secret("secret_env", &table.secret_env)?,
        poll_interval_seconds,
    })
}

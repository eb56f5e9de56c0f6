//! Settings from the operator's TOML file and the environment.

use std::net::SocketAddr;
use std::path::PathBuf;

use lettre::message::Mailbox;
use secrecy::SecretString;
use url::Url;

use crate::models::{ChecklistTemplate, FmsType};

#[derive(Clone, Debug)]
pub struct Config {
    pub listen_address: SocketAddr,
    pub public_url: Url,
    pub media_directory: PathBuf,
    pub session_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub organizations: Vec<Organization>,
}

#[derive(Clone, Debug)]
pub struct Organization {
    pub id: String,
    pub name: String,
    pub fms_connections: Vec<FmsConnection>,
    pub checklist_templates: Vec<ChecklistTemplate>,
}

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

impl Config {
    pub fn find_organization(&self, org_id: &str) -> Option<&Organization> {
        self.organizations
            .iter()
            .find(|organization| organization.id == org_id)
    }
}

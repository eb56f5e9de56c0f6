//! Settings from the operator's TOML file and the environment.

mod checklists;
mod environment;
mod fms_connections;
mod organizations;
mod summary;
mod validation;

use std::net::SocketAddr;
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use axum::http::HeaderName;
use lettre::message::Mailbox;
use secrecy::SecretString;
use serde::Deserialize;
use url::Url;

pub use fms_connections::FmsConnection;
pub use organizations::{ClaimNames, OidcClient, Organization};

#[derive(Clone, Debug)]
pub struct Config {
    pub database_url: SecretString,
    pub database_pool_size: u32,
    pub listen_address: SocketAddr,
    pub media_directory: PathBuf,
    pub session_secret: SecretString,
    pub smtp_url: SecretString,
    /// The address at which phones and browsers reach this server.
    pub public_url: Url,
    /// The only URLs that receive a sign-in code.
    pub app_redirect_urls: Vec<Url>,
    /// The header to which a trusted reverse proxy appends the client's IP address.
    pub client_ip_header: Option<HeaderName>,
    pub mail_from: Mailbox,
    pub organizations: Vec<Organization>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct ConfigFile {
    public_url: Url,
    app_redirect_urls: Vec<Url>,
    client_ip_header: Option<String>,
    mail_from: String,
    organizations: Vec<organizations::OrganizationTable>,
}

impl Config {
    /// Reads the file at `path` and the environment. An error names the invalid setting.
    pub fn load(path: &Path) -> anyhow::Result<Self> {
        let text = std::fs::read_to_string(path).with_context(|| {
            format!("LATCHWALK_CONFIG is {path:?}; expected a readable TOML file in UTF-8")
        })?;
        let file = parse_file(&text).with_context(|| path.display().to_string())?;
        validation::require_base_url("public_url", &file.public_url)?;
        ensure!(
            !file.app_redirect_urls.is_empty(),
            r#"app_redirect_urls is empty; expected the app's URL, as in ["latchwalk://sign-in"]"#
        );
        Ok(Self {
            database_url: environment::read_database_url()?,
            database_pool_size: environment::read_database_pool_size()?,
            listen_address: environment::read_listen_address()?,
            media_directory: environment::read_media_directory()?,
            session_secret: environment::read_session_secret()?,
            smtp_url: environment::read_smtp_url()?,
            public_url: file.public_url,
            app_redirect_urls: file.app_redirect_urls,
            client_ip_header: file
                .client_ip_header
                .map(|name| validation::parse_setting("client_ip_header", &name, "X-Forwarded-For"))
                .transpose()?,
            mail_from: validation::parse_setting(
                "mail_from",
                &file.mail_from,
                "Latchwalk <reports@example.com>",
            )?,
            organizations: organizations::resolve_organizations(file.organizations)?,
        })
    }

    pub fn find_organization(&self, org_id: &str) -> Option<&Organization> {
        self.organizations
            .iter()
            .find(|organization| organization.id == org_id)
    }

    /// Returns `None` where the operator has removed the organization or disabled its SSO.
    pub fn find_enabled_organization(&self, org_id: &str) -> Option<&Organization> {
        self.find_organization(org_id)
            .filter(|organization| organization.sso_enabled)
    }

    /// Appends `route_path` to `public_url`, which may have a path prefix of its own.
    pub fn build_public_url(&self, route_path: &str) -> Url {
        let mut url = self.public_url.clone();
        let prefix = self.public_url.path().trim_end_matches('/');
        url.set_path(&format!("{prefix}{route_path}"));
        url
    }
}

fn parse_file(text: &str) -> anyhow::Result<ConfigFile> {
    toml::from_str(text).map_err(|mut error| {
        let offset = error.span().unwrap_or_default().start;
        let line_number = 1 + text
            .bytes()
            .take(offset)
            .filter(|byte| *byte == b'\n')
            .count();
        // By default the error quotes its line, which may hold a misplaced secret.
        error.set_input(None);
        anyhow::anyhow!(
            "line {line_number}: {}",
            validation::normalize_whitespace(&error.to_string())
        )
    })
}

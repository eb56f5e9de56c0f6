//! The `[[organizations]]` tables.

use anyhow::{Context, ensure};
use lettre::Address;
use openidconnect::IssuerUrl;
use secrecy::SecretString;
use serde::Deserialize;

use super::checklists::{ChecklistTable, resolve_checklists};
use super::environment::read_named_secret;
use super::fms_connections::{FmsConnection, FmsConnectionTable, resolve_connections};
use super::validation::{normalize_whitespace, require_id, require_secure_url, require_unique};
use crate::models::ChecklistTemplate;
use crate::services::text::validate_text;

const MAX_NAME_LENGTH: usize = 255;

#[derive(Clone, Debug)]
pub struct Organization {
    pub id: String,
    pub name: String,
    pub sso_enabled: bool,
    /// Lowercase. They select the identity provider and grant nothing.
    pub email_domains: Vec<String>,
    pub oidc: OidcClient,
    pub claims: ClaimNames,
    pub fms_connections: Vec<FmsConnection>,
    pub checklist_templates: Vec<ChecklistTemplate>,
}

#[derive(Clone, Debug)]
pub struct OidcClient {
    pub issuer: IssuerUrl,
    pub client_id: String,
    pub client_secret: SecretString,
    /// Requested in addition to `openid`.
    pub scopes: Vec<String>,
}

/// The names under which the identity provider reports a user's access.
#[derive(Clone, Debug, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ClaimNames {
    pub active: String,
    pub permissions: String,
    pub facilities: String,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub struct OrganizationTable {
    id: String,
    name: String,
    sso_enabled: bool,
    #[serde(default)]
    email_domains: Vec<String>,
    oidc: OidcTable,
    claims: ClaimNames,
    #[serde(default)]
    fms_connections: Vec<FmsConnectionTable>,
    #[serde(default)]
    checklist_templates: Vec<ChecklistTable>,
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct OidcTable {
    issuer: IssuerUrl,
    client_id: String,
    client_secret_env: String,
    scopes: Vec<String>,
}

pub fn resolve_organizations(tables: Vec<OrganizationTable>) -> anyhow::Result<Vec<Organization>> {
    ensure!(
        !tables.is_empty(),
        "organizations is empty; add an [[organizations]] table"
    );
    require_unique("organization id", tables.iter().map(|table| &table.id))?;
    let requires_email_domain = tables.len() > 1;
    let mut organizations = Vec::new();
    for table in tables {
        let location = format!("organization {:?}", table.id);
        ensure!(
            !(requires_email_domain && table.email_domains.is_empty()),
            "{location}: email_domains is empty; with several organizations, each needs a domain"
        );
        organizations.push(resolve_organization(table).context(location)?);
    }
    let email_domains = organizations.iter().flat_map(|org| &org.email_domains);
    require_unique("email_domains entry", email_domains)?;
    Ok(organizations)
}

fn resolve_organization(table: OrganizationTable) -> anyhow::Result<Organization> {
    require_id(&table.id)?;
    for (setting, value) in [
        ("name", &table.name),
        ("oidc.client_id", &table.oidc.client_id),
        ("claims.active", &table.claims.active),
        ("claims.permissions", &table.claims.permissions),
        ("claims.facilities", &table.claims.facilities),
    ] {
        validate_text(setting, value, 1..=MAX_NAME_LENGTH)?;
    }
    Ok(Organization {
        id: table.id,
        name: normalize_whitespace(&table.name),
        sso_enabled: table.sso_enabled,
        email_domains: table
            .email_domains
            .iter()
            .map(|domain| normalize_email_domain(domain))
            .collect::<anyhow::Result<_>>()?,
        oidc: resolve_oidc_client(table.oidc)?,
        claims: table.claims,
        fms_connections: resolve_connections(table.fms_connections)?,
        checklist_templates: resolve_checklists(table.checklist_templates)?,
    })
}

fn resolve_oidc_client(mut table: OidcTable) -> anyhow::Result<OidcClient> {
    require_secure_url("oidc.issuer", table.issuer.url())?;
    table.scopes.retain(|scope| scope != "openid");
    Ok(OidcClient {
        issuer: table.issuer,
        client_id: table.client_id,
        client_secret: read_named_secret("oidc.client_secret_env", &table.client_secret_env)?,
        scopes: table.scopes,
    })
}

fn normalize_email_domain(value: &str) -> anyhow::Result<String> {
    let domain = value.trim().trim_start_matches('@').to_lowercase();
    ensure!(
        !domain.contains('*') && Address::new("user", &domain).is_ok(),
        "email_domains has {value:?}; expected one domain per entry, such as \"example.com\""
    );
    Ok(domain)
}

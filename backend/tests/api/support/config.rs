use std::net::SocketAddr;
use std::path::Path;

use latchwalk_server::config::{ClaimNames, Config, OidcClient, Organization};
use openidconnect::IssuerUrl;

pub const ORG_ID: &str = "summit";
pub const APP_REDIRECT_URL: &str = "latchwalk://sign-in";
pub const OIDC_CLIENT_ID: &str = "latchwalk";

pub fn build_config(listen_address: SocketAddr, media_directory: &Path) -> Config {
    Config {
        // `#[sqlx::test]` supplies the pool.
        database_url: "postgres://unused".into(),
        database_pool_size: 2,
        listen_address,
        media_directory: media_directory.into(),
        session_secret: "s".repeat(32).into(),
        smtp_url: "smtp://127.0.0.1:1".into(),
        public_url: format!("http://{listen_address}").parse().unwrap(),
        app_redirect_urls: vec![APP_REDIRECT_URL.parse().unwrap()],
        client_ip_header: None,
        mail_from: "reports@example.com".parse().unwrap(),
        organizations: vec![build_organization(ORG_ID)],
    }
}

/// Builds an organization with the email domain `{id}.example`.
pub fn build_organization(id: &str) -> Organization {
    Organization {
        id: id.into(),
        name: "Summit Storage".into(),
        sso_enabled: true,
        email_domains: vec![format!("{id}.example")],
        oidc: OidcClient {
            issuer: IssuerUrl::new("http://127.0.0.1:1".into()).unwrap(),
            client_id: OIDC_CLIENT_ID.into(),
            client_secret: "client-secret".into(),
            scopes: vec!["email".into(), "profile".into()],
        },
        claims: ClaimNames {
            active: "active".into(),
            permissions: "permissions".into(),
            facilities: "facilities".into(),
        },
        fms_connections: vec![],
        checklist_templates: vec![],
    }
}

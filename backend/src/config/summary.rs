//! The output of `check-config`: the settings in effect, without secrets.

use std::fmt::{Display, Formatter, Result};

use super::{Config, Organization};

impl Display for Config {
    fn fmt(&self, output: &mut Formatter<'_>) -> Result {
        writeln!(output, "listen address: {}", self.listen_address)?;
        writeln!(output, "public URL: {}", self.public_url)?;
        for url in &self.app_redirect_urls {
            writeln!(output, "app redirect URL: {url}")?;
        }
        if let Some(header_name) = &self.client_ip_header {
            writeln!(output, "client IP header: {header_name}")?;
        }
        writeln!(output, "database pool size: {}", self.database_pool_size)?;
        writeln!(
            output,
            "media directory: {}",
            self.media_directory.display()
        )?;
        writeln!(output, "mail from: {}", self.mail_from)?;
        self.organizations
            .iter()
            .try_for_each(|organization| write_organization(output, organization))
    }
}

fn write_organization(output: &mut Formatter<'_>, organization: &Organization) -> Result {
    let Organization {
        id,
        name,
        oidc,
        claims,
        ..
    } = organization;
    writeln!(output, "organization {id}: {name}")?;
    writeln!(output, "  SSO enabled: {}", organization.sso_enabled)?;
    writeln!(output, "  email domains: {:?}", organization.email_domains)?;
    writeln!(output, "  issuer: {}", oidc.issuer.as_str())?;
    writeln!(output, "  client id: {}", oidc.client_id)?;
    writeln!(output, "  scopes: openid {}", oidc.scopes.join(" "))?;
    writeln!(
        output,
        "  claims: active {:?}, permissions {:?}, facilities {:?}",
        claims.active, claims.permissions, claims.facilities
    )?;
    for connection in &organization.fms_connections {
        writeln!(
            output,
            "  FMS connection {}: {:?} at {}, polled every {} s",
            connection.id,
            connection.fms_type,
            connection.base_url,
            connection.poll_interval_seconds
        )?;
    }
    for template in &organization.checklist_templates {
        writeln!(output, "  checklist {}: {}", template.id, template.name)?;
        for item in &template.items {
            let suffix = if item.required { " (required)" } else { "" };
            writeln!(output, "    {}: {}{suffix}", item.id, item.label)?;
        }
    }
    Ok(())
}

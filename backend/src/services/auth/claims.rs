//! Interprets the identity provider's claims.

use anyhow::Context;
use serde_json::{Map, Value};

use crate::config::ClaimNames;
use crate::models::Permissions;

pub type Claims = Map<String, Value>;

pub struct Identity {
    pub subject: String,
    pub email: Option<String>,
    pub name: Option<String>,
    pub is_active: bool,
    pub access_profile: Permissions,
    pub facility_codes: Vec<String>,
}

pub fn parse_identity(claims: &Claims, names: &ClaimNames) -> anyhow::Result<Identity> {
    let is_active = read_boolean(claims, &names.active).with_context(|| {
        format!(
            "claims.active names the claim {:?}, which is absent or not a boolean; \
             the provider sent the claims {:?}",
            names.active,
            claims.keys().collect::<Vec<_>>()
        )
    })?;
    Ok(Identity {
        subject: read_string(claims, "sub").context("the sub claim is empty")?,
        email: read_string(claims, "email"),
        name: read_string(claims, "name").or_else(|| read_string(claims, "preferred_username")),
        is_active,
        access_profile: parse_access_profile(&read_list(claims, &names.permissions)),
        facility_codes: read_list(claims, &names.facilities),
    })
}

fn parse_access_profile(entries: &[String]) -> Permissions {
    let is_granted = |permission: &str| {
        entries
            .iter()
            .any(|entry| entry.eq_ignore_ascii_case(permission))
    };
    Permissions {
        can_overlock: is_granted("overlock"),
        can_delinquency: is_granted("delinquency"),
        can_tasks: is_granted("tasks"),
        can_reports: is_granted("reports"),
    }
}

fn read_string(claims: &Claims, name: &str) -> Option<String> {
    let text = claims.get(name)?.as_str()?;
    (!text.trim().is_empty()).then(|| text.to_owned())
}

/// Some providers send every custom attribute as a string.
fn read_boolean(claims: &Claims, name: &str) -> Option<bool> {
    match claims.get(name)? {
        Value::String(text) => text.trim().to_lowercase().parse().ok(),
        value => value.as_bool(),
    }
}

/// A list arrives as an array, as its only element, or as one comma-separated string.
fn read_list(claims: &Claims, name: &str) -> Vec<String> {
    match claims.get(name) {
        Some(Value::Array(values)) => values.iter().filter_map(read_list_entry).collect(),
        Some(Value::String(text)) => text.split(',').map(|part| part.trim().into()).collect(),
        value => value.and_then(read_list_entry).into_iter().collect(),
    }
}

fn read_list_entry(value: &Value) -> Option<String> {
    match value {
        Value::String(text) => Some(text.trim().into()),
        Value::Number(number) => Some(number.to_string()),
        _ => None,
    }
}

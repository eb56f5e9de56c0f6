//! Settings that come from environment variables. No error message repeats a secret.

use std::net::SocketAddr;
use std::path::PathBuf;

use anyhow::{Context, anyhow, ensure};
use lettre::{AsyncSmtpTransport, Tokio1Executor};
use secrecy::SecretString;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use super::validation::{has_loopback_host, parse_setting};

const DEFAULT_LISTEN_ADDRESS: &str = "127.0.0.1:8080";
const DEFAULT_POOL_SIZE: &str = "16";
/// `LISTEN` occupies one connection.
const MIN_POOL_SIZE: u32 = 2;
const MIN_SESSION_SECRET_LENGTH: usize = 32;

fn read_optional_variable(name: &str) -> Option<String> {
    // A value that was copied from a file often ends in a line break.
    let value = std::env::var(name).ok()?.trim().to_owned();
    (!value.is_empty()).then_some(value)
}

fn read_variable(name: &str, expected: &str) -> anyhow::Result<String> {
    read_optional_variable(name).with_context(|| format!("{name} is not set; set it to {expected}"))
}

/// Reads the variable that the file's `setting` names.
pub fn read_named_secret(setting: &str, variable_name: &str) -> anyhow::Result<SecretString> {
    let is_allowed = |character| matches!(character, 'A'..='Z' | '0'..='9' | '_');
    ensure!(
        !variable_name.is_empty() && variable_name.chars().all(is_allowed),
        "{setting} must be the name of an environment variable (A-Z, 0-9 and _), \
         not the secret itself"
    );
    let expected = format!("the secret that {setting} refers to");
    Ok(read_variable(variable_name, &expected)?.into())
}

pub fn read_database_url() -> anyhow::Result<SecretString> {
    let expected = "a URL such as postgres://user:password@host/latchwalk";
    let url = read_variable("DATABASE_URL", expected)?;
    let has_scheme = url.starts_with("postgres://") || url.starts_with("postgresql://");
    ensure!(
        has_scheme && url.parse::<PgConnectOptions>().is_ok(),
        "DATABASE_URL is invalid; expected {expected}, with a percent-encoded password"
    );
    Ok(url.into())
}

pub fn read_database_pool_size() -> anyhow::Result<u32> {
    let name = "LATCHWALK_DATABASE_POOL_SIZE";
    let value = read_optional_variable(name).unwrap_or_else(|| DEFAULT_POOL_SIZE.into());
    let pool_size = parse_setting(name, &value, DEFAULT_POOL_SIZE)?;
    ensure!(
        pool_size >= MIN_POOL_SIZE,
        "{name} is {pool_size}; expected at least {MIN_POOL_SIZE}"
    );
    Ok(pool_size)
}

pub fn read_listen_address() -> anyhow::Result<SocketAddr> {
    let name = "LATCHWALK_LISTEN_ADDRESS";
    let value = read_optional_variable(name).unwrap_or_else(|| DEFAULT_LISTEN_ADDRESS.into());
    parse_setting(name, &value, DEFAULT_LISTEN_ADDRESS)
}

pub fn read_media_directory() -> anyhow::Result<PathBuf> {
    let expected = "the directory that stores photos, such as /var/lib/latchwalk/media";
    Ok(read_variable("LATCHWALK_MEDIA_DIRECTORY", expected)?.into())
}

pub fn read_session_secret() -> anyhow::Result<SecretString> {
    let name = "LATCHWALK_SESSION_SECRET";
    let expected = "the output of `openssl rand -hex 32`";
    let secret = read_variable(name, expected)?;
    ensure!(
        secret.chars().count() >= MIN_SESSION_SECRET_LENGTH,
        "{name} has fewer than {MIN_SESSION_SECRET_LENGTH} characters; set it to {expected}"
    );
    Ok(secret.into())
}

pub fn read_smtp_url() -> anyhow::Result<SecretString> {
    let name = "LATCHWALK_SMTP_URL";
    let expected = "a URL such as smtp://user:password@host:587?tls=required";
    let value = read_variable(name, expected)?;
    AsyncSmtpTransport::<Tokio1Executor>::from_url(&value)
        .map_err(|error| anyhow!("{name} is invalid; expected {expected}: {error}"))?;
    let url = Url::parse(&value)?;
    // Without `tls=`, lettre sends in plain text even where the server offers STARTTLS.
    let has_tls_policy = url.scheme() == "smtps" || url.query_pairs().any(|(key, _)| key == "tls");
    ensure!(
        has_tls_policy || has_loopback_host(&url),
        "{name} would send mail and the password unencrypted; \
         append ?tls=required or use smtps://"
    );
    Ok(value.into())
}

//! Checks that several settings share.

use std::collections::HashSet;
use std::net::IpAddr;
use std::str::FromStr;

use anyhow::{Context, ensure};
use url::Url;

pub fn parse_setting<T: FromStr>(setting: &str, value: &str, example: &str) -> anyhow::Result<T> {
    value
        .trim()
        .parse()
        .ok()
        .with_context(|| format!("{setting} is {value:?}; expected a value such as {example:?}"))
}

/// Also replaces the no-break spaces of text that was copied from a web page.
pub fn normalize_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// An id is stored in the database, so another spelling would start a separate record.
pub fn require_id(id: &str) -> anyhow::Result<()> {
    let is_allowed = |character| matches!(character, 'a'..='z' | '0'..='9' | '-' | '_');
    ensure!(
        (1..=64).contains(&id.len()) && id.chars().all(is_allowed),
        "id is {id:?}; expected 1 to 64 characters from a-z, 0-9, - and _"
    );
    Ok(())
}

pub fn require_unique<'a>(
    setting: &str,
    values: impl IntoIterator<Item = &'a String>,
) -> anyhow::Result<()> {
    let mut seen_values = HashSet::new();
    for value in values {
        ensure!(
            seen_values.insert(value),
            "{setting} {value:?} occurs twice; remove or rename one"
        );
    }
    Ok(())
}

pub fn require_base_url(setting: &str, url: &Url) -> anyhow::Result<()> {
    ensure!(
        url.username().is_empty() && url.password().is_none(),
        "{setting} contains a username or password; remove them"
    );
    ensure!(
        matches!(url.scheme(), "http" | "https")
            && url.query().is_none()
            && url.fragment().is_none(),
        "{setting} is \"{url}\"; expected an https:// URL without a query or fragment"
    );
    Ok(())
}

/// For a URL to which this server sends a secret.
pub fn require_secure_url(setting: &str, url: &Url) -> anyhow::Result<()> {
    require_base_url(setting, url)?;
    ensure!(
        url.scheme() == "https" || has_loopback_host(url),
        "{setting} is \"{url}\", which would send its secret unencrypted; use https://"
    );
    Ok(())
}

pub fn has_loopback_host(url: &Url) -> bool {
    // `Url::host` does not recognize an IPv4 address under the `smtp` scheme.
    let host = url.host_str().unwrap_or_default().trim_matches(['[', ']']);
    host == "localhost" || host.parse().is_ok_and(|ip: IpAddr| ip.is_loopback())
}

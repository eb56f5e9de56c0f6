//! The address under which an unauthenticated client is rate limited.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::request::Parts;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// One IPv6 client can use every address of a /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer_address) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let address = find_forwarded_address(parts, state).unwrap_or(peer_address.ip());
        Ok(Self(match address.to_canonical() {
            IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
            address => address,
        }))
    }
}

/// Takes the header's last entry, which the proxy wrote; the client controls earlier ones.
fn find_forwarded_address(parts: &Parts, state: &AppState) -> Option<IpAddr> {
    let header_name = state.config.client_ip_header.as_ref()?;
    let header = parts.headers.get_all(header_name).iter().next_back()?;
    header
        .to_str()
        .ok()?
        .rsplit(',')
        .next()?
        .trim()
        .parse()
        .ok()
}

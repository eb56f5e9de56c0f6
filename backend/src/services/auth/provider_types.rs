//! The `openidconnect` types with custom claims, and the two ways in which a provider fails.

use anyhow::anyhow;
use openidconnect::core::*;
use openidconnect::{
    AdditionalClaims, Client, EmptyExtraTokenFields, EndpointMaybeSet, EndpointNotSet, EndpointSet,
    HttpClientError, IdTokenFields, RequestTokenError, StandardErrorResponse,
    StandardTokenResponse,
};
use serde::{Deserialize, Serialize};

use super::claims::Claims;

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct CustomClaims {
    #[serde(flatten)]
    values: Claims,
}

impl AdditionalClaims for CustomClaims {}

pub type Tokens = StandardTokenResponse<
    IdTokenFields<
        CustomClaims,
        EmptyExtraTokenFields,
        CoreGenderClaim,
        CoreJweContentEncryptionAlgorithm,
        CoreJwsSigningAlgorithm,
    >,
    CoreTokenType,
>;

type TokenErrorResponse = StandardErrorResponse<CoreErrorResponseType>;
type TokenRequestError = RequestTokenError<HttpClientError<reqwest::Error>, TokenErrorResponse>;

/// `CoreClient` after discovery, except that it keeps custom claims.
pub type DiscoveredClient = Client<
    CustomClaims,
    CoreAuthDisplay,
    CoreGenderClaim,
    CoreJweContentEncryptionAlgorithm,
    CoreJsonWebKey,
    CoreAuthPrompt,
    TokenErrorResponse,
    Tokens,
    CoreTokenIntrospectionResponse,
    CoreRevocableToken,
    CoreRevocationErrorResponse,
    EndpointSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointNotSet,
    EndpointMaybeSet,
    EndpointMaybeSet,
>;

#[derive(Debug, thiserror::Error)]
pub enum ProviderError {
    /// The provider answered, and did not vouch for the user.
    #[error("{0:#}")]
    Refused(anyhow::Error),
    /// An outage or a wrong client setting, which says nothing about the user.
    #[error("{0:#}")]
    Unavailable(#[from] anyhow::Error),
}

impl From<TokenRequestError> for ProviderError {
    fn from(error: TokenRequestError) -> Self {
        let RequestTokenError::ServerResponse(response) = error else {
            return Self::Unavailable(anyhow!(error).context("requesting tokens"));
        };
        // `error_description` is left out of the log, because providers quote the token in it.
        let code = response.error().as_ref();
        let cause = anyhow!("the token endpoint answered {code:?}");
        match code {
            "invalid_grant" | "access_denied" => Self::Refused(cause),
            _ => Self::Unavailable(cause),
        }
    }
}

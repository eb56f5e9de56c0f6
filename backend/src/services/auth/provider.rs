//! The OpenID Connect client of one organization.

use std::time::Duration;

use anyhow::{Context, anyhow};
use openidconnect::core::{
    CoreAuthPrompt, CoreAuthenticationFlow, CoreGenderClaim, CoreProviderMetadata,
};
use openidconnect::{
    AuthorizationCode, ClientId, ClientSecret, CsrfToken, LoginHint, Nonce, NonceVerifier,
    OAuth2TokenResponse, PkceCodeChallenge, PkceCodeVerifier, RedirectUrl, RefreshToken, Scope,
    SubjectIdentifier, TokenResponse, UserInfoClaims,
};
use secrecy::ExposeSecret;
use serde::Serialize;
use url::Url;

use super::claims::{Claims, Identity, parse_identity};
use super::provider_types::{CustomClaims, DiscoveredClient, ProviderError, Tokens};
use crate::config::Organization;
use crate::state::AppState;

const CALLBACK_PATH: &str = "/auth/sso/callback";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);

/// The values that tie a callback to its authorization request.
pub struct RequestSecrets {
    pub nonce: String,
    pub pkce_verifier: String,
}

pub struct Provider<'a> {
    state: &'a AppState,
    organization: &'a Organization,
    client: DiscoveredClient,
}

impl<'a> Provider<'a> {
    /// Fetches the metadata and keys. They are never cached, so a key rotation needs no handling.
    pub async fn discover(
        state: &'a AppState,
        organization: &'a Organization,
    ) -> Result<Self, ProviderError> {
        let oidc = &organization.oidc;
        let request = CoreProviderMetadata::discover_async(oidc.issuer.clone(), &state.http_client);
        let metadata = apply_timeout(request)
            .await?
            .with_context(|| format!("discovering oidc.issuer {:?}", oidc.issuer.as_str()))?;
        let client = DiscoveredClient::from_provider_metadata(
            metadata,
            ClientId::new(oidc.client_id.clone()),
            Some(ClientSecret::new(oidc.client_secret.expose_secret().into())),
        )
        .set_redirect_uri(RedirectUrl::from_url(
            state.config.build_public_url(CALLBACK_PATH),
        ));
        Ok(Self {
            state,
            organization,
            client,
        })
    }

    pub fn build_authorization_url(
        &self,
        oauth_state: String,
        email: Option<&str>,
    ) -> (Url, RequestSecrets) {
        let (pkce_challenge, pkce_verifier) = PkceCodeChallenge::new_random_sha256();
        let scopes = self.organization.oidc.scopes.iter().cloned();
        let mut request = self
            .client
            .authorize_url(
                CoreAuthenticationFlow::AuthorizationCode,
                || CsrfToken::new(oauth_state),
                Nonce::new_random,
            )
            .add_scopes(scopes.map(Scope::new))
            .set_pkce_challenge(pkce_challenge)
            // Phones are shared, and the browser's cookie would sign the last user back in.
            .add_prompt(CoreAuthPrompt::Login);
        if let Some(email) = email {
            request = request.set_login_hint(LoginHint::new(email.into()));
        }
        let (url, _, nonce) = request.url();
        let secrets = RequestSecrets {
            nonce: nonce.secret().clone(),
            pkce_verifier: pkce_verifier.into_secret(),
        };
        (url, secrets)
    }

    pub async fn exchange_code(
        &self,
        code: String,
        secrets: RequestSecrets,
    ) -> Result<(Identity, Option<RefreshToken>), ProviderError> {
        let request = self
            .client
            .exchange_code(AuthorizationCode::new(code))
            .context("building the token request")?
            .set_pkce_verifier(PkceCodeVerifier::new(secrets.pkce_verifier));
        let tokens = apply_timeout(request.request_async(&self.state.http_client)).await??;
        let claims = self.verify_id_token(&tokens, &Nonce::new(secrets.nonce))?;
        let subject = claims.get("sub").and_then(|value| value.as_str());
        let subject = subject
            .context("the token response has no id_token")?
            .to_owned();
        let identity = self.fetch_identity(&tokens, claims, subject).await?;
        Ok((identity, tokens.refresh_token().cloned()))
    }

    pub async fn exchange_refresh_token(
        &self,
        token: &RefreshToken,
    ) -> Result<Tokens, ProviderError> {
        let request = self
            .client
            .exchange_refresh_token(token)
            .context("building the refresh request")?;
        Ok(apply_timeout(request.request_async(&self.state.http_client)).await??)
    }

    /// Reads the identity behind the result of `exchange_refresh_token`.
    pub async fn fetch_refreshed_identity(
        &self,
        tokens: &Tokens,
        subject: &str,
    ) -> Result<Identity, ProviderError> {
        // A refresh has no authorization request, and therefore no nonce.
        let claims = self.verify_id_token(tokens, |_: Option<&Nonce>| Ok(()))?;
        if claims.get("sub").is_some_and(|value| value != subject) {
            return Err(ProviderError::Refused(anyhow!(
                "the refreshed id_token has another sub claim"
            )));
        }
        self.fetch_identity(tokens, claims, subject.into()).await
    }

    /// Returns the ID token's claims, or none where `tokens` has no ID token.
    fn verify_id_token(
        &self,
        tokens: &Tokens,
        nonce_verifier: impl NonceVerifier,
    ) -> anyhow::Result<Claims> {
        let Some(id_token) = tokens.id_token() else {
            return Ok(Claims::new());
        };
        let verifier = self
            .client
            .id_token_verifier()
            .set_time_fn(|| self.state.clock.now());
        convert_claims(
            id_token
                .claims(&verifier, nonce_verifier)
                .context("verifying the id_token")?,
        )
    }

    /// Adds the UserInfo claims to those of the ID token, since a provider may use either.
    async fn fetch_identity(
        &self,
        tokens: &Tokens,
        mut claims: Claims,
        subject: String,
    ) -> Result<Identity, ProviderError> {
        let expected_subject = Some(SubjectIdentifier::new(subject));
        // This fails only where the provider has no UserInfo endpoint.
        if let Ok(request) = self
            .client
            .user_info(tokens.access_token().clone(), expected_subject)
        {
            let user_info: UserInfoClaims<CustomClaims, CoreGenderClaim> =
                apply_timeout(request.request_async(&self.state.http_client))
                    .await?
                    .context("requesting UserInfo")?;
            claims.extend(convert_claims(&user_info)?);
        }
        parse_identity(&claims, &self.organization.claims).map_err(ProviderError::Refused)
    }
}

fn convert_claims(claims: &impl Serialize) -> anyhow::Result<Claims> {
    Ok(serde_json::from_value(serde_json::to_value(claims)?)?)
}

async fn apply_timeout<T>(request: impl Future<Output = T>) -> anyhow::Result<T> {
    tokio::time::timeout(REQUEST_TIMEOUT, request)
        .await
        .with_context(|| format!("the identity provider did not answer in {REQUEST_TIMEOUT:?}"))
}

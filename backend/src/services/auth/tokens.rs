//! The bearer token: a JWT that holds only a session id.

use anyhow::Context;
use jsonwebtoken::{DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::models::ErrorCode;

#[derive(Clone, Serialize, Deserialize)]
struct TokenClaims {
    sid: Uuid,
}

pub fn sign_token(session_secret: &SecretString, session_id: Uuid) -> anyhow::Result<String> {
    let key = EncodingKey::from_secret(session_secret.expose_secret().as_bytes())
        .context("deriving the signing key")?;
    jsonwebtoken::encode(&Header::default(), &TokenClaims { sid: session_id }, &key)
        .context("signing the session token")
}

/// Returns the session id in `token`.
pub fn verify_token(session_secret: &SecretString, token: &str) -> ApiResult<Uuid> {
    let key = DecodingKey::from_secret(session_secret.expose_secret().as_bytes())
        .context("deriving the verification key")?;
    // The session row decides expiry, so the token has no `exp` claim.
    let mut validation = Validation::default();
    validation.required_spec_claims.clear();
    jsonwebtoken::decode::<TokenClaims>(token, &key, &validation)
        .map(|decoded| decoded.claims.sid)
        .map_err(|_| ApiError::new(ErrorCode::Unauthenticated, "the bearer token is invalid"))
}

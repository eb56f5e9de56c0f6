//! Encrypts refresh tokens, so that a copy of the database holds no usable credential.

use anyhow::Context;
use chacha20poly1305::aead::{Aead, Generate, KeyInit};
use chacha20poly1305::{XChaCha20Poly1305, XNonce};
use openidconnect::RefreshToken;
use secrecy::{ExposeSecret, SecretString};
use sha2::{Digest, Sha256};

const NONCE_LENGTH: usize = 24;
/// Separates this key from the one that signs session tokens.
const KEY_CONTEXT: &str = "latchwalk refresh token encryption";

fn build_cipher(session_secret: &SecretString) -> XChaCha20Poly1305 {
    let key: [u8; 32] = Sha256::new_with_prefix(KEY_CONTEXT)
        .chain_update(session_secret.expose_secret())
        .finalize()
        .into();
    XChaCha20Poly1305::new(&key.into())
}

/// Returns a random nonce followed by the ciphertext.
pub fn encrypt_token(
    session_secret: &SecretString,
    token: &RefreshToken,
) -> anyhow::Result<Vec<u8>> {
    let nonce = XNonce::generate();
    let ciphertext = build_cipher(session_secret)
        .encrypt(&nonce, token.secret().as_bytes())
        .context("encrypting the refresh token")?;
    Ok([nonce.as_slice(), &ciphertext].concat())
}

/// Returns `None` where `encrypted_token` was written under another session secret.
pub fn decrypt_token(
    session_secret: &SecretString,
    encrypted_token: &[u8],
) -> Option<RefreshToken> {
    let (nonce, ciphertext) = encrypted_token.split_first_chunk::<NONCE_LENGTH>()?;
    let plaintext = build_cipher(session_secret)
        .decrypt(&XNonce::from(*nonce), ciphertext)
        .ok()?;
    String::from_utf8(plaintext).ok().map(RefreshToken::new)
}

import { generateKeyPairSync, randomUUID } from 'node:crypto';

import escapeHtml from 'escape-html';
import type { ClientMetadata, Configuration } from 'oidc-provider';

import { renderPage } from '../http/renderPage';
import type { LoginClaims } from './logins';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export function buildProviderConfiguration(
  client: ClientMetadata,
  claimsByLogin: ReadonlyMap<string, LoginClaims>,
): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [{ ...client, grant_types: ['authorization_code', 'refresh_token'] }],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: {
      email: ['email'],
      profile: ['name'],
      latchwalk: ['active', 'permissions', 'facilities'],
    },
    // Puts the claims in the ID token as well as in UserInfo.
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, login) => {
      const claims = claimsByLogin.get(login);
      return claims && { accountId: login, claims: () => ({ sub: login, ...claims }) };
    },
    // With `prompt=login` the provider drops `offline_access`, which would decide both of these.
    issueRefreshToken: () => true,
    expiresWithSession: () => false,
    // The built-in error page loads fonts from another host.
    renderError: (context, { error, error_description: description }) => {
      context.type = 'html';
      context.body = renderPage('Sign-in failed', `<p>${escapeHtml(description ?? error)}</p>`);
    },
    ttl: {
      AccessToken: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Grant: DAY_SECONDS,
      RefreshToken: DAY_SECONDS,
      Session: DAY_SECONDS,
    },
  };
}

import { isApiRejection, isConnectionError } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Services } from '@/platform/types';

// Persisted, because Android can end the app's process while the browser is in front.
const VERIFIER_KEY = 'signIn.codeVerifier';

export type SignInFailure =
  | 'offline'
  | 'inactive'
  | 'noFacilities'
  | 'unknownLink'
  | 'providerUnavailable'
  | 'rateLimited'
  | 'failed';

const failuresByErrorCode: Partial<Record<Schemas['ErrorCode'], SignInFailure>> = {
  account_inactive: 'inactive',
  provider_unavailable: 'providerUnavailable',
  rate_limited: 'rateLimited',
};

class SignInError extends Error {
  constructor(readonly failure: SignInFailure) {
    super(`Sign-in failed: ${failure}`);
  }
}

export function getSignInFailure(error: unknown): SignInFailure {
  if (error instanceof SignInError) return error.failure;
  if (isApiRejection(error)) return failuresByErrorCode[error.code] ?? 'failed';
  return isConnectionError(error) ? 'offline' : 'failed';
}

/** Opens the provider's page. Resolves with the redirect URL, or null if the browser was dismissed. */
export async function startSignIn(services: Services): Promise<string | null> {
  const { apiUrl, authBrowser, crypto, secureStore } = services;
  const codeVerifier = crypto.createUuid() + crypto.createUuid();
  const codeChallenge = await crypto.computeSha256(codeVerifier);
  const { authorizationUrl } = await createApiClient({ baseUrl: apiUrl }).request(
    'post',
    '/auth/sso/start',
    {
      body: { redirectUri: authBrowser.redirectUrl, codeChallenge },
    },
  );
  await secureStore.setItem(VERIFIER_KEY, codeVerifier);
  return authBrowser.openSession(authorizationUrl);
}

export function isSignInRedirect(services: Services, url: string): boolean {
  return url.startsWith(services.authBrowser.redirectUrl);
}

export async function hasSignInAttempt(services: Services): Promise<boolean> {
  return (await services.secureStore.getItem(VERIFIER_KEY)) !== null;
}

/** Exchanges the code in `redirectUrl` and the saved verifier for a session. */
export async function completeSignIn(
  services: Services,
  redirectUrl: string,
): Promise<Schemas['SessionGrant']> {
  const codeVerifier = await services.secureStore.getItem(VERIFIER_KEY);
  const code = new URL(redirectUrl).searchParams.get('code');
  if (codeVerifier === null || code === null) throw new SignInError('unknownLink');

  const grant = await createApiClient({ baseUrl: services.apiUrl }).request(
    'post',
    '/auth/sso/complete',
    {
      body: { code, codeVerifier },
    },
  );
  await services.secureStore.removeItem(VERIFIER_KEY);
  if (grant.user.facilityIds.length === 0) {
    void revokeToken(services, grant.token);
    throw new SignInError('noFacilities');
  }
  return grant;
}

/** Never rejects: without a connection the token is left to expire on the server. */
export async function revokeToken(services: Services, token: string): Promise<void> {
  await createApiClient({ baseUrl: services.apiUrl, getToken: () => token })
    .request('post', '/auth/sign-out')
    .catch(() => undefined);
}

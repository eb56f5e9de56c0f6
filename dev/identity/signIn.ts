import { createHash, randomBytes } from 'node:crypto';

import withCookies from 'fetch-cookie';

import type { Schemas } from '../../app/api/types';
import { requestJson } from '../http/requestJson';

export const APP_REDIRECT_URL = 'latchwalk://sign-in';

/** Creates a `fetch` with its own cookie jar. */
export function createBrowserFetch(): typeof fetch {
  return withCookies(fetch);
}

/** Does what the browser does on the provider's page, and returns the URL that opens the app. */
export async function authorizeLogin(
  authorizationUrl: string,
  login: string,
  fetchWithCookies = createBrowserFetch(),
): Promise<string> {
  let url = new URL(authorizationUrl);
  while (url.protocol === 'http:') {
    const loginForm = url.pathname.startsWith('/interaction/') && {
      method: 'POST',
      body: new URLSearchParams({ login }),
    };
    const response = await fetchWithCookies(url.href, { redirect: 'manual', ...loginForm });
    const body = await response.text();
    const location = response.headers.get('location');
    if (!location) {
      throw new Error(
        `Expected a redirect from ${url.pathname}; received ${response.status}: ${body}`,
      );
    }
    url = new URL(location, url);
  }
  return url.href;
}

/** Obtains a session through the real sign-in flow. */
export async function signIn(
  apiUrl: string,
  login: string,
  authorize = authorizeLogin,
): Promise<Schemas['SessionGrant']> {
  const codeVerifier = randomBytes(32).toString('hex');
  const codeChallenge = createHash('sha256').update(codeVerifier).digest('hex');
  const { authorizationUrl } = await requestJson<Schemas['SsoStartResponse']>(
    `${apiUrl}/auth/sso/start`,
    {
      body: { redirectUri: APP_REDIRECT_URL, codeChallenge },
    },
  );
  const code = new URL(await authorize(authorizationUrl, login)).searchParams.get('code');
  return requestJson(`${apiUrl}/auth/sso/complete`, { body: { code, codeVerifier } });
}

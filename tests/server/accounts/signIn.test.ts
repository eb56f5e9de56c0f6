import { buildFacility, createBrowserFetch, type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

import { createApiClient } from '@/api/client';

let stack: Stack;

beforeEach(async () => {
  const codes = ['cedar-park', 'northfield'];
  stack = await startStack({
    facilities: codes.map((code) => buildFacility({ code, unitCount: 1 })),
  });
});
afterEach(() => stack.stop());

function createClient(token: string) {
  return createApiClient({ baseUrl: stack.apiUrl, getToken: () => token });
}

it.each([
  ['staff', 1],
  ['manager', 2],
  ['unassigned', 0],
])('assigns the %s login %i of two facilities', async (login, expectedCount) => {
  const { user } = await stack.signIn(login);

  expect(user.facilityIds).toHaveLength(expectedCount);
});

it('refuses the inactive login with 403', async () => {
  await expect(stack.signIn('inactive')).rejects.toMatchObject({
    message: expect.stringMatching(/403.*account_inactive/),
  });
});

it('finishes a sign-in that began before a restart', async () => {
  const { token } = await stack.signIn('staff', async (url, login) => {
    await stack.backend.kill();
    await stack.backend.start();
    return stack.authorize(url, login);
  });

  expect(await createClient(token).request('get', '/me')).toMatchObject({ name: 'Site Staff' });
});

describe("a browser that holds the provider's session cookie", () => {
  async function signInWithBrowser() {
    const browserFetch = createBrowserFetch();
    const { token } = await stack.signIn('staff', (url, login) =>
      stack.authorize(url, login, browserFetch),
    );

    /** Returns the path to which the provider sends this browser for a new sign-in. */
    async function fetchNextPath(editUrl = (url: string) => url) {
      const { authorizationUrl } = await createClient(token).request('post', '/auth/sso/start', {
        body: { redirectUri: 'latchwalk://sign-in', codeChallenge: '0'.repeat(64) },
      });
      const response = await browserFetch(editUrl(authorizationUrl), { redirect: 'manual' });
      return new URL(response.headers.get('location')!, authorizationUrl).pathname;
    }

    return { api: createClient(token), fetchNextPath };
  }

  it('is asked for credentials after sign-out', async () => {
    const { api, fetchNextPath } = await signInWithBrowser();

    await api.request('post', '/auth/sign-out');

    expect(await fetchNextPath()).toMatch(/^\/interaction\//);
  });

  it('is asked for credentials after the session expires', async () => {
    const { fetchNextPath } = await signInWithBrowser();

    await stack.query("UPDATE sessions SET expires_at = 'epoch'");

    expect(await fetchNextPath()).toMatch(/^\/interaction\//);
  });

  it('would be signed straight back in without prompt=login', async () => {
    const { fetchNextPath } = await signInWithBrowser();

    const path = await fetchNextPath((url) => url.replace('&prompt=login', ''));

    expect(path).toBe('/auth/sso/callback');
  });
});

describe('the claims job', () => {
  async function refreshClaims() {
    await stack.query("UPDATE sessions SET claims_due_at = 'epoch'");
    // A refresh in progress holds a lease of 2 minutes; a finished one is next due in 15.
    const unfinishedSql =
      "SELECT FROM sessions WHERE claims_due_at < now() + interval '10 minutes'";
    await waitUntil(async () => (await stack.query(unfinishedSql)).length === 0);
  }

  it('removes an unassigned facility from an open session', async () => {
    const api = createClient((await stack.signIn('staff')).token);
    stack.identity.setClaims('staff', { facilities: [] });

    await refreshClaims();

    expect(await api.request('get', '/facilities')).toEqual([]);
  });

  it('ends the session of a deactivated account', async () => {
    const api = createClient((await stack.signIn('staff')).token);
    stack.identity.setClaims('staff', { active: false });

    await refreshClaims();

    await expect(api.request('get', '/me')).rejects.toMatchObject({ status: 401 });
  });
});

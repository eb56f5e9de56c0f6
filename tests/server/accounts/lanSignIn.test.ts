import { createBrowserFetch, type Stack, startStack } from '@tests/support/stack';

import type { Schemas } from '@/api/types';

const LAN_HOST = '127.0.0.2';

describe('a sign-in through the LAN host', () => {
  const visitedHosts = new Set<string>();
  let stack: Stack;
  let grant: Schemas['SessionGrant'];

  beforeAll(async () => {
    stack = await startStack({ lanHost: LAN_HOST, facilities: [] });
    const browserFetch = createBrowserFetch();
    const recordingFetch: typeof browserFetch = (url, options) => {
      visitedHosts.add(new URL(String(url)).hostname);
      return browserFetch(String(url), options);
    };
    grant = await stack.signIn('staff', (url, login) =>
      stack.authorize(url, login, recordingFetch),
    );
  });
  afterAll(() => stack.stop());

  it('grants a session', () => {
    expect(grant.user.name).toBe('Site Staff');
  });

  it('sends the browser to no other host', () => {
    expect([...visitedHosts]).toEqual([LAN_HOST]);
  });

  it('keeps the issuer on loopback', async () => {
    expect(await stack.query('SELECT issuer FROM users')).toEqual([
      { issuer: expect.stringContaining('//127.0.0.1:') },
    ]);
  });
});

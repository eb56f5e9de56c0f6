import { once } from 'node:events';
import { request } from 'node:http';

import { type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';
import WebSocket from 'ws';

let stack: Stack;

beforeEach(async () => {
  stack = await startStack({ facilities: [] });
});
afterEach(() => stack.stop());

it('answers a request that was in progress at SIGTERM', async () => {
  const pendingRequest = request(`${stack.apiUrl}/auth/sso/start`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(pendingRequest, 'continue');

  void stack.backend.stop();
  await waitUntil(() => stack.backend.logs.some((line) => line.includes('shutting down')));
  pendingRequest.end(
    JSON.stringify({ redirectUri: 'latchwalk://sign-in', codeChallenge: '0'.repeat(64) }),
  );

  const [response] = await once(pendingRequest, 'response');
  expect(response.resume().statusCode).toBe(200);
});

it('stops cleanly while a WebSocket is open', async () => {
  const { token } = await stack.signIn('staff');
  const socket = new WebSocket(`${stack.apiUrl.replace('http', 'ws')}/live`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await once(socket, 'open');

  await stack.backend.stop();

  expect(stack.backend.logs).toContainEqual(expect.stringContaining('all work has finished'));
});

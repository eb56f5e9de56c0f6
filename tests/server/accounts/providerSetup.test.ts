import { type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

let stack: Stack;

function startWithIssuer(editIssuer: (issuer: string) => string) {
  return startStack({
    facilities: [],
    editConfig: ({ organizations }) => {
      const oidc = organizations[0].oidc as { issuer: string };
      oidc.issuer = editIssuer(oidc.issuer);
    },
  });
}

function getSignInError() {
  return stack.signIn('staff').then(() => 'no error', String);
}

function waitForFailureLog() {
  return waitUntil(() => stack.backend.logs.find((line) => line.includes('sign-in failed')));
}

describe('a backend that starts while its provider serves no discovery document', () => {
  beforeAll(async () => {
    stack = await startWithIssuer((issuer) => `${issuer}/not-served`);
  });
  afterAll(() => stack.stop());

  it('reports the provider as unavailable', async () => {
    expect(await getSignInError()).toContain('provider_unavailable');
  });
});

describe('a wrong issuer', () => {
  let signInError: string;

  beforeAll(async () => {
    stack = await startWithIssuer((issuer) => `${issuer}/`);
    signInError = await getSignInError();
  });
  afterAll(() => stack.stop());

  it('is not reported as an inactive account', () => {
    expect(signInError).toContain('provider_unavailable');
  });

  it('is logged with the configured and the actual value', async () => {
    const { issuer } = stack.identity;

    expect(await waitForFailureLog()).toContain(`\`${issuer}\` (expected \`${issuer}/\`)`);
  });
});

describe('a wrong client secret', () => {
  beforeAll(async () => {
    stack = await startStack({ facilities: [], environment: { SUMMIT_OIDC_SECRET: 'wrong' } });
    await getSignInError();
  });
  afterAll(() => stack.stop());

  it("is logged with the provider's refusal", async () => {
    expect(await waitForFailureLog()).toContain('invalid_client');
  });
});

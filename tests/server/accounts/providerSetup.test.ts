import { type Stack, startStack } from '@tests/support/stack';
import { waitUntil } from '@tests/support/waitUntil';

let stack: Stack;

afterEach(() => stack.stop());

async function startWithIssuer(editIssuer: (issuer: string) => string) {
  stack = await startStack({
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

it('starts and answers while the provider is down', async () => {
  await startWithIssuer((issuer) => `${issuer}/not-served`);

  expect(await getSignInError()).toContain('provider_unavailable');
});

it('does not report a wrong issuer as an inactive account', async () => {
  await startWithIssuer((issuer) => `${issuer}/`);

  expect(await getSignInError()).toContain('provider_unavailable');
});

it('logs the configured and the actual value of a wrong issuer', async () => {
  await startWithIssuer((issuer) => `${issuer}/`);

  await getSignInError();

  const { issuer } = stack.identity;
  const line = await waitUntil(() =>
    stack.backend.logs.find((text) => text.includes('sign-in failed')),
  );
  expect(line).toContain(`\`${issuer}\` (expected \`${issuer}/\`)`);
});

it("logs the provider's refusal of a wrong client secret", async () => {
  stack = await startStack({ facilities: [], environment: { SUMMIT_OIDC_SECRET: 'wrong' } });

  await getSignInError();

  const line = await waitUntil(() =>
    stack.backend.logs.find((text) => text.includes('sign-in failed')),
  );
  expect(line).toContain('invalid_client');
});

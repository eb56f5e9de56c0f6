import { screen } from '@testing-library/react-native';

import { pressSignIn, renderSignedOutApp } from '@tests/support/sessionSteps';
import { startSmallStack } from '@tests/support/smallStack';
import type { Stack } from '@tests/support/stack';
import { submitWorkEmail } from '@tests/support/workEmailPage';

describe('a server with several organizations', () => {
  let stack: Stack;

  async function signInWithEmail(email: string) {
    const { services } = await renderSignedOutApp(stack);
    services.authBrowser.openSession = async (url) =>
      stack.authorize(await submitWorkEmail(url, email), 'staff');
    await pressSignIn();
  }

  beforeEach(async () => {
    stack = await startSmallStack(
      { name: 'Cedar Park' },
      {
        editConfig({ organizations }) {
          const base = { ...organizations[0], fms_connections: [] };
          organizations.push(
            { ...base, id: 'valley', name: 'Valley Storage', email_domains: ['valley.example'] },
            {
              ...base,
              id: 'coast',
              name: 'Coast Storage',
              email_domains: ['coast.example'],
              sso_enabled: false,
            },
          );
        },
      },
    );
  });

  it('signs in to the organization of the work email', async () => {
    await signInWithEmail(' Staff@Example.com ');

    await screen.findByText('Cedar Park');
    expect(screen.getByText('Summit Storage')).toBeVisible();
  });

  it("does not resolve a facility code to another organization's facility", async () => {
    await signInWithEmail('staff@valley.example');

    expect(await screen.findByText('No facilities assigned')).toBeVisible();
  });

  it('refuses the organization whose SSO is disabled', async () => {
    await signInWithEmail('staff@coast.example');

    expect(await screen.findByText('Your account is inactive or SSO is not enabled')).toBeVisible();
  });
});

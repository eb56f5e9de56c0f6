import { screen } from '@testing-library/react-native';

import type { MountedApp } from '@tests/support/mountApp';
import { renderSignedOutApp, signInAs } from '@tests/support/sessionSteps';
import { startStack, type Stack } from '@tests/support/stack';

const REFUSAL_MESSAGE = 'Your account is inactive or SSO is not enabled';

describe.each([
  { account: 'an inactive account', login: 'inactive', isSsoEnabled: true },
  {
    account: 'an account whose organization has SSO disabled',
    login: 'staff',
    isSsoEnabled: false,
  },
])('signing in with $account', ({ login, isSsoEnabled }) => {
  let stack: Stack;
  let app: MountedApp;

  beforeAll(async () => {
    stack = await startStack({
      editConfig: ({ organizations }) =>
        Object.assign(organizations[0], { sso_enabled: isSsoEnabled }),
    });
  });
  afterAll(() => stack.stop());

  beforeEach(async () => {
    app = await renderSignedOutApp(stack);
    await signInAs(app, stack, login);
    await screen.findByRole('button', { name: 'Sign in with your organization', busy: false });
  });

  it('shows the inactive or SSO message', () => {
    expect(screen.getByText(REFUSAL_MESSAGE)).toBeVisible();
  });

  it('requests no data', () => {
    expect(app.network.getRequests(/^(?!\/auth\/sso\/)/)).toEqual([]);
  });

  it('opens no local database', () => {
    expect(app.isDatabaseOpen()).toBe(false);
  });

  it('creates no session', async () => {
    expect(await stack.query('SELECT id FROM sessions')).toEqual([]);
  });
});

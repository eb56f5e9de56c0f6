import { fireEvent, screen, within } from '@testing-library/react-native';

import { mountApp, type MountedApp } from './mountApp';
import { startProxy } from './network/proxy';
import type { RenderedApp } from './renderApp';
import type { Stack } from './stack';
import { createTestDevice } from './testDevice';
import { leaveRunner, startFullWalk } from './walkSteps';

/** Renders the whole app on a new device, at Sign-in, against the real backend. */
export async function renderSignedOutApp(stack: Stack): Promise<MountedApp> {
  return mountApp(createTestDevice(await startProxy(stack.apiUrl)), null, {});
}

export const FAKE_REDIRECT_URL = 'latchwalk://sign-in?code=one-time-code';

/** Makes a sign-in against the in-memory API succeed with the token `new-token`. */
export function enableFakeSignIn({ api, services }: RenderedApp): void {
  api.setRoute('post', '/auth/sso/start', () => ({ authorizationUrl: 'https://sso.example.com' }));
  api.setRoute('post', '/auth/sso/complete', () => ({
    token: 'new-token',
    expiresAt: '2027-01-05T02:00:00Z',
    user: api.user,
  }));
  services.authBrowser.openSession = async () => FAKE_REDIRECT_URL;
}

export async function pressSignIn(): Promise<void> {
  fireEvent.press(
    await screen.findByRole('button', { name: /^Sign in (with|again$)/, busy: false }),
  );
}

/** Presses the sign-in button and chooses `login` on the identity provider's page. */
export async function signInAs(app: MountedApp, stack: Stack, login: string): Promise<void> {
  app.services.authBrowser.openSession = (url) => stack.authorize(url, login);
  await pressSignIn();
}

/** Chooses a facility in the picker and waits for its download. */
export async function openFacility(name: string): Promise<void> {
  await screen.findByRole('heading', { name: 'Your facilities' });
  fireEvent.press(await screen.findByRole('button', { name }));
  await screen.findByText(/^Ready offline/);
}

export async function openSignOutDialog(): Promise<void> {
  fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
}

export async function signOut(): Promise<void> {
  await openSignOutDialog();
  const dialog = within(screen.getByLabelText('Sign out?'));
  fireEvent.press(dialog.getByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Sign in with your organization' });
}

/** Queues one outbox item and returns to Home. */
export async function startWalkOffline(app: MountedApp): Promise<void> {
  app.setOffline(true);
  await startFullWalk();
  await leaveRunner();
}

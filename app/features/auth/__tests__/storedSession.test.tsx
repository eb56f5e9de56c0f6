import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@tests/support/builders';
import { renderApp } from '@tests/support/renderApp';
import { startWalkOffline } from '@tests/support/sessionSteps';

import { deleteToken, saveSession } from '../sessionStorage';

async function restartWithLockedKeychain() {
  const app = await renderApp();
  await startWalkOffline(app);
  const readItem = jest.spyOn(app.services.secureStore, 'getItem');
  readItem.mockRejectedValue(new Error('User interaction is not allowed'));
  await app.restart();
  app.setOffline(false);
  await screen.findByRole('button', { name: 'Resume walk' });
  return { app, unlockKeychain: () => readItem.mockRestore() };
}

describe('a start while the Keychain is locked', () => {
  it('opens the cached facility without asking to sign in', async () => {
    await restartWithLockedKeychain();

    expect(screen.queryByText('Your session has expired')).toBeNull();
  });

  it('sends the outbox in the same session once the Keychain is readable', async () => {
    const { app, unlockKeychain } = await restartWithLockedKeychain();

    unlockKeychain();

    await waitFor(() => expect(app.api.appliedItems).toHaveLength(1));
    expect(app.api.getRequests('/outbox/replay')[0].headers.authorization).toBe(
      'Bearer test-token',
    );
  });
});

it('keeps the outbox and asks to sign in when the token is gone', async () => {
  const app = await renderApp();
  await startWalkOffline(app);
  await deleteToken(app.services);

  await app.restart();

  expect(await screen.findByText(/^1 change is saved on this phone/)).toBeVisible();
});

it('ignores a token that outlived an uninstall', async () => {
  const { services, restart } = await renderApp();
  for (const key of await services.keyValueStore.getAllKeys())
    await services.keyValueStore.removeItem(key);

  await restart();

  expect(
    await screen.findByRole('button', { name: 'Sign in with your organization' }),
  ).toBeVisible();
});

it("does not use a second user's token after that user's session was only half stored", async () => {
  const { services, restart } = await renderApp();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await saveSession(services, {
    user: buildUser({ id: 'second-user' }),
    token: 'second-token',
  }).catch(() => undefined);

  await restart();

  expect(await screen.findByText('Your session has expired')).toBeVisible();
});

it('does not use the token for another API URL', async () => {
  const { services, restart } = await renderApp();
  services.apiUrl += '/staging';

  await restart();

  expect(
    await screen.findByRole('button', { name: 'Sign in with your organization' }),
  ).toBeVisible();
});

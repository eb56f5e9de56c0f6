import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { openSignOutDialog, signOut, startWalkOffline } from '@tests/support/sessionSteps';

import { saveSession } from '../sessionStorage';

it('warns with the count of pending changes', async () => {
  await startWalkOffline(await renderApp());

  await openSignOutDialog();

  expect(screen.getByText("1 change hasn't been sent. Signing out deletes it.")).toBeVisible();
});

it('counts failed changes as unsent', async () => {
  const app = await renderApp();
  app.api.getRejection = () => 'permission_denied';
  await startWalkOffline(app);
  app.setOffline(false);
  await app.waitUntilSynced();

  await openSignOutDialog();

  expect(screen.getByText(/^1 change hasn't been sent/)).toBeVisible();
});

it('keeps the outbox when the warning is canceled', async () => {
  const app = await renderApp();
  await startWalkOffline(app);
  await openSignOutDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(await app.querySqlite('SELECT kind FROM outbox')).toEqual([{ kind: 'walk.start' }]);
});

it("deletes the user's outbox and cache", async () => {
  const app = await renderApp();
  await startWalkOffline(app);

  await signOut();

  await saveSession(app.services, { user: app.api.user, token: 'next-token' });
  await app.restart();
  await screen.findByText(/^Connect once to download your facilities/);
  expect(await app.querySqlite('SELECT id FROM outbox UNION SELECT id FROM units')).toEqual([]);
});

it('revokes the token', async () => {
  const app = await renderApp();

  await signOut();

  await waitFor(() =>
    expect(app.api.getRequests('/auth/sign-out')).toMatchObject([
      { headers: { authorization: 'Bearer test-token' } },
    ]),
  );
});

it('stays signed out after a restart', async () => {
  const app = await renderApp();
  await signOut();

  await app.restart();

  expect(
    await screen.findByRole('button', { name: 'Sign in with your organization' }),
  ).toBeVisible();
});

it('signs out and says so when local data cannot be deleted', async () => {
  const app = await renderApp();
  jest.spyOn(app.services.files, 'deleteDirectory').mockRejectedValue(new Error('I/O error'));

  await signOut();

  expect(screen.getByText(/some data couldn't be deleted/)).toBeOnTheScreen();
});

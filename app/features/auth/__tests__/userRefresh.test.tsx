import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

async function restartAfterRename() {
  const app = await renderApp();
  app.api.user = { ...app.api.user, name: 'Area Manager' };
  await app.restart();
  await pressControl('Settings');
  return app;
}

describe('a name that changed on the server', () => {
  it('shows after the next start', async () => {
    await restartAfterRename();

    expect(await screen.findByText('Area Manager')).toBeVisible();
  });

  it('is stored for an offline start', async () => {
    const app = await restartAfterRename();
    await screen.findByText('Area Manager');
    app.setOffline(true);

    await app.restart();
    await pressControl('Settings');

    expect(await screen.findByText('Area Manager')).toBeVisible();
  });
});

it('downloads the facility while GET /me is unanswered', async () => {
  await renderApp({ prepareApi: (api) => api.holdRequests('/me') });

  expect(await screen.findByText(/^Ready offline/)).toBeVisible();
});

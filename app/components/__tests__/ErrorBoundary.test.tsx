import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { startWalkOffline } from '@tests/support/sessionSteps';

describe('after a screen crashes with an item in the outbox', () => {
  async function crashSettings() {
    const app = await renderApp();
    await startWalkOffline(app);
    jest.spyOn(console, 'error').mockImplementation();
    // React throws when Settings renders an object as text.
    const version = jest.replaceProperty(app.services, 'appVersion', {} as string);
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await screen.findByText('Everything you saved is still on this phone.');
    version.restore();
    return app;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('the item is still sent', async () => {
    const app = await crashSettings();

    app.setOffline(false);

    await waitFor(() => expect(app.api.appliedItems).toMatchObject([{ kind: 'walk.start' }]));
  });

  it('"Try again" returns to Home with the item pending', async () => {
    await crashSettings();

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('1 pending')).toBeVisible();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { palettes } from '@/theme/palette';
import { renderApp, type RenderAppOptions } from '@tests/support/renderApp';

async function renderSettings(options?: RenderAppOptions) {
  const app = await renderApp(options);
  fireEvent.press(await screen.findByLabelText('Settings'));
  await screen.findByRole('heading', { name: 'Settings' });
  return app;
}

function chooseAppearance(name: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Appearance' }));
  fireEvent.press(screen.getByRole('radio', { name }));
}

it.each([
  'Site Staff',
  'staff@example.com',
  'Reports for Cedar Park',
  'Up to date',
  'Latchwalk 1.0.0',
])('shows "%s"', async (text) => {
  await renderSettings();

  expect(await screen.findByText(text)).toBeVisible();
});

it('has no report section without the reports permission', async () => {
  await renderSettings({ permissions: { canReports: false } });

  expect(screen.queryByText(/^Reports for/)).toBeNull();
});

describe('opened from the facility picker', () => {
  it('has no report section', async () => {
    await renderSettings({ initialScreen: 'facilityPicker' });

    expect(screen.queryByText(/^Reports for/)).toBeNull();
  });

  it('has no tabs', async () => {
    await renderSettings({ initialScreen: 'facilityPicker' });

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('opens Sync status', async () => {
    await renderSettings({ initialScreen: 'facilityPicker' });

    fireEvent.press(screen.getByRole('button', { name: 'Sync status' }));

    expect(await screen.findByRole('heading', { name: 'Sync status' })).toBeVisible();
  });
});

describe('the dark appearance', () => {
  it('applies at once', async () => {
    await renderSettings();

    chooseAppearance('Dark');

    expect(screen.getByText('Site Staff')).toHaveStyle({ color: palettes.dark.foreground });
  });

  it('survives a restart', async () => {
    const app = await renderSettings();
    chooseAppearance('Dark');

    await app.restart();

    expect(await screen.findByText('5 units')).toHaveStyle({ color: palettes.dark.foreground });
  });

  it('gives way to the system setting again', async () => {
    await renderSettings();
    chooseAppearance('Dark');

    chooseAppearance('System');

    expect(screen.getByText('Site Staff')).toHaveStyle({ color: palettes.light.foreground });
  });
});

import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

it('recovers from a failed SQLite read on "Try again"', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  app.services.sqlite.failStatements(/SELECT units\.data/);
  await app.restart();
  await screen.findByText('Something went wrong');
  app.services.sqlite.failStatements(null);

  await pressControl('Try again');

  expect(await screen.findByText('5 units')).toBeOnTheScreen();
});

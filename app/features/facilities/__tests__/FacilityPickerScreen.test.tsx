import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { buildFacility } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { renderApp, type RenderAppOptions } from '@tests/support/renderApp';
import { openFacility } from '@tests/support/sessionSteps';

const NOW = '2027-01-08T15:00:00Z';
const harborRoad = buildFacility({ id: 'harbor-road', name: 'Harbor Road', fmsType: 'fmsB' });

function renderPicker(facilities: Schemas['Facility'][], options?: RenderAppOptions) {
  return renderApp({
    initialScreen: 'facilityPicker',
    data: { facilities },
    prepareServices: ({ clock }) => clock.setTime(NOW),
    ...options,
  });
}

function buildWalkedFacility(overrides: Partial<Schemas['LastWalk']>) {
  const lastWalk = {
    id: 'walk',
    completedAt: NOW,
    unitCount: 612,
    checkedCount: 540,
    issueCount: 0,
    ...overrides,
  };
  return buildFacility({ lastWalk });
}

it.each([
  ['FMS A · 1 open walk', buildFacility({ openWalkCount: 1 })],
  ['FMS B · No open walks', harborRoad],
  ['No walks yet', buildFacility({ lastWalk: null })],
  ['Today · 540 of 612', buildWalkedFacility({})],
  ['No issues', buildWalkedFacility({})],
  ['5 issues', buildWalkedFacility({ issueCount: 5 })],
  ['4 days ago', buildWalkedFacility({ completedAt: '2027-01-04T15:00:00Z' })],
])('shows "%s" on a facility', async (expectedText, facility) => {
  await renderPicker([facility]);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("dates the last walk in the facility's time zone", async () => {
  await renderPicker([buildWalkedFacility({ completedAt: '2027-01-08T03:00:00Z' })]);

  expect(await screen.findByText('Yesterday · 540 of 612')).toBeVisible();
});

it('lists only the facilities that match the search', async () => {
  await renderPicker([buildFacility(), harborRoad]);

  fireEvent.changeText(await screen.findByRole('searchbox'), ' HARBOR ');

  expect(screen.getByText(/Cedar Park|Harbor Road/)).toHaveTextContent('Harbor Road');
});

it('says so when no facility matches the search', async () => {
  await renderPicker([harborRoad]);

  fireEvent.changeText(await screen.findByRole('searchbox'), '%');

  expect(screen.getByText('No matching facilities')).toBeVisible();
});

it('shows a skeleton during the first load', async () => {
  await renderPicker([harborRoad], { prepareApi: (api) => api.holdRequests('/facilities') });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('says so when the user has no facility left', async () => {
  await renderPicker([]);

  expect(await screen.findByText('No facilities assigned')).toBeVisible();
});

it('loads the facilities on "Try again" after a server error', async () => {
  const { api } = await renderPicker([], {
    prepareApi: ({ setRoute }) =>
      setRoute('get', '/facilities', () => buildErrorResponse(500, 'internal')),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.setRoute('get', '/facilities', () => [harborRoad]);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Harbor Road')).toBeVisible();
});

it('lists the cached facilities after an offline restart', async () => {
  const app = await renderPicker([harborRoad]);
  await screen.findByText('Harbor Road');
  app.setOffline(true);

  await app.restart();

  expect(await screen.findByText('Harbor Road')).toBeVisible();
});

it('switches to another facility from the title of Home', async () => {
  await renderApp({ data: { facilities: [buildFacility(), harborRoad] } });
  fireEvent.press(await screen.findByRole('button', { name: 'Cedar Park, switch facility' }));

  await openFacility('Harbor Road');

  expect(screen.getByRole('button', { name: 'Harbor Road, switch facility' })).toBeVisible();
});

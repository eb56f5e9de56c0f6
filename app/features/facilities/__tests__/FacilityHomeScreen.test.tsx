import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildFacility,
  buildGroupsWithUnits,
  buildUnit,
  buildWalk,
  FACILITY_ID,
  NO_PERMISSIONS,
} from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { renderApp, type RenderedApp } from '@tests/support/renderApp';

const units = [
  buildUnit({ status: 'occupied' }),
  buildUnit({ status: 'occupied', delinquent: true, daysPastDue: 12 }),
  buildUnit({ status: 'vacant' }),
  buildUnit({ status: 'reserved' }),
];

function getLabels(elements: { props: Record<string, unknown> }[]) {
  return elements.map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

function resumeApp({ services }: RenderedApp) {
  act(() => services.appState.setActive(true));
}

async function renderWithFmsDataFrom(fmsSyncedAt: string) {
  await renderApp({
    data: { facilities: [buildFacility({ fmsSyncedAt })] },
    prepareServices: ({ clock }) => clock.setTime('2027-01-08T15:00:00Z'),
  });
  await screen.findByText('5 units');
}

it('counts the units by status', async () => {
  await renderApp({ data: { units } });

  const counts = await screen.findAllByLabelText(/^(Occupied|Vacant|Reserved|Unrentable):/);

  expect(getLabels(counts)).toEqual(['Occupied: 2', 'Vacant: 1', 'Reserved: 1', 'Unrentable: 0']);
});

describe('with every permission', () => {
  it('counts the delinquent units', async () => {
    await renderApp({ data: { units } });

    expect(await screen.findByText('1 delinquent')).toBeVisible();
  });

  it('has five tabs', async () => {
    await renderApp();

    expect(getLabels(await screen.findAllByRole('tab'))).toEqual([
      'Home',
      'Units',
      'Tasks',
      'History',
      'Settings',
    ]);
  });
});

it.each([
  ['canDelinquency', /delinquent/],
  ['canDelinquency', 'Overlocks'],
  ['canOverlock', 'Overlocks'],
  ['canTasks', 'Tasks'],
])('without %s shows no %p', async (permission, text) => {
  await renderApp({ data: { units }, permissions: { [permission]: false } });
  await screen.findByText('4 units');

  expect(screen.queryByText(text)).toBeNull();
});

it('closes the Tasks tab when its permission is revoked', async () => {
  const { api } = await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Tasks' }));

  api.database.putRecords({ facilities: [buildFacility({ permissions: NO_PERMISSIONS })] });

  await waitFor(() => expect(screen.queryAllByText('Tasks')).toHaveLength(0));
});

describe('the age of FMS data', () => {
  it('is shown when the data is stale', async () => {
    await renderWithFmsDataFrom('2027-01-06T12:00:00Z');

    expect(screen.getByText(/^FMS data is 2 days old/)).toBeVisible();
  });

  it('is not shown when the data is recent', async () => {
    await renderWithFmsDataFrom('2027-01-08T14:55:00Z');

    expect(screen.queryByText(/^FMS data is/)).toBeNull();
  });
});

describe('without a network', () => {
  it('opens the cached facility on a cold start', async () => {
    const app = await renderApp({ data: { units } });
    app.setOffline(true);

    await app.restart();

    expect(await screen.findByText('4 units')).toBeVisible();
  });

  it('asks to connect for a facility that was never downloaded', async () => {
    const app = await renderApp({ initialScreen: 'facilityPicker' });
    const facilityCard = await screen.findByRole('button', { name: 'Cedar Park' });
    app.setOffline(true);

    fireEvent.press(facilityCard);

    expect(await screen.findByText(/^Connect once to download Cedar Park/)).toBeVisible();
  });
});

it('returns to the picker with the reason when the open facility is unassigned', async () => {
  const app = await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Start walk' }));
  app.api.database.deleteRecord('facilities', FACILITY_ID);

  resumeApp(app);

  expect(await screen.findByText('You no longer have access to Cedar Park')).toBeVisible();
});

it('offers sign-in when the session expires before the first download', async () => {
  await renderApp({
    waitsForDownload: false,
    prepareApi: (api) =>
      api.interceptRequests(/^\/facilities\/./, () => buildErrorResponse(401, 'unauthenticated')),
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Keep working offline' }));

  expect(await screen.findByText('Sign in again to download Cedar Park.')).toBeVisible();
});

it('offers an open walk when only some groups could be downloaded', async () => {
  const data = { ...buildGroupsWithUnits(2, 3), walks: [buildWalk()] };

  await renderApp({
    data,
    waitsForDownload: false,
    prepareApi: (api) => api.interceptRequests(`/groups/${data.groups[1].id}/units`, () => null),
  });

  expect(await screen.findByRole('button', { name: 'Resume walk' })).toBeVisible();
});

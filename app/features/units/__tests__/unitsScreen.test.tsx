import { fireEvent, screen } from '@testing-library/react-native';
import { buildCheck, buildFacility, buildWalk } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { renderApp } from '@tests/support/renderApp';
import {
  findUnitRow,
  getListedUnitNumbers,
  openUnit,
  pressControl,
  searchUnits,
} from '@tests/support/walkSteps';
import { phoneWindow, setWindow, tabletWindow } from '@tests/support/window';

import { getUnit, groupA, groupB, units } from '../../walks/__tests__/walkFixture';

const completedAt = '2027-01-03T15:00:00Z';
const walk = buildWalk({ state: 'completed', completedAt });
const lastWalk = { id: walk.id, completedAt, unitCount: 6, checkedCount: 6, issueCount: 1 };
const data = {
  facilities: [buildFacility({ lastWalk, fmsSyncedAt: '2027-01-04T14:02:00Z' })],
  groups: [groupA, groupB],
  units,
  walks: [walk],
  unitChecks: [
    buildCheck({
      walkId: walk.id,
      unitId: getUnit('102').id,
      result: 'issue',
      issueReasons: ['leak'],
    }),
  ],
};

async function openUnitsTab(options = {}) {
  const app = await renderApp({
    data,
    prepareServices: (services) => services.clock.setTime('2027-01-04T15:00:00Z'),
    ...options,
  });
  await pressControl('Units');
  return app;
}

describe('the Units tab', () => {
  it.each([
    [
      ['Status', 'Vacant', 'Occupied', 'Done'],
      ['101', '102', '103', '104', 'B-1', 'B-2'],
    ],
    [['Delinquent'], ['104', 'B-2']],
    [['Issue on last walk'], ['102']],
  ])('with the filters %j lists %j', async (labels, expected) => {
    await openUnitsTab();
    await screen.findByLabelText(/^Unit 102, .*Issue on last walk$/);
    for (const label of labels) await pressControl(label);
    expect(getListedUnitNumbers()).toEqual(expected);
  });

  it('says when a search has no matches', async () => {
    await openUnitsTab();
    await searchUnits('%');
    expect(await screen.findByText('No matching units')).toBeOnTheScreen();
  });

  it('explains an offline start with nothing cached', async () => {
    const app = await openUnitsTab({
      waitsForDownload: false,
      prepareApi: (api) => api.holdRequests(/groups|changes/),
    });
    app.setOffline(true);
    expect(await screen.findByText(/^Connect once to download Cedar Park/)).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    let restoreApi;
    await openUnitsTab({
      waitsForDownload: false,
      prepareApi: (api) => {
        restoreApi = api.interceptRequests(/groups/, () => buildErrorResponse(500, 'internal'));
      },
    });
    const retryButton = await screen.findByLabelText('Try again');
    restoreApi();
    fireEvent.press(retryButton);
    expect(await findUnitRow('101')).toBeOnTheScreen();
  });
});

describe('Unit detail outside a walk', () => {
  it.each(['Updated 8:02 AM', 'Jan 3 · Leak', 'Start a walk to add photos or notes.'])(
    'shows "%s"',
    async (text) => {
      await openUnitsTab();
      await openUnit('102');
      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  it('steps through the filtered list', async () => {
    await openUnitsTab();
    await pressControl('Delinquent');
    await openUnit('104');
    await pressControl('Next unit');
    expect(await screen.findByText('Unit B-2')).toBeOnTheScreen();
  });

  it('disables Previous on the first unit', async () => {
    await openUnitsTab();
    await openUnit('101');
    expect(screen.getByLabelText('Previous unit')).toBeDisabled();
  });

  it('reports that the FMS deleted the unit', async () => {
    const app = await openUnitsTab();
    await openUnit('101');
    app.api.database.deleteRecord('units', getUnit('101').id);
    expect(await screen.findByText('This unit was removed')).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  beforeAll(() => setWindow(tabletWindow));
  afterAll(() => setWindow(phoneWindow));

  it('the list stays beside Unit detail', async () => {
    await openUnitsTab();
    await openUnit('103');
    expect(await findUnitRow('103')).toBeSelected();
  });
});

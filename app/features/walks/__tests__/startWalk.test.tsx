import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@tests/support/renderApp';
import { pressControl } from '@tests/support/walkSteps';

import { buildOkChecks, checklistWalk, groupA, groupB, renderOpenWalk, units } from './walkFixture';

async function openStartWalk(data = {}) {
  const app = await renderApp({ data: { groups: [groupA, groupB], units, ...data } });
  await pressControl('Start walk');

  async function getStartedWalks() {
    await screen.findByLabelText('Unit list');
    await app.waitUntilSynced();
    return app.api.database.getRecords('walks');
  }
  return { ...app, getStartedWalks };
}

describe('Start walk', () => {
  it('starts a full walk of all groups by default', async () => {
    const app = await openStartWalk();
    await pressControl('Start walk · 6 units');
    expect(await app.getStartedWalks()).toMatchObject([{ type: 'full', groupIds: [] }]);
  });

  it('copies the chosen checklist into the walk', async () => {
    const app = await openStartWalk();
    await pressControl('Checklist walk');
    await pressControl('Lock check');
    await pressControl('Start walk · 6 units');
    expect(await app.getStartedWalks()).toMatchObject([checklistWalk]);
  });

  it('limits the walk to the selected groups', async () => {
    const app = await openStartWalk();
    await pressControl('Selected groups');
    await pressControl('B');
    await pressControl('Start walk · 2 units');
    expect(await app.getStartedWalks()).toMatchObject([{ groupIds: [groupB.id] }]);
  });

  it('cannot start with no group selected', async () => {
    await openStartWalk();
    await pressControl('Selected groups');
    expect(screen.getByLabelText('Choose at least one group')).toBeDisabled();
  });

  it('starts one walk for two taps in one tick', async () => {
    const app = await openStartWalk();
    const button = await screen.findByLabelText('Start walk · 6 units');
    await act(async () => [button, button].forEach((target) => fireEvent.press(target)));
    expect(await app.getStartedWalks()).toHaveLength(1);
  });

  it('reports a full disk', async () => {
    const app = await openStartWalk();
    app.services.sqlite.failStatements(/INSERT INTO outbox/);
    await pressControl('Start walk · 6 units');
    expect(await screen.findByText(/^The walk wasn't started\./)).toBeOnTheScreen();
  });

  it('explains a facility without units', async () => {
    await openStartWalk({ units: [] });
    expect(await screen.findByText('No units to walk')).toBeOnTheScreen();
  });
});

describe("Home's walk card", () => {
  function renderHomeAt(time: string, checks = {}) {
    return renderOpenWalk({
      walk: { startedAt: '2027-01-04T14:05:00Z' },
      checks,
      prepareServices: (services) => services.clock.setTime(time),
    });
  }

  it('shows the progress and the next unit', async () => {
    await renderHomeAt('2027-01-04T15:00:00Z', buildOkChecks(['101', '102']));
    expect(await screen.findByText('2 of 6 checked · next is 103')).toBeOnTheScreen();
  });

  it("dates the start by the facility's calendar", async () => {
    await renderHomeAt('2027-01-05T05:00:00Z');
    expect(await screen.findByText('Started today, 8:05 AM')).toBeOnTheScreen();
  });

  it('leads from a walk of an earlier day to a new walk', async () => {
    await renderHomeAt('2027-01-05T15:00:00Z', buildOkChecks());
    await pressControl(/Finish it and start a new walk/);
    await pressControl('Complete walk');
    await pressControl('Complete');
    expect(await screen.findByLabelText('Start walk · 6 units')).toBeOnTheScreen();
  });
});

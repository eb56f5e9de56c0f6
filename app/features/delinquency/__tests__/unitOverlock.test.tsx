import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDelinquencyAction, buildWalk } from '@tests/support/builders';
import { buildErrorResponse } from '@tests/support/fakeApi';
import { openUnit, pressControl, startFullWalk } from '@tests/support/walkSteps';

import {
  getRequestBodies,
  lateUnit,
  OVERLOCK_PATH,
  renderHome,
  renderUnitDetail,
} from './delinquencyFixture';

const CONFIRMED_TITLE = 'Overlock confirmed for 104.';

async function confirmOverlock() {
  await pressControl('Overlock');
  await screen.findByText('Overlock unit 104?');
  await pressControl('Overlock');
}

describe('the confirm dialog', () => {
  it('sends nothing when it is canceled', async () => {
    const app = await renderUnitDetail('104');
    await pressControl('Overlock');
    await pressControl('Cancel');
    await app.waitUntilSynced();
    expect(app.api.getRequests(OVERLOCK_PATH)).toEqual([]);
  });

  it('sends one request for two presses in one tick', async () => {
    const app = await renderUnitDetail('104');
    await pressControl('Overlock');
    const confirmButton = screen.getAllByLabelText('Overlock').at(-1)!;
    act(() => {
      fireEvent.press(confirmButton);
      fireEvent.press(confirmButton);
    });
    await screen.findByText(CONFIRMED_TITLE);
    expect(app.api.getRequests(OVERLOCK_PATH)).toHaveLength(1);
  });

  it('still requests an overlock after a colleague has overlocked the unit', async () => {
    const app = await renderUnitDetail('104');
    await pressControl('Overlock');
    app.api.database.putRecords({ units: [{ ...lateUnit, overlocked: true }] });
    await screen.findByLabelText('Remove overlock');
    await pressControl('Overlock');
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(app.api, OVERLOCK_PATH)).toMatchObject([{ overlocked: true }]);
  });

  it('cannot be confirmed after the connection is lost', async () => {
    const app = await renderUnitDetail('109');
    await pressControl('Remove overlock');
    app.setOffline(true);
    expect(screen.getByLabelText('Remove')).toBeDisabled();
  });
});

describe('an overlock', () => {
  it('can be removed once it is confirmed', async () => {
    await renderUnitDetail('104');
    await confirmOverlock();
    await screen.findByText(CONFIRMED_TITLE);
    expect(await screen.findByLabelText('Remove overlock')).toBeEnabled();
  });

  it('is removed through its own dialog', async () => {
    await renderUnitDetail('109');
    await pressControl('Remove overlock');
    await pressControl('Remove');
    expect(await screen.findByText('Overlock removal confirmed for 109.')).toBeOnTheScreen();
  });

  it('names the open walk', async () => {
    const walk = buildWalk();
    const app = await renderUnitDetail('104', { data: { walks: [walk] } });
    await confirmOverlock();
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(app.api, OVERLOCK_PATH)).toMatchObject([{ walkId: walk.id }]);
  });

  it('is offered for a paid unit, since the FMS decides', async () => {
    await renderUnitDetail('101');
    expect(screen.getByLabelText('Overlock')).toBeEnabled();
  });

  it('waits for the FMS and then resolves by itself', async () => {
    const { api } = await renderUnitDetail('104', { fmsResult: { fmsState: 'pending' } });
    await confirmOverlock();
    await screen.findByText(/^Waiting for your FMS/);
    const [action] = api.database.getRecords('delinquencyActions');
    api.database.putRecords({ delinquencyActions: [{ ...action!, fmsState: 'applied' }] });
    expect(await screen.findByText(CONFIRMED_TITLE)).toBeOnTheScreen();
  });

  it('is disabled while an earlier one waits for the FMS', async () => {
    const action = buildDelinquencyAction({ unitId: lateUnit.id, fmsState: 'pending' });
    await renderUnitDetail('104', { data: { delinquencyActions: [action] } });
    await waitFor(() => expect(screen.getByLabelText('Overlock')).toBeDisabled());
  });

  it('keeps its id when it is confirmed again after an error', async () => {
    const { api } = await renderUnitDetail('104');
    const restoreRoute = api.interceptRequests(OVERLOCK_PATH, () =>
      buildErrorResponse(503, 'unavailable'),
    );
    await confirmOverlock();
    await screen.findByText(/^The server isn't available/);
    restoreRoute();
    await pressControl('Overlock');
    await screen.findByText(CONFIRMED_TITLE);
    const [firstBody, secondBody] = getRequestBodies(api, OVERLOCK_PATH);
    expect(secondBody).toEqual(firstBody);
  });

  it('shows its result when only the response was lost', async () => {
    const { api } = await renderUnitDetail('104');
    api.interceptRequests(OVERLOCK_PATH, (_request, forward) => forward().then(() => null));
    await confirmOverlock();
    expect(await screen.findByText(CONFIRMED_TITLE)).toBeOnTheScreen();
  });

  it('is not queued when its request is lost', async () => {
    const app = await renderUnitDetail('104');
    app.api.interceptRequests(OVERLOCK_PATH, () => null);
    await confirmOverlock();
    await screen.findByText(/^The server didn't answer/);
    expect(await app.querySqlite('SELECT id FROM outbox')).toEqual([]);
  });
});

describe("in a walk that the server joins to another device's open walk", () => {
  const joinedWalk = buildWalk();

  /** The walk's start gets no response until `releaseReplay` is called. */
  async function openUnitInNewWalk() {
    const app = await renderHome();
    const { database, setRoute, holdRequests } = app.api;
    setRoute('post', '/outbox/replay', ({ body }) => {
      database.putRecords({ walks: [joinedWalk] });
      return {
        results: body.items.map(({ id }) => ({ id, status: 'applied', walkId: joinedWalk.id })),
        facilityVersion: database.version,
      };
    });
    const releaseReplay = holdRequests('/outbox/replay');
    await startFullWalk();
    await openUnit('104');
    return { ...app, releaseReplay };
  }

  it('an overlock confirmed after the join names the joined walk', async () => {
    const app = await openUnitInNewWalk();
    app.releaseReplay();
    await app.waitUntilSynced();
    await confirmOverlock();
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(app.api, OVERLOCK_PATH)).toMatchObject([{ walkId: joinedWalk.id }]);
  });

  it('an overlock confirmed while the start is pending names the joined walk', async () => {
    const app = await openUnitInNewWalk();
    await confirmOverlock();
    app.releaseReplay();
    await screen.findByText(CONFIRMED_TITLE);
    expect(getRequestBodies(app.api, OVERLOCK_PATH)).toMatchObject([{ walkId: joinedWalk.id }]);
  });
});

describe('offline', () => {
  it.each(['Overlock', 'Follow up'])('%s is disabled', async (label) => {
    const app = await renderUnitDetail('104');
    app.setOffline(true);
    expect(screen.getByLabelText(label)).toBeDisabled();
  });

  it('Unit detail says "Needs connection"', async () => {
    const app = await renderUnitDetail('104');
    app.setOffline(true);
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });
});

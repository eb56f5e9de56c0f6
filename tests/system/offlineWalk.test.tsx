import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderStackApp } from '@tests/support/renderStackApp';
import { buildFacility, type Stack, startStack } from '@tests/support/stack';
import { finishWalk, resumeWalk, startFullWalk } from '@tests/support/walkSteps';

const UNIT_COUNT = 600;
const TAPS_PER_RENDER = 10;

async function checkEveryUnit() {
  const okButton = screen.getByLabelText('OK');
  for (let tapCount = 0; tapCount < UNIT_COUNT; tapCount += TAPS_PER_RENDER) {
    await act(async () => {
      for (let index = 0; index < TAPS_PER_RENDER; index++) fireEvent.press(okButton);
    });
  }
  await screen.findByText('600 of 600 checked');
}

async function completeWalk() {
  await resumeWalk();
  await finishWalk();
  await screen.findByText('Report');
}

describe('a 600-unit walk that is started, checked and completed offline, across a restart', () => {
  let stack: Stack;

  beforeAll(async () => {
    const facility = buildFacility({ code: 'cedar-park', unitCount: UNIT_COUNT, groupCount: 15 });
    stack = await startStack({ facilities: [facility] });
    const app = await renderStackApp(stack);
    app.setOffline(true);
    await startFullWalk();
    await checkEveryUnit();
    await app.restart();
    await completeWalk();
    app.setOffline(false);
    await app.waitUntilSynced();
  });
  afterAll(() => stack.stop());

  it('is stored as one completed walk', async () => {
    expect(await stack.query('SELECT state FROM walks')).toEqual([{ state: 'completed' }]);
  });

  it('has 600 OK checks', async () => {
    const counts = await stack.query(
      'SELECT result, count(*)::int FROM unit_checks GROUP BY result',
    );
    expect(counts).toEqual([{ result: 'ok', count: UNIT_COUNT }]);
  });

  it('has one audit event for each check', async () => {
    const [counts] = await stack.query(
      `SELECT count(*)::int AS "eventCount", count(DISTINCT unit_id)::int AS "unitCount"
       FROM audit_events
       WHERE action = 'unit.checked'`,
    );
    expect(counts).toEqual({ eventCount: UNIT_COUNT, unitCount: UNIT_COUNT });
  });
});

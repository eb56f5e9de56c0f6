import { randomUUID } from 'node:crypto';

import { waitUntil } from '@tests/support/waitUntil';

import { FACILITY_CODE, type FmsHarness, startFmsHarness } from './fmsHarness';

let harness: FmsHarness;

/** Calls `interruptRequest` after the FMS has applied the overlock and before it answers. */
async function postInterruptedOverlock(interruptRequest: (closeClient: () => void) => unknown) {
  const client = harness.createClient();
  harness.fms.setFault('slow', { operation: 'submitAction' });
  const settlement = Promise.allSettled([harness.postOverlock('104', {}, client)]);
  await waitUntil(() => harness.fms.faults.affectedRequestCount);
  await interruptRequest(client.close);
  await settlement;
  harness.fms.setFault(null);
}

const overlockSenders = {
  'a double tap': () => {
    const id = randomUUID();
    return Promise.all([harness.postOverlock('104', { id }), harness.postOverlock('104', { id })]);
  },
  'a dropped connection': () => postInterruptedOverlock((closeClient) => closeClient()),
  'a backend crash': () =>
    postInterruptedOverlock(() => harness.stack.backend.kill().then(harness.stack.backend.start)),
  'an FMS timeout': async () => {
    harness.fms.setFault('slow');
    await harness.postOverlock('104');
    harness.fms.setFault(null);
  },
};

describe.each(Object.entries(overlockSenders))('%s during an overlock', (_name, sendOverlock) => {
  beforeAll(async () => {
    harness = await startFmsHarness('fmsA');
    await sendOverlock();
    await harness.waitForResolution();
  });
  afterAll(() => harness.stack.stop());

  it('gives one FMS action', () => {
    expect(harness.fms.getFacility(FACILITY_CODE).actions).toHaveLength(1);
  });

  it('gives one audit event', async () => {
    expect(await harness.listAuditActions()).toEqual(['overlock.applied']);
  });

  it('leaves the unit overlocked', async () => {
    expect(await harness.findUnit('104')).toMatchObject({ overlocked: true });
  });
});

describe('an overlock', () => {
  beforeEach(async () => {
    harness = await startFmsHarness('fmsA');
  });
  afterEach(() => harness.stack.stop());

  it('is removed from the unit without waiting for a poll', async () => {
    harness.fms.setFault('down', { operation: 'listUnits' });
    await harness.postOverlock('109', { overlocked: false });
    expect(await harness.findUnit('109')).toMatchObject({ overlocked: false });
  });

  it('is not undone by a poll that began before it', async () => {
    const { fms } = harness;
    const scope = { facilityCode: FACILITY_CODE, operation: 'listUnits' } as const;
    fms.setFault('slow', scope);
    fms.updateUnit(FACILITY_CODE, '104', { daysPastDue: 13 });
    fms.updateUnit(FACILITY_CODE, '101', { number: 'from-slow-poll' });
    await waitUntil(() => fms.faults.affectedRequestCount);
    await harness.postOverlock('104');

    // This releases the slow poll, and keeps later polls from repairing the unit.
    fms.setFault('down', scope);
    await waitUntil(() => harness.findUnit('from-slow-poll'));

    expect(await harness.findUnit('104')).toMatchObject({ overlocked: true });
  });
});

import { buildUnitCheck, buildWalkComplete, buildWalkStart } from '@tests/support/operations';
import { waitUntil } from '@tests/support/waitUntil';

import {
  FACILITY_CODE,
  FMS_TYPES,
  type FmsHarness,
  OTHER_FACILITY_CODE,
  startFmsHarness,
} from './fmsHarness';

const POLL_FAULTS = [
  'down',
  'slow',
  'rateLimited',
  'emptyBody',
  'malformedBody',
  'emptyList',
  'partialList',
] as const;

async function completeWalk(harness: FmsHarness) {
  const start = buildWalkStart();
  const { walkId } = start.payload;
  const unit = await harness.findUnit('101');
  return harness.replayOperations(
    start,
    buildUnitCheck(walkId, unit!.id),
    buildWalkComplete(walkId),
  );
}

describe.each(FMS_TYPES)('%s', (fmsType) => {
  describe.each(POLL_FAULTS)('with the fault %s at one facility', (fault) => {
    let harness: FmsHarness;
    let duringFault: Awaited<ReturnType<typeof observeFault>>;

    async function observeFault() {
      const { fms } = harness;
      fms.setFault(fault, { facilityCode: FACILITY_CODE, operation: 'listUnits' });
      // A second poll proves that the first has ended; a slow poll is observed while it runs.
      await waitUntil(() => fms.faults.affectedRequestCount >= (fault === 'slow' ? 1 : 2));
      fms.markPaid(FACILITY_CODE, '104');
      fms.markPaid(OTHER_FACILITY_CODE, '104');
      await harness.waitForPoll(OTHER_FACILITY_CODE);
      return {
        units: await harness.listUnits(),
        otherFacilityUnit: await harness.findUnit('104', OTHER_FACILITY_CODE),
        walkStatuses: await completeWalk(harness),
      };
    }

    beforeAll(async () => {
      harness = await startFmsHarness(fmsType);
      duringFault = await observeFault();
      harness.fms.setFault(null);
      await harness.waitForPoll();
    });
    afterAll(() => harness.stack.stop());

    it('keeps every unit', () => {
      expect(duringFault.units).toHaveLength(11);
    });

    it('applies every item of a walk', () => {
      expect(duringFault.walkStatuses).toEqual(['applied', 'applied', 'applied']);
    });

    it('keeps updating the other facility', () => {
      expect(duringFault.otherFacilityUnit).toMatchObject({ delinquent: false });
    });

    it('imports the missed change afterwards', async () => {
      expect(await harness.findUnit('104')).toMatchObject({ delinquent: false });
    });

    it('logs neither a body nor the secret', () => {
      const forbiddenText = new RegExp(`${harness.fms.secret}|days_past_due|UnitName`);
      expect(harness.stack.backend.logs.join('\n')).not.toMatch(forbiddenText);
    });
  });
});

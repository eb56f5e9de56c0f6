import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { FACILITY_CODE, FMS_TYPES, type FmsHarness, startFmsHarness } from './fmsHarness';

describe.each(FMS_TYPES)('%s', (fmsType) => {
  let harness: FmsHarness;
  let response: Schemas['DelinquencyAction'];

  describe('a follow-up that is posted twice', () => {
    const note = '</Text> & "100%" 🔒';

    beforeAll(async () => {
      harness = await startFmsHarness(fmsType);
      const fields = { id: randomUUID(), type: 'visit', outcome: 'Will pay', note } as const;
      await harness.postFollowUp('104', fields);
      response = await harness.postFollowUp('104', fields);
    });
    afterAll(() => harness.stack.stop());

    it('is applied', () => {
      expect(response.fmsState).toBe('applied');
    });

    it('reaches the FMS once, with its text intact', () => {
      expect(harness.fms.getFacility(FACILITY_CODE).actions).toMatchObject([
        { type: 'visit', text: `Will pay\n${note}`, performedBy: 'Site Staff' },
      ]);
    });

    it('owns its note in the changes feed', async () => {
      expect((await harness.getChanges()).notes).toMatchObject([
        { text: note, owner: { type: 'delinquency', actionId: response.id } },
      ]);
    });
  });

  describe('a follow-up for a vacant unit', () => {
    beforeAll(async () => {
      harness = await startFmsHarness(fmsType);
    });
    afterAll(() => harness.stack.stop());

    it("is rejected with the FMS's message", async () => {
      expect(await harness.postFollowUp('103')).toMatchObject({
        fmsState: 'rejected',
        fmsMessage: 'This unit has no tenant.',
      });
    });
  });

  describe("a follow-up for which the FMS's response is lost", () => {
    beforeAll(async () => {
      harness = await startFmsHarness(fmsType);
      harness.fms.setFault('lostResponse', { operation: 'submitAction' });
      response = await harness.postFollowUp('104');
      await harness.waitForResolution();
    });
    afterAll(() => harness.stack.stop());

    it('is answered as pending', () => {
      expect(response.fmsState).toBe('pending');
    });

    it('is then logged without another request', async () => {
      expect(await harness.listAuditActions()).toEqual(['followUp.logged']);
    });

    it('is sent to the FMS once', () => {
      expect(harness.fms.faults.affectedRequestCount).toBe(1);
    });
  });
});

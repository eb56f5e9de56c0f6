import {
  FACILITY_CODE,
  FMS_TYPES,
  type FmsHarness,
  sampleUnits,
  startFmsHarness,
} from './fmsHarness';

describe.each(FMS_TYPES)('%s', (fmsType) => {
  let harness: FmsHarness;

  describe('after the first poll', () => {
    beforeAll(async () => {
      harness = await startFmsHarness(fmsType, sampleUnits);
    });
    afterAll(() => harness.stack.stop());

    it('has imported the facility with its support flags', async () => {
      expect((await harness.getChanges()).facility).toMatchObject({
        name: 'Cedar & <Park>',
        fmsType,
        timezone: 'America/Chicago',
        supportsOverlock: fmsType === 'fmsA',
        supportsDelinquency: true,
      });
    });

    it('lists every unit that is not deleted, with its facts, in walking order', async () => {
      const expectedUnits = sampleUnits
        .filter((unit) => !unit.deleted)
        .map(({ number, groupName, status, daysPastDue, overlocked, width, length }) => ({
          number,
          groupName,
          status,
          daysPastDue,
          overlocked,
          delinquent: daysPastDue > 0,
          size: `${width}x${length}`,
        }));
      expect(await harness.listUnits()).toMatchObject(expectedUnits);
    });

    it('keeps the facility version while nothing changes', async () => {
      const { facilityVersion } = await harness.getChanges();
      await harness.waitForPoll();
      expect((await harness.getChanges()).facilityVersion).toBe(facilityVersion);
    });
  });

  describe('after changes in the FMS', () => {
    let renamedUnitId: string | undefined;

    beforeAll(async () => {
      harness = await startFmsHarness(fmsType);
      renamedUnitId = (await harness.findUnit('105'))?.id;
      const { fms } = harness;
      fms.markPaid(FACILITY_CODE, '104');
      fms.deleteUnit(FACILITY_CODE, '102');
      fms.updateUnit(FACILITY_CODE, '107', { deleted: false });
      fms.updateUnit(FACILITY_CODE, '105', { number: '0105' });
      fms.updateUnit(FACILITY_CODE, '112', { walkOrder: 1 });
      fms.addUnit(FACILITY_CODE, {
        ...fms.getUnit(FACILITY_CODE, '101'),
        number: '201',
        groupName: 'B',
        groupOrder: 2,
      });
      await harness.waitForPoll();
    });
    afterAll(() => harness.stack.stop());

    it('no longer shows a paid unit as delinquent', async () => {
      expect(await harness.findUnit('104')).toMatchObject({ delinquent: false, daysPastDue: 0 });
    });

    it('no longer lists a deleted unit', async () => {
      expect(await harness.findUnit('102')).toBeUndefined();
    });

    it('lists a restored unit', async () => {
      expect(await harness.findUnit('107')).toBeDefined();
    });

    it('keeps the id of a renamed unit', async () => {
      expect(await harness.findUnit('0105')).toMatchObject({ id: renamedUnitId });
    });

    it("follows the FMS's walk order", async () => {
      expect((await harness.listUnits())[0]?.number).toBe('112');
    });

    it('lists a new unit in its new group', async () => {
      expect(await harness.findUnit('201')).toMatchObject({ groupName: 'B' });
    });
  });
});

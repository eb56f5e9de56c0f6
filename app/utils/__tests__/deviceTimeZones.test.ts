import { execFileSync } from 'node:child_process';

// Jest's process.env is a copy, so TZ takes effect only in a new process.
const SCRIPT = `
  const dates = require(${JSON.stringify(require.resolve('../dates'))});
  console.log(JSON.stringify({
    deviceZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    phoenixTime: dates.formatTime('2027-03-14T09:30:00Z', 'America/Phoenix'),
    transitionTimes: ['07:59', '08:00'].map((time) =>
      dates.formatTime('2027-03-14T' + time + ':00Z', 'America/Chicago')),
    facilityDate: dates.getCalendarDate('2027-03-11T02:30:00Z', 'America/Chicago'),
    pickedDate: dates.fromLocalDate(new Date(2027, 2, 10, 18, 30)),
    pickerHour: dates.toLocalNoon('2027-03-14').getHours(),
  }));
`;

describe.each(['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland'])(
  'dates on a device in %s',
  (deviceZone) => {
    let results;

    beforeAll(() => {
      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
        env: { ...process.env, TZ: deviceZone },
      });
      results = JSON.parse(output.toString());
    });

    it('are computed in that zone', () => {
      expect(results.deviceZone).toBe(deviceZone);
    });

    it("show a Phoenix time that falls in Los Angeles's DST gap", () => {
      expect(results.phoenixTime).toBe('2:30 AM');
    });

    it("change offset at the facility's own DST transition", () => {
      expect(results.transitionTimes).toEqual(['1:59 AM', '3:00 AM']);
    });

    it("use the facility's calendar date", () => {
      expect(results.facilityDate).toBe('2027-03-10');
    });

    it('keep the date that was picked at 6:30 PM', () => {
      expect(results.pickedDate).toBe('2027-03-10');
    });

    it('give the date picker local noon', () => {
      expect(results.pickerHour).toBe(12);
    });
  },
);

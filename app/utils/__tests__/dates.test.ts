import {
  addCalendarDays,
  countDaysAgo,
  formatDuration,
  formatFullDate,
  formatRelativeCalendarDate,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  formatTimestamp,
  formatZoneAbbreviation,
  formatZoneName,
} from '../dates';

const CHICAGO = 'America/Chicago';
const NOW = '2027-01-08T15:00:00Z';

describe('formatTime', () => {
  it.each([
    ['2027-01-08T14:05:00Z', CHICAGO, '8:05 AM'],
    ['2027-01-08T06:00:00Z', CHICAGO, '12:00 AM'],
    ['2027-01-08T18:00:00Z', CHICAGO, '12:00 PM'],
    ['2027-01-08T14:05:00Z', 'UTC', '2:05 PM'],
    ['2027-01-08T14:05:00Z', 'America/St_Johns', '10:35 AM'],
  ])('formats %s in %s as %s', (instant, timeZone, expected) => {
    expect(formatTime(instant, timeZone)).toBe(expected);
  });
});

describe('formatTimestamp', () => {
  it.each([
    ['2027-01-08T14:05:00Z', '8:05 AM'],
    ['2027-01-08T05:59:00Z', 'Jan 7, 11:59 PM'],
    ['2026-12-30T14:05:00Z', 'Dec 30, 2026, 8:05 AM'],
  ])('formats %s as %s', (instant, expected) => {
    expect(formatTimestamp(instant, CHICAGO, NOW)).toBe(expected);
  });
});

describe('formatTimeRange', () => {
  it.each([
    ['2027-01-08T14:47:00Z', '8:05 – 8:47 AM'],
    ['2027-01-08T18:10:00Z', '8:05 AM – 12:10 PM'],
    ['2027-01-09T15:00:00Z', '8:05 AM – Jan 9, 9:00 AM'],
  ])('formats a range that ends at %s as %s', (end, expected) => {
    expect(formatTimeRange('2027-01-08T14:05:00Z', end, CHICAGO)).toBe(expected);
  });
});

describe('calendar days', () => {
  it('end at midnight in the given zone', () => {
    expect(formatRelativeDay('2027-01-08T05:59:00Z', CHICAGO, NOW)).toBe('Yesterday');
  });

  it('are counted across a DST change', () => {
    expect(countDaysAgo('2027-03-13T18:00:00Z', CHICAGO, '2027-03-15T05:30:00Z')).toBe(2);
  });

  it('are added across the end of a year', () => {
    expect(addCalendarDays('2026-12-31', 1)).toBe('2027-01-01');
  });

  it('include the year in a full date', () => {
    expect(formatFullDate('2027-01-01T03:00:00Z', CHICAGO)).toBe('Dec 31, 2026');
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-04', 'Jan 4'],
  ])('name %s as %s', (date, expected) => {
    expect(formatRelativeCalendarDate(date, '2027-01-08')).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [-5, 'under a minute'],
    [1, '1 minute'],
    [60, '1 hour'],
    [125, '2 hours 5 minutes'],
    [3000, '2 days'],
  ])('formats %i minutes as %s', (minuteCount, expected) => {
    expect(formatDuration(0, minuteCount * 60_000)).toBe(expected);
  });
});

describe('zone names', () => {
  it('abbreviates the offset in effect at the instant', () => {
    expect(formatZoneAbbreviation('2027-07-01T12:00:00Z', CHICAGO)).toBe('CDT');
  });

  it('omits "Standard" from the long name', () => {
    expect(formatZoneName(NOW, CHICAGO)).toBe('Central Time');
  });
});

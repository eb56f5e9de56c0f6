import { formatWalkTimes } from '../walkTimes';

it.each([
  ['has not synced', null, '8:05 – 8:47 AM'],
  ['synced one minute later', '2027-01-08T14:48:00Z', '8:05 – 8:48 AM'],
  ['synced hours later', '2027-01-08T17:20:00Z', '8:05 – 8:47 AM · synced 11:20 AM'],
  ['synced the next day', '2027-01-09T17:20:00Z', '8:05 – 8:47 AM · synced Jan 9, 11:20 AM'],
  ['came from a clock that is ahead', '2027-01-08T14:30:00Z', '8:05 – 8:47 AM · synced 8:30 AM'],
])('formats the times of a walk that %s', (_, completedAt, expected) => {
  const walk = {
    startedAt: '2027-01-08T14:05:00Z',
    deviceCompletedAt: '2027-01-08T14:47:00Z',
    completedAt,
  };

  expect(formatWalkTimes(walk, 'America/Chicago')).toBe(expected);
});

import { isPaidButOverlocked, isPastDueWithoutOverlock } from '../overlockRules';

it.each([
  ['occupied', false, true, true],
  ['occupied', true, true, false],
  ['occupied', false, false, false],
  ['occupied', undefined, true, false],
  ['vacant', false, true, false],
] as const)(
  'isPaidButOverlocked is for %s, delinquent %s, overlocked %s: %s',
  (status, delinquent, overlocked, expected) => {
    expect(isPaidButOverlocked({ status, delinquent, overlocked })).toBe(expected);
  },
);

it.each([
  [true, false, true],
  [true, true, false],
  [false, false, false],
  [undefined, false, false],
])(
  'isPastDueWithoutOverlock is for delinquent %s, overlocked %s: %s',
  (delinquent, overlocked, expected) => {
    expect(isPastDueWithoutOverlock({ status: 'occupied', delinquent, overlocked })).toBe(expected);
  },
);

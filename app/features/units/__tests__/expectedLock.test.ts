import { buildUnit } from '@tests/support/builders';

import { getExpectedLock } from '../expectedLock';

it.each([
  ['occupied', false, false, 'tenantLock'],
  ['occupied', false, true, 'tenantLock'],
  ['occupied', true, true, 'tenantLockAndOverlock'],
  ['occupied', true, undefined, 'tenantLockAndOverlock'],
  ['occupied', true, false, 'paidStillOverlocked'],
  ['vacant', true, false, 'overlockOnly'],
  ['vacant', false, false, 'noTenantLock'],
  ['reserved', false, false, 'noTenantLock'],
  ['unrentable', false, false, 'noTenantLock'],
] as const)(
  'a unit with status %s, overlocked %s and delinquent %s has the lock %s',
  (status, overlocked, delinquent, expected) => {
    expect(getExpectedLock(buildUnit({ status, overlocked, delinquent }))).toBe(expected);
  },
);

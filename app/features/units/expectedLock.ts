import type { Schemas } from '@/api/types';
import { isPaidButOverlocked } from '@/features/delinquency/overlockRules';

export type ExpectedLock =
  'tenantLock' | 'tenantLockAndOverlock' | 'overlockOnly' | 'noTenantLock' | 'paidStillOverlocked';

export const EXPECTED_LOCK_LABELS: Record<ExpectedLock, string> = {
  tenantLock: 'Tenant lock',
  tenantLockAndOverlock: 'Tenant lock + overlock',
  overlockOnly: 'Overlock only',
  noTenantLock: 'No tenant lock',
  paidStillOverlocked: 'Paid up · overlock should come off',
};

/** The lock that the FMS record implies. */
export function getExpectedLock(unit: Schemas['Unit']): ExpectedLock {
  if (isPaidButOverlocked(unit)) return 'paidStillOverlocked';
  if (unit.status === 'occupied') return unit.overlocked ? 'tenantLockAndOverlock' : 'tenantLock';
  return unit.overlocked ? 'overlockOnly' : 'noTenantLock';
}

import type { ActionRequest, UnitRecord } from './types';

const GRACE_PERIOD_DAYS = 5;

function getOverlockRejection(unit: UnitRecord): string | null {
  if (unit.overlocked) return 'This unit is already overlocked.';
  if (unit.daysPastDue === 0) return 'Balance was paid in full today.';
  if (unit.daysPastDue <= GRACE_PERIOD_DAYS) {
    return `This tenant is still in the ${GRACE_PERIOD_DAYS}-day grace period.`;
  }
  return null;
}

/** Returns the message with which the FMS rejects the action, or null if it accepts it. */
export function getRejectionMessage(type: ActionRequest['type'], unit: UnitRecord): string | null {
  if (unit.deleted) return 'This unit no longer exists.';
  if (type === 'remove_overlock') return unit.overlocked ? null : 'This unit has no overlock.';
  if (unit.status !== 'occupied') return 'This unit has no tenant.';
  return type === 'overlock' ? getOverlockRejection(unit) : null;
}

import type { Schemas } from '@/api/types';

type LockFacts = Pick<Schemas['Unit'], 'status' | 'delinquent' | 'overlocked'>;

/** False without the delinquency permission, where `delinquent` is absent. */
export function isPaidButOverlocked(unit: LockFacts): boolean {
  return unit.status === 'occupied' && unit.overlocked && unit.delinquent === false;
}

export function isPastDueWithoutOverlock(unit: LockFacts): boolean {
  return unit.delinquent === true && !unit.overlocked;
}

export function isOverlockAction({ type }: Pick<Schemas['DelinquencyAction'], 'type'>): boolean {
  return type === 'overlock' || type === 'removeOverlock';
}

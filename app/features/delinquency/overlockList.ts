import type { Schemas } from '@/api/types';

import { isPaidButOverlocked, isPastDueWithoutOverlock } from './overlockRules';

type Unit = Schemas['Unit'];

export interface OverlockListItem {
  unit: Unit;
  /** Set on the first unit of a section. */
  sectionTitle: string | undefined;
  isLastInSection: boolean;
}

function buildSection(title: string, units: readonly Unit[]): OverlockListItem[] {
  return units.map((unit, index) => ({
    unit,
    sectionTitle: index === 0 ? `${title} · ${units.length}` : undefined,
    isLastInSection: index === units.length - 1,
  }));
}

/** Each section keeps the order of `units`. */
export function buildOverlockList(units: readonly Unit[]): OverlockListItem[] {
  return [
    ...buildSection('Paid up, still overlocked', units.filter(isPaidButOverlocked)),
    ...buildSection('Past due, no overlock', units.filter(isPastDueWithoutOverlock)),
  ];
}

/** "5 to review · 2 to remove". */
export function formatOverlockSummary(units: readonly Unit[]): string {
  const reviewCount = units.filter(isPastDueWithoutOverlock).length;
  const removalCount = units.filter(isPaidButOverlocked).length;
  const parts = [
    reviewCount > 0 && `${reviewCount} to review`,
    removalCount > 0 && `${removalCount} to remove`,
  ];
  return parts.filter(Boolean).join(' · ') || 'Nothing to change';
}

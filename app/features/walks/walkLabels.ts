import type { Schemas } from '@/api/types';
import { CHECK_RESULT_LABELS } from '@/features/units/unitLabels';

export const WALK_TYPE_LABELS: Record<Schemas['WalkType'], string> = {
  full: 'Full walkthrough',
  checklist: 'Checklist walk',
};

/** The checklist's name, or "Full walkthrough". */
export function formatWalkTitle(walk: Pick<Schemas['Walk'], 'type' | 'templateName'>): string {
  return walk.templateName ?? WALK_TYPE_LABELS[walk.type];
}

export const OK_BUTTON_LABELS: Record<Schemas['WalkType'], string> = {
  full: 'OK',
  checklist: 'All pass',
};

/** "Unit 305: OK." */
export function formatUnitResult(unit: Schemas['Unit'], result: Schemas['CheckResult']): string {
  return `Unit ${unit.number}: ${CHECK_RESULT_LABELS[result]}.`;
}

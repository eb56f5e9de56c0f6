import type { Schemas } from '@/api/types';

import type { CheckValues } from '../checkRules';
import type { CurrentCheck } from './useCheckEditor';

/** The props of a component that edits one unit's check. */
export interface CheckProps {
  walk: Schemas['Walk'];
  unit: Schemas['Unit'];
  check: CurrentCheck;
  onChange: (check: CheckValues) => void;
}

/** Identifies a check to the photo and note components. */
export function getOwnerProps(
  walk: Schemas['Walk'],
  unit: Schemas['Unit'],
): { owner: Schemas['Owner']; ownerLabel: string } {
  return {
    owner: { type: 'unitCheck', walkId: walk.id, unitId: unit.id },
    ownerLabel: `Unit ${unit.number}`,
  };
}

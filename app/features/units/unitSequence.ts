import type { Schemas } from '@/api/types';
import { isGroupInScope } from '@/features/walks/walkScope';
import { findFromIndex } from '@/utils/arrays';

import {
  createUnitPredicate,
  type GetCheckResult,
  NO_FILTERS,
  type UnitFilters,
} from './unitFilters';

/** Describes the list that Unit detail steps through. */
export interface UnitSequence {
  /** Empty means every group. */
  groupIds: string[];
  filters: UnitFilters;
  isReversed: boolean;
}

export interface UnitNeighbors {
  previousUnit: Schemas['Unit'] | undefined;
  nextUnit: Schemas['Unit'] | undefined;
  nextUncheckedUnit: Schemas['Unit'] | undefined;
}

export const ALL_UNITS: UnitSequence = { groupIds: [], filters: NO_FILTERS, isReversed: false };

/** The unit `unitId` need not match the filters itself. */
export function findNeighbors(
  units: readonly Schemas['Unit'][],
  unitId: string,
  sequence: UnitSequence,
  getResult: GetCheckResult,
): UnitNeighbors {
  const matchesFilters = createUnitPredicate(sequence.filters, getResult);
  const isListed = (unit: Schemas['Unit']): boolean =>
    isGroupInScope(sequence, unit.groupId) && matchesFilters(unit);
  const index = units.findIndex((unit) => unit.id === unitId);
  const step = sequence.isReversed ? -1 : 1;
  return {
    previousUnit: findFromIndex(units, index - step, isListed, -step),
    nextUnit: findFromIndex(units, index + step, isListed, step),
    nextUncheckedUnit: findFromIndex(
      units,
      index + step,
      (unit) => isListed(unit) && getResult(unit) === 'unchecked',
      step,
    ),
  };
}

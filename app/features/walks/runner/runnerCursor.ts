import type { Schemas } from '@/api/types';
import type { ScrollAnchor } from '@/data';
import {
  createUnitPredicate,
  findUnitByNumber,
  type GetCheckResult,
  NO_FILTERS,
  type UnitFilters,
} from '@/features/units/unitFilters';
import { findFromIndex } from '@/utils/arrays';

type Unit = Schemas['Unit'];

export interface RunnerCursor {
  /** Every unit of the walk, in the walking direction. */
  orderedUnits: readonly Unit[];
  isReversed: boolean;
  filters: UnitFilters;
  /** The units that matched when `filters` were set. Checking a unit does not remove its row. */
  listedUnits: readonly Unit[];
  /** An index of `listedUnits`, or -1 at the end of the list. */
  currentIndex: number;
  /** Where the walk continues when filters are cleared. Setting filters does not change it. */
  positionUnitId: string | null;
}

export function getCurrentUnit(cursor: RunnerCursor): Unit | undefined {
  return cursor.listedUnits[cursor.currentIndex];
}

/** The index of the first unchecked listed unit from `startIndex`, or -1. */
function findUncheckedIndex(
  listedUnits: readonly Unit[],
  startIndex: number,
  getResult: GetCheckResult,
): number {
  const unit = findFromIndex(listedUnits, startIndex, (each) => getResult(each) === 'unchecked');
  return unit ? listedUnits.indexOf(unit, startIndex) : -1;
}

/** The first unchecked listed unit from the position onward or, failing that, from the start. */
function findResumeIndex(cursor: RunnerCursor, getResult: GetCheckResult): number {
  const { orderedUnits, listedUnits, positionUnitId } = cursor;
  let precedingCount = 0;
  for (const unit of orderedUnits) {
    if (unit.id === positionUnitId) break;
    if (unit === listedUnits[precedingCount]) precedingCount += 1;
  }
  const index = findUncheckedIndex(listedUnits, precedingCount, getResult);
  return index >= 0 ? index : findUncheckedIndex(listedUnits, 0, getResult);
}

function applyDirection(units: readonly Unit[], isReversed: boolean): readonly Unit[] {
  return isReversed ? [...units].reverse() : units;
}

function moveToIndex(cursor: RunnerCursor, currentIndex: number): RunnerCursor {
  const positionUnitId = cursor.listedUnits[currentIndex]?.id ?? cursor.positionUnitId;
  return { ...cursor, currentIndex, positionUnitId };
}

export function createCursor(
  units: readonly Unit[],
  anchor: Pick<ScrollAnchor, 'isReversed' | 'currentUnitId'> | null,
  getResult: GetCheckResult,
): RunnerCursor {
  const isReversed = anchor?.isReversed ?? false;
  const orderedUnits = applyDirection(units, isReversed);
  const cursor = {
    orderedUnits,
    isReversed,
    filters: NO_FILTERS,
    listedUnits: orderedUnits,
    currentIndex: -1,
    positionUnitId: anchor?.currentUnitId ?? null,
  };
  return moveToIndex(cursor, findResumeIndex(cursor, getResult));
}

/** Clears the filters if they hide `unitId`. Ignores a `unitId` that is not in the walk. */
export function moveToUnit(cursor: RunnerCursor, unitId: string): RunnerCursor {
  if (getCurrentUnit(cursor)?.id === unitId) return moveToIndex(cursor, cursor.currentIndex);
  const unfiltered = { ...cursor, filters: NO_FILTERS, listedUnits: cursor.orderedUnits };
  for (const candidate of [cursor, unfiltered]) {
    const index = candidate.listedUnits.findIndex((unit) => unit.id === unitId);
    if (index >= 0) return moveToIndex(candidate, index);
  }
  return cursor;
}

/** Does nothing if `unitId` is ahead of the current unit. */
export function moveBackToUnit(cursor: RunnerCursor, unitId: string): RunnerCursor {
  const moved = moveToUnit(cursor, unitId);
  return cursor.currentIndex < 0 || moved.currentIndex < cursor.currentIndex ? moved : cursor;
}

/** Moves to the group's first unchecked unit, or to its first unit if all are checked. */
export function moveToGroup(
  cursor: RunnerCursor,
  groupId: string,
  getResult: GetCheckResult,
): RunnerCursor {
  const groupUnits = cursor.listedUnits.filter((unit) => unit.groupId === groupId);
  const target = groupUnits.find((unit) => getResult(unit) === 'unchecked') ?? groupUnits[0];
  return target ? moveToUnit(cursor, target.id) : cursor;
}

export function moveToNextUnchecked(cursor: RunnerCursor, getResult: GetCheckResult): RunnerCursor {
  const { listedUnits, currentIndex } = cursor;
  return moveToIndex(cursor, findUncheckedIndex(listedUnits, currentIndex + 1, getResult));
}

/** A unit whose number equals `filters.query` becomes current, even if it is checked. */
export function applyFilters(
  cursor: RunnerCursor,
  filters: UnitFilters,
  getResult: GetCheckResult,
): RunnerCursor {
  const listedUnits = cursor.orderedUnits.filter(createUnitPredicate(filters, getResult));
  const filtered = { ...cursor, filters, listedUnits };
  const exactMatch = filters.query ? findUnitByNumber(listedUnits, filters.query) : undefined;
  const currentIndex = exactMatch
    ? listedUnits.indexOf(exactMatch)
    : findResumeIndex(filtered, getResult);
  return { ...filtered, currentIndex };
}

/** Keeps the current unit, except at either end of the list, where it restarts from the new top. */
export function reverseDirection(cursor: RunnerCursor, getResult: GetCheckResult): RunnerCursor {
  const orderedUnits = applyDirection(cursor.orderedUnits, true);
  const listedUnits = applyDirection(cursor.listedUnits, true);
  return moveToIndex(
    { ...cursor, isReversed: !cursor.isReversed, orderedUnits, listedUnits },
    cursor.currentIndex > 0
      ? listedUnits.length - 1 - cursor.currentIndex
      : findUncheckedIndex(listedUnits, 0, getResult),
  );
}

/** Takes `units` from a pull. A listed unit stays listed even if it no longer matches. */
export function replaceUnits(
  cursor: RunnerCursor,
  units: readonly Unit[],
  getResult: GetCheckResult,
): RunnerCursor {
  const listedIds = new Set(cursor.listedUnits.map((unit) => unit.id));
  const matchesFilters = createUnitPredicate(cursor.filters, getResult);
  const orderedUnits = applyDirection(units, cursor.isReversed);
  const listedUnits = orderedUnits.filter((unit) => listedIds.has(unit.id) || matchesFilters(unit));
  const replaced = { ...cursor, orderedUnits, listedUnits };

  const currentUnitId = getCurrentUnit(cursor)?.id;
  const currentIndex = listedUnits.findIndex((unit) => unit.id === currentUnitId);
  const isAtEnd = currentUnitId === undefined && listedIds.size > 0;
  if (currentIndex >= 0 || isAtEnd) return { ...replaced, currentIndex };

  const remainingIds = new Set(listedUnits.map((unit) => unit.id));
  const successor = findFromIndex(cursor.listedUnits, cursor.currentIndex, (unit) =>
    remainingIds.has(unit.id),
  );
  const moved = { ...replaced, positionUnitId: successor?.id ?? cursor.positionUnitId };
  return moveToIndex(moved, findResumeIndex(moved, getResult));
}

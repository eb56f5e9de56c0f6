import type { Schemas } from '@/api/types';
import { normalizeSearchText } from '@/utils/search';

export interface UnitFilters {
  query: string;
  /** Empty means every status. */
  statuses: readonly Schemas['UnitStatus'][];
  isDelinquent: boolean;
  isOverlocked: boolean;
  isUnchecked: boolean;
  hasIssue: boolean;
}

/** Returns undefined for a unit outside the walk. */
export type GetCheckResult = (unit: Schemas['Unit']) => Schemas['CheckResult'] | undefined;

export const NO_FILTERS: UnitFilters = {
  query: '',
  statuses: [],
  isDelinquent: false,
  isOverlocked: false,
  isUnchecked: false,
  hasIssue: false,
};

export function hasActiveFilters({ query, statuses, ...flags }: UnitFilters): boolean {
  return (
    normalizeSearchText(query) !== '' || statuses.length > 0 || Object.values(flags).includes(true)
  );
}

/** Filters combine with AND, and statuses with OR. */
export function createUnitPredicate(
  filters: UnitFilters,
  getResult: GetCheckResult,
): (unit: Schemas['Unit']) => boolean {
  const query = normalizeSearchText(filters.query);
  return (unit) =>
    (filters.statuses.length === 0 || filters.statuses.includes(unit.status)) &&
    (!filters.isDelinquent || unit.delinquent === true) &&
    (!filters.isOverlocked || unit.overlocked) &&
    (!filters.isUnchecked || getResult(unit) === 'unchecked') &&
    (!filters.hasIssue || getResult(unit) === 'issue') &&
    (query === '' || normalizeSearchText(unit.number).includes(query));
}

export function findUnitByNumber(
  units: readonly Schemas['Unit'][],
  query: string,
): Schemas['Unit'] | undefined {
  const number = normalizeSearchText(query);
  return units.find((unit) => normalizeSearchText(unit.number) === number);
}

import type { Schemas } from '@/api/types';
import type { WalkChecks } from '@/data';

/** An empty `groupIds` means every group. */
type WalkScope = Pick<Schemas['Walk'], 'groupIds'>;

export function isGroupInScope({ groupIds }: WalkScope, groupId: string): boolean {
  return groupIds.length === 0 || groupIds.includes(groupId);
}

export function getUnitsInScope(
  { groupIds }: WalkScope,
  units: readonly Schemas['Unit'][],
): readonly Schemas['Unit'][] {
  const scope = new Set(groupIds);
  return scope.size === 0 ? units : units.filter((unit) => scope.has(unit.groupId));
}

/** Uses the groups' counts, which include units that are not downloaded yet. */
export function countUnitsInScope(
  scope: WalkScope,
  groups: readonly Schemas['UnitGroup'][],
): number {
  return groups
    .filter((group) => isGroupInScope(scope, group.id))
    .reduce((unitCount, group) => unitCount + group.unitCount, 0);
}

/** Undefined for a unit outside `scope`. */
export function getUnitResult(
  scope: WalkScope,
  checks: WalkChecks | undefined,
  unit: Schemas['Unit'],
): Schemas['CheckResult'] | undefined {
  if (!isGroupInScope(scope, unit.groupId)) return undefined;
  return checks?.byUnitId.get(unit.id)?.result ?? 'unchecked';
}

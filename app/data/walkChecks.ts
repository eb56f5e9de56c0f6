import { replaceEqualDeep } from '@tanstack/react-query';

import { JSON_LIST } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';
import { selectRecords } from '@/sync/cache/records';
import { selectEntries } from '@/sync/outbox/outboxTable';
import { resolveWalkId } from '@/sync/outbox/startedWalks';
import { type LocalCheck, overlayChecks } from '@/sync/overlay/checks';

/**
 * The counts cover the cached units in the walk's scope. The maps are updated in place, so that a
 * check costs the same at any facility size; only this wrapper changes its identity.
 */
export interface WalkChecks {
  byUnitId: ReadonlyMap<string, LocalCheck>;
  /** Units whose result is OK or issue. */
  checkedCount: number;
  issueCount: number;
  checkedCountByGroupId: ReadonlyMap<string, number>;
}

export interface WalkChecksState extends WalkChecks {
  byUnitId: Map<string, LocalCheck>;
  checkedCountByGroupId: Map<string, number>;
  /** The units in scope. */
  groupIdByUnitId: ReadonlyMap<string, string>;
}

/** Reads the checks of `unitIds`, or of the whole walk. */
export async function readChecks(
  sql: SqlConnection,
  walkId: string,
  unitIds?: readonly string[],
): Promise<Map<string, LocalCheck>> {
  const filter = unitIds
    ? {
        where: `walk_id = ? AND unit_id IN ${JSON_LIST}`,
        params: [walkId, JSON.stringify(unitIds)],
      }
    : { where: 'walk_id = ?', params: [walkId] };
  const entries = await selectEntries(sql, filter);
  return overlayChecks(
    await selectRecords(sql, 'unit_checks', filter),
    entries.filter((entry) => entry.kind === 'unit.check'),
  );
}

async function readUnitsInScope(sql: SqlConnection, walkId: string): Promise<Map<string, string>> {
  const units = await sql.getAllAsync<{ id: string; groupId: string }>(
    `WITH walk AS (
       SELECT facility_id, data -> 'groupIds' AS group_ids FROM walks WHERE id = ?
       UNION ALL
       SELECT facility_id, payload -> 'groupIds' FROM outbox
       WHERE walk_id = ? AND unit_id IS NULL AND kind = 'walk.start'
       LIMIT 1)
     SELECT units.id, units.group_id AS groupId
     FROM walk JOIN units USING (facility_id)
     WHERE group_ids = '[]' OR group_id IN (SELECT value FROM json_each(group_ids))`,
    [walkId, walkId],
  );
  return new Map(units.map((unit) => [unit.id, unit.groupId]));
}

function adjustCounts(state: WalkChecksState, check: LocalCheck | undefined, step: 1 | -1): void {
  const groupId = check && state.groupIdByUnitId.get(check.unitId);
  if (!groupId || check.result === 'unchecked') return;
  state.checkedCount += step;
  if (check.result === 'issue') state.issueCount += step;
  state.checkedCountByGroupId.set(groupId, (state.checkedCountByGroupId.get(groupId) ?? 0) + step);
}

/** Replaces the entries of `unitIds` by those in `checks`; returns `state` if none differs. */
export function updateWalkChecks(
  state: WalkChecksState,
  unitIds: Iterable<string>,
  checks: ReadonlyMap<string, LocalCheck>,
): WalkChecksState {
  let nextState = state;
  for (const unitId of unitIds) {
    const previous = state.byUnitId.get(unitId);
    const check = replaceEqualDeep(previous, checks.get(unitId));
    if (check === previous) continue;
    if (nextState === state) nextState = { ...state };
    adjustCounts(nextState, previous, -1);
    adjustCounts(nextState, check, 1);
    if (check) state.byUnitId.set(unitId, check);
    else state.byUnitId.delete(unitId);
  }
  return nextState;
}

/** Checks that equal their entry in `previous` keep its identity. */
export async function readWalkChecks(
  sql: SqlConnection,
  requestedWalkId: string,
  previous?: WalkChecks,
): Promise<WalkChecksState> {
  const walkId = await resolveWalkId(sql, requestedWalkId);
  const state: WalkChecksState = {
    byUnitId: await readChecks(sql, walkId),
    checkedCount: 0,
    issueCount: 0,
    checkedCountByGroupId: new Map(),
    groupIdByUnitId: await readUnitsInScope(sql, walkId),
  };
  for (const [unitId, check] of state.byUnitId) {
    state.byUnitId.set(unitId, replaceEqualDeep(previous?.byUnitId.get(unitId), check));
    adjustCounts(state, check, 1);
  }
  return state;
}

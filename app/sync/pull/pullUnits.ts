import type { Schemas } from '@/api/types';
import { JSON_LIST, selectIds } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { upsertRecords } from '../cache/records';
import type { DataChange } from '../dataChange';
import type { ScrollAnchor } from '../scrollAnchors';
import type { SyncContext } from '../syncContext';

type UnitGroup = Schemas['UnitGroup'];

const UNIT_PAGE_SIZE = 50;
const CONCURRENT_GROUP_COUNT = 4;
const MAX_GROUP_ATTEMPTS = 3;
/** Readers reload the whole facility, so a long download publishes its progress only this often. */
const PUBLISH_INTERVAL_MS = 2_000;
const UNITS_CHANGE: DataChange = { topics: ['units', 'checks'] };

/** Splits `groups` into those before the anchor, the anchor's own and the later ones. */
function splitAtAnchor(groups: UnitGroup[], anchor: ScrollAnchor | null): UnitGroup[][] {
  const index = groups.findIndex(({ id }) => id === anchor?.groupId);
  if (index === -1) return [groups];
  return [groups.slice(0, index), groups.slice(index, index + 1), groups.slice(index + 1)];
}

async function saveGroupList(
  sql: SqlConnection,
  facilityId: string,
  groups: UnitGroup[],
): Promise<{ staleGroupIds: string[]; deletedGroupCount: number }> {
  const params = [facilityId, JSON.stringify(groups.map((group) => group.id))];
  await sql.runAsync(
    `DELETE FROM units WHERE facility_id = ? AND group_id NOT IN ${JSON_LIST}`,
    params,
  );
  const deletion = await sql.runAsync(
    `DELETE FROM unit_groups WHERE facility_id = ? AND id NOT IN ${JSON_LIST}`,
    params,
  );
  await upsertRecords(sql, 'unit_groups', facilityId, groups);
  const staleGroupIds = await selectIds(
    sql,
    "SELECT id FROM unit_groups WHERE facility_id = ? AND loaded_version IS NOT data ->> 'version'",
    [facilityId],
  );
  return { staleGroupIds, deletedGroupCount: deletion.changes };
}

/** Returns null if the group changed between two pages, which may then skip or repeat a unit. */
async function fetchGroupUnits(
  { api }: SyncContext,
  groupId: string,
): Promise<{ units: Schemas['Unit'][]; version: number } | null> {
  const units: Schemas['Unit'][] = [];
  let version: number | undefined;
  for (let page = 1; ; page += 1) {
    const response = await api.request('get', '/groups/{groupId}/units', {
      path: { groupId },
      query: { page, size: UNIT_PAGE_SIZE },
    });
    version ??= response.groupVersion;
    if (response.groupVersion !== version) return null;
    units.push(...response.units);
    if (!response.hasMore) return { units, version };
  }
}

async function pullGroup(context: SyncContext, { id, facilityId }: UnitGroup): Promise<void> {
  for (let attempt = 0; attempt < MAX_GROUP_ATTEMPTS; attempt += 1) {
    const group = await fetchGroupUnits(context, id);
    if (!group) continue;
    return context.database.write(async (sql) => {
      await sql.runAsync('DELETE FROM units WHERE facility_id = ? AND group_id = ?', [
        facilityId,
        id,
      ]);
      await upsertRecords(sql, 'units', facilityId, group.units);
      await sql.runAsync('UPDATE unit_groups SET loaded_version = ? WHERE id = ?', [
        group.version,
        id,
      ]);
    });
  }
  throw new Error(`group ${id} changed during each of ${MAX_GROUP_ATTEMPTS} downloads`);
}

/** Waits for every worker even after one fails, so that no download outlives its pull. */
async function runConcurrently(
  groups: UnitGroup[],
  processGroup: (group: UnitGroup) => Promise<void>,
): Promise<void> {
  const queue = [...groups];
  const workers = Array.from({ length: CONCURRENT_GROUP_COUNT }, async () => {
    for (let group = queue.shift(); group; group = queue.shift()) await processGroup(group);
  });
  await Promise.allSettled(workers);
  await Promise.all(workers);
}

/** Downloads the groups whose version differs from that of their cached units. */
export async function pullUnits(context: SyncContext, facilityId: string): Promise<void> {
  const { api, database, scrollAnchors } = context;
  const groups = await api.request('get', '/facilities/{facilityId}/groups', {
    path: { facilityId },
  });
  const { staleGroupIds, deletedGroupCount } = await database.write((sql) =>
    saveGroupList(sql, facilityId, groups),
  );
  if (staleGroupIds.length + deletedGroupCount === 0) return;

  let nextPublishTime = performance.now() + PUBLISH_INTERVAL_MS;
  async function publishProgress(): Promise<void> {
    if (performance.now() < nextPublishTime) return;
    nextPublishTime = Infinity;
    await context.onDataChange(UNITS_CHANGE);
    nextPublishTime = performance.now() + PUBLISH_INTERVAL_MS;
  }

  try {
    for (const phase of splitAtAnchor(groups, await scrollAnchors.load(facilityId))) {
      const staleGroups = phase.filter(({ id }) => staleGroupIds.includes(id));
      await runConcurrently(staleGroups, async (group) => {
        await pullGroup(context, group);
        await publishProgress();
      });
    }
  } finally {
    await context.onDataChange(UNITS_CHANGE);
  }
}

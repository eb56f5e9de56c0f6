import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { type SyncState, useWalks } from '@/data';
import { useLocalQuery } from '@/data/useLocalQuery';
import { readWalkChecks } from '@/data/walkChecks';
import type { SqlConnection } from '@/platform/types';

export type HistoryEntry = Schemas['WalkHistoryEntry'] & { syncState: SyncState };

async function readWalkCounts(
  sql: SqlConnection,
  walkIds: string[],
): Promise<Record<string, Schemas['WalkCounts']>> {
  const countsByWalkId: Record<string, Schemas['WalkCounts']> = {};
  for (const walkId of walkIds) {
    const { groupIdByUnitId, checkedCount, issueCount } = await readWalkChecks(sql, walkId);
    countsByWalkId[walkId] = { unitCount: groupIdByUnitId.size, checkedCount, issueCount };
  }
  return countsByWalkId;
}

/** The unsynced completed walks, and the facility's last walk, which a cached list may lack. */
export function useLocalEntries(): HistoryEntry[] {
  const { id: facilityId, lastWalk } = useFacility();
  const walks = (useWalks(facilityId).data ?? []).filter((walk) => walk.state === 'completed');
  const unsyncedIds = walks.filter((walk) => walk.syncState !== 'synced').map((walk) => walk.id);
  const countsByWalkId = useLocalQuery(['checks', 'walkCounts'], unsyncedIds, readWalkCounts).data;
  return walks.flatMap((walk) => {
    const counts = walk.id === lastWalk?.id ? lastWalk : countsByWalkId?.[walk.id];
    return counts ? [{ walk, counts, syncState: walk.syncState }] : [];
  });
}

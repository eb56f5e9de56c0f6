import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlConnection } from '@/platform/types';
import { filterByFacility, selectRecords } from '@/sync/cache/records';
import { selectEntriesOfKinds } from '@/sync/outbox/outboxTable';
import { findLatestStartedWalkId, resolveWalkId } from '@/sync/outbox/startedWalks';
import { type LocalWalk, overlayWalks } from '@/sync/overlay/walks';

import { type ReadContext, shareRecordsById, useLocalQuery } from './useLocalQuery';

export async function readWalks(
  sql: SqlConnection,
  facilityId: string,
  { user }: ReadContext,
): Promise<LocalWalk[]> {
  const filter = filterByFacility(facilityId);
  return overlayWalks(
    await selectRecords(sql, 'walks', filter),
    await selectEntriesOfKinds(sql, ['walk.start', 'walk.complete'], filter),
    user,
  );
}

/** Of several open walks, returns the one started here, else the one that arrived first. */
export async function readOpenWalk(
  sql: SqlConnection,
  facilityId: string,
  context: ReadContext,
): Promise<LocalWalk | null> {
  const openWalks = (await readWalks(sql, facilityId, context)).filter(
    (walk) => walk.state === 'inProgress' && walk.userId === context.user.id,
  );
  const startedId = await findLatestStartedWalkId(
    sql,
    openWalks.map((walk) => walk.id),
  );
  return openWalks.find((walk) => walk.id === startedId) ?? openWalks[0] ?? null;
}

/** Includes the facility's last completed walk, which may be a colleague's. */
export function useWalks(facilityId: string | undefined): UseQueryResult<LocalWalk[]> {
  return useLocalQuery(['walks', 'list'], facilityId, readWalks, {
    structuralSharing: shareRecordsById,
  });
}

export function useOpenWalk(facilityId: string | undefined): UseQueryResult<LocalWalk | null> {
  return useLocalQuery(['walks', 'open'], facilityId, readOpenWalk);
}

/** The result's `id` differs from `walkId` if the server joined that walk to another. */
export function useWalk(
  facilityId: string,
  walkId: string | undefined,
): UseQueryResult<LocalWalk | null> {
  return useLocalQuery(['walks', 'byId', facilityId], walkId, async (sql, id, context) => {
    const resolvedId = await resolveWalkId(sql, id);
    const walks = await readWalks(sql, facilityId, context);
    return walks.find((walk) => walk.id === resolvedId) ?? null;
  });
}

import type { UseQueryResult } from '@tanstack/react-query';

import type { SqlConnection } from '@/platform/types';
import { filterByFacility, selectRecords } from '@/sync/cache/records';
import { selectEntriesOfKinds } from '@/sync/outbox/outboxTable';
import { type LocalTask, overlayTasks } from '@/sync/overlay/tasks';

import { type ReadContext, shareRecordsById, useLocalQuery } from './useLocalQuery';

export async function readTasks(
  sql: SqlConnection,
  facilityId: string,
  { user }: ReadContext,
): Promise<LocalTask[]> {
  const filter = filterByFacility(facilityId);
  return overlayTasks(
    await selectRecords(sql, 'tasks', filter),
    await selectEntriesOfKinds(sql, ['task.create', 'task.complete'], filter),
    user,
  );
}

export function useTasks(facilityId: string | undefined): UseQueryResult<LocalTask[]> {
  return useLocalQuery(['tasks'], facilityId, readTasks, { structuralSharing: shareRecordsById });
}

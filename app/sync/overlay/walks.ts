import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { type Author, getSyncState, indexSyncedRecords, type Local } from './syncState';

/** A completed walk has no `completedAt` until the server's copy arrives. */
export type LocalWalk = Local<Schemas['Walk']>;

export function overlayWalks(
  cached: readonly Schemas['Walk'][],
  entries: readonly OutboxEntry<'walk.start' | 'walk.complete'>[],
  author: Author,
): LocalWalk[] {
  const walks = indexSyncedRecords(cached);
  for (const entry of entries) {
    const id = entry.payload.walkId;
    const walk = walks.get(id);
    if (entry.kind === 'walk.start' && !walk) {
      const { type, templateId, templateName, checklistItems, groupIds } = entry.payload;
      walks.set(id, {
        id,
        facilityId: entry.facilityId,
        userId: author.id,
        userName: author.name,
        type,
        templateId: templateId ?? null,
        templateName: templateName ?? null,
        checklistItems,
        groupIds,
        state: 'inProgress',
        isConflictCopy: false,
        startedAt: entry.deviceAt,
        completedAt: null,
        deviceCompletedAt: null,
        syncState: getSyncState(entry),
      });
    } else if (entry.kind === 'walk.complete' && walk?.state === 'inProgress') {
      const syncState = getSyncState(entry, walk.syncState);
      walks.set(id, { ...walk, state: 'completed', deviceCompletedAt: entry.deviceAt, syncState });
    }
  }
  return [...walks.values()];
}

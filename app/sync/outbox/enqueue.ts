import { deleteDraft } from '@/database/drafts';

import { commitChange } from '../commitChange';
import { getOperationsChange } from '../dataChange';
import type { SyncContext } from '../syncContext';
import { insertEntries } from './outboxTable';
import { getWalkId, insertStartedWalk, replaceWalkId, resolveWalkId } from './startedWalks';
import type { LocalOperation, NewOutboxEntry, OutboxOperation } from './types';

export interface EnqueueOptions {
  /** The drafts that these operations replace; they are deleted in the same transaction. */
  deleteDraftKeys?: readonly string[];
}

export function createEntry(
  { services }: SyncContext,
  facilityId: string,
  operation: LocalOperation,
  deviceAt = services.clock.now().toISOString(),
): NewOutboxEntry {
  return { ...operation, id: services.crypto.createUuid(), facilityId, deviceAt };
}

/** Commits the operations of one user action, all or none. */
export function enqueueOperations(
  context: SyncContext,
  facilityId: string,
  operations: readonly OutboxOperation[],
  { deleteDraftKeys = [] }: EnqueueOptions = {},
): Promise<void> {
  return commitChange(context, async (sql) => {
    const entries: NewOutboxEntry[] = [];
    for (const operation of operations) {
      if (operation.kind === 'walk.start') await insertStartedWalk(sql, operation.payload);
      const entry = createEntry(context, facilityId, operation);
      const walkId = getWalkId(entry);
      entries.push(walkId ? replaceWalkId(entry, await resolveWalkId(sql, walkId)) : entry);
    }
    await insertEntries(sql, entries);
    for (const key of deleteDraftKeys) await deleteDraft(sql, key);
    return { change: getOperationsChange(entries) };
  });
}

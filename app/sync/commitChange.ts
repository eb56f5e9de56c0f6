import type { SqlConnection } from '@/platform/types';
import { getPhotoPath, getThumbnailPath } from '@/utils/photoPaths';

import { type DataChange, getOperationsChange, mergeChanges } from './dataChange';
import { deleteSupersededFailures, readOutboxCounts } from './outbox/outboxTable';
import type { OutboxEntry } from './outbox/types';
import type { SyncContext } from './syncContext';

export interface TransactionOutcome {
  change: DataChange;
  deletedEntries?: readonly OutboxEntry[];
}

/** A photo's file is needed while an entry names it, and its thumbnail while the photo exists. */
async function findUnusedFiles(
  sql: SqlConnection,
  photoDirectory: string,
  deletedEntries: readonly OutboxEntry[],
): Promise<string[]> {
  const photoIds = deletedEntries.flatMap((entry) => entry.photoId ?? []);
  if (photoIds.length === 0) return [];
  const photos = await sql.getAllAsync<{ id: string; isCached: number }>(
    `SELECT DISTINCT value AS id, EXISTS (SELECT 1 FROM photos WHERE photos.id = value) AS isCached
     FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM outbox WHERE photo_id = value)`,
    [JSON.stringify(photoIds)],
  );
  return photos.flatMap(({ id, isCached }) => [
    getPhotoPath(photoDirectory, id),
    ...(isCached ? [] : [getThumbnailPath(photoDirectory, id)]),
  ]);
}

/**
 * Runs `transaction`, then updates the counts, the readers and the photo files. Rejects only if
 * nothing was committed, so that a caller never repeats a write that succeeded.
 */
export async function commitChange(
  context: SyncContext,
  transaction: (sql: SqlConnection) => Promise<TransactionOutcome>,
): Promise<void> {
  const { change, counts, unusedFiles } = await context.database.write(async (sql) => {
    const outcome = await transaction(sql);
    const deleted = [...(outcome.deletedEntries ?? []), ...(await deleteSupersededFailures(sql))];
    return {
      change: mergeChanges(outcome.change, getOperationsChange(deleted)),
      counts: await readOutboxCounts(sql),
      unusedFiles: await findUnusedFiles(sql, context.photoDirectory, deleted),
    };
  });
  context.store.setState(counts);
  await Promise.allSettled([context.onDataChange(change)]);
  await Promise.allSettled(unusedFiles.map((path) => context.services.files.deleteFile(path)));
}

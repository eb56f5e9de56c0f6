import { JSON_LIST } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { commitChange } from '../commitChange';
import { OUTBOX_CHANGE } from '../dataChange';
import type { SyncContext } from '../syncContext';
import { createEntry } from './enqueue';
import type { FailureGroup } from './failureGroups';
import { deleteEntries, filterByIds, insertEntries, selectEntries } from './outboxTable';
import type { OutboxEntry } from './types';

/** A failed `walk.start` and the failed items of its walk can only succeed together. */
function selectEntriesToRetry(sql: SqlConnection, group: FailureGroup): Promise<OutboxEntry[]> {
  const { where, params } = filterByIds(group.entries);
  return selectEntries(sql, {
    where: `state = 'failed' AND (${where} OR walk_id IN (
      SELECT walk_id FROM outbox WHERE kind = 'walk.start' AND state = 'failed' AND walk_id = ?))`,
    params: [...params, group.lead.walkId],
  });
}

/** The server stores each rejection under the item's id, so a retry needs a new one. */
export async function requeueEntries(
  context: SyncContext,
  sql: SqlConnection,
  entries: readonly OutboxEntry[],
): Promise<void> {
  const retries = entries.map(({ id }) => ({ id, newId: context.services.crypto.createUuid() }));
  await sql.runAsync(
    `UPDATE outbox
     SET id = retry.value ->> 'newId', state = 'pending', error_code = NULL, last_error = NULL
     FROM json_each(?) AS retry
     WHERE outbox.id = retry.value ->> 'id'`,
    [JSON.stringify(retries)],
  );
}

export function retryFailures(context: SyncContext, group: FailureGroup): Promise<void> {
  return commitChange(context, async (sql) => {
    await requeueEntries(context, sql, await selectEntriesToRetry(sql, group));
    return { change: OUTBOX_CHANGE };
  });
}

function deleteDependents(sql: SqlConnection, discarded: OutboxEntry[]): Promise<OutboxEntry[]> {
  const photos = discarded.filter(({ kind }) => kind === 'photo.add');
  const tasks = discarded.filter(({ kind }) => kind === 'task.create');
  return deleteEntries(sql, {
    where: `photo_id IN ${JSON_LIST} OR task_id IN ${JSON_LIST}`,
    params: [
      JSON.stringify(photos.map((entry) => entry.photoId)),
      JSON.stringify(tasks.map((entry) => entry.taskId)),
    ],
  });
}

export function discardFailures(context: SyncContext, group: FailureGroup): Promise<void> {
  return commitChange(context, async (sql) => {
    const discarded = await deleteEntries(sql, filterByIds(group.entries));
    const dependents = await deleteDependents(sql, discarded);
    // The server has the metadata of a discarded upload, and would wait for its bytes forever.
    const photoDeletions = discarded
      .filter((entry) => entry.kind === 'photo.upload')
      .map(({ facilityId, payload: { photoId, owner } }) =>
        createEntry(context, facilityId, { kind: 'photo.delete', payload: { photoId, owner } }),
      );
    await insertEntries(sql, photoDeletions);
    return { change: OUTBOX_CHANGE, deletedEntries: [...discarded, ...dependents] };
  });
}

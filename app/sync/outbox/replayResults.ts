import { isErrorDetail } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import type { SqlConnection } from '@/platform/types';

import { commitChange } from '../commitChange';
import { getOperationsChange, OUTBOX_CHANGE } from '../dataChange';
import type { SyncContext } from '../syncContext';
import { createEntry } from './enqueue';
import { requeueEntries } from './failureActions';
import {
  deleteEntries,
  filterByIds,
  insertEntries,
  markAcknowledged,
  markFailed,
  selectEntries,
} from './outboxTable';
import { redirectWalk } from './startedWalks';
import type { EntryFailure, OutboxEntry } from './types';

type ReplayResult = Schemas['ReplayResult'];

/** Returns the well-formed results that name an item of `request`. */
export function selectValidResults(
  request: Schemas['ReplayRequest'],
  response: Schemas['ReplayResponse'],
): ReplayResult[] {
  if (!Number.isInteger(response?.facilityVersion) || !Array.isArray(response.results)) return [];
  const itemIds = new Set(request.items.map((item) => item.id));
  return response.results.filter(
    (result) =>
      itemIds.has(result?.id) &&
      (result.status === 'applied' ||
        result.status === 'duplicate' ||
        (result.status === 'rejected' && isErrorDetail(result.error))),
  );
}

async function updateUploads(
  context: SyncContext,
  sql: SqlConnection,
  acknowledged: readonly OutboxEntry[],
): Promise<void> {
  for (const { kind, payload, facilityId, deviceAt } of acknowledged) {
    if (kind === 'photo.add') {
      const upload = createEntry(context, facilityId, { kind: 'photo.upload', payload }, deviceAt);
      await insertEntries(sql, [upload]);
    } else if (kind === 'photo.delete') {
      const where = "kind = 'photo.upload' AND photo_id = ?";
      await deleteEntries(sql, { where, params: [payload.photoId] });
    }
  }
}

/** Items that were in flight when their failed start was retried reached the server before it. */
async function requeuePrematureItems(
  context: SyncContext,
  sql: SqlConnection,
  start: OutboxEntry,
): Promise<OutboxEntry[]> {
  const where = "walk_id = ? AND state = 'failed' AND error_code = 'walk_not_found'";
  const entries = await selectEntries(sql, { where, params: [start.walkId] });
  await requeueEntries(context, sql, entries);
  return entries;
}

export function recordResults(
  context: SyncContext,
  results: readonly ReplayResult[],
  facilityVersion: number,
): Promise<void> {
  const accepted = results.filter((result) => result.status !== 'rejected');
  const failures = results.flatMap(({ id, status, error }) =>
    status === 'rejected' && error ? [{ id, ...error }] : [],
  );
  return commitChange(context, async (sql) => {
    // The user may have discarded or moved entries while their request was in progress.
    const acknowledged = await selectEntries(sql, filterByIds(accepted));
    const failed = await selectEntries(sql, filterByIds(failures));
    await markAcknowledged(sql, acknowledged, facilityVersion);
    await markFailed(sql, failures);
    await updateUploads(context, sql, acknowledged);

    const start = acknowledged.find((entry) => entry.kind === 'walk.start');
    const requeued = start ? await requeuePrematureItems(context, sql, start) : [];
    const serverWalkId = accepted.find((result) => result.id === start?.id)?.walkId;
    if (start && serverWalkId && serverWalkId !== start.payload.walkId) {
      await redirectWalk(sql, start.payload.walkId, serverWalkId);
      return { change: OUTBOX_CHANGE };
    }
    return { change: getOperationsChange([...acknowledged, ...failed, ...requeued]) };
  });
}

export function recordFailure(context: SyncContext, failure: EntryFailure): Promise<void> {
  return commitChange(context, async (sql) => {
    await markFailed(sql, [failure]);
    return { change: getOperationsChange(await selectEntries(sql, filterByIds([failure]))) };
  });
}

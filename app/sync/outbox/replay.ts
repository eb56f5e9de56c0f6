import { ApiError, type ApiRejection, isApiRejection } from '@/api/ApiError';
import type { Schemas } from '@/api/types';

import type { SyncContext } from '../syncContext';
import { MAX_BATCH_ITEMS, readNextBatch } from './batch';
import { incrementAttempts } from './outboxTable';
import { recordFailure, recordResults, selectValidResults } from './replayResults';

type Batch = Schemas['ReplayRequest'];

function isBodyRejection(error: unknown): error is ApiRejection {
  return isApiRejection(error) && [400, 413, 422].includes(error.status);
}

async function sendBatch(context: SyncContext, batch: Batch): Promise<void> {
  const response = await context.api.request('post', '/outbox/replay', { body: batch });
  const results = selectValidResults(batch, response);
  if (results.length > 0) await recordResults(context, results, response.facilityVersion);
  if (results.length < batch.items.length) {
    throw new Error(
      `replay returned ${results.length} valid results for ${batch.items.length} items`,
    );
  }
}

/**
 * Returns a function that replays pending items until none is left. It rejects on a temporary
 * fault, leaving the items pending.
 */
export function createReplayer(context: SyncContext): () => Promise<void> {
  const { database, store } = context;
  let itemLimit = MAX_BATCH_ITEMS;

  function readBatch(): Promise<Batch | null> {
    // Offline, one item probes the connection, so that a write costs the same with any backlog.
    return database.read((sql) => readNextBatch(sql, store.getState().isOffline ? 1 : itemLimit));
  }

  async function handleBatchError({ items }: Batch, error: unknown): Promise<void> {
    const [firstItem] = items;
    const isTimeout = error instanceof ApiError && error.failure === 'timeout';
    if (items.length > 1 && (isTimeout || isBodyRejection(error))) {
      itemLimit = Math.ceil(items.length / 2);
    }
    if (!isBodyRejection(error)) {
      await database.write((sql) => incrementAttempts(sql, items));
      throw error;
    }
    if (firstItem && items.length === 1) {
      await recordFailure(context, { id: firstItem.id, code: error.code, message: error.message });
      itemLimit = MAX_BATCH_ITEMS;
    }
  }

  return async function replayPendingItems(): Promise<void> {
    for (let batch = await readBatch(); batch; batch = await readBatch()) {
      try {
        await sendBatch(context, batch);
      } catch (error) {
        await handleBatchError(batch, error);
      }
    }
    itemLimit = MAX_BATCH_ITEMS;
  };
}

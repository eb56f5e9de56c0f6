import { QueryClient, type QueryKey } from '@tanstack/react-query';

import type { Database } from '@/database/database';
import type { CheckKey, DataChange, DataTopic } from '@/sync/dataChange';

import { readChecks, updateWalkChecks, type WalkChecksState } from './walkChecks';

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // SQLite needs no network, and its data goes stale only through `applyDataChange`.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A pending mutation whose screen has closed is polled at the interval of `gcTime`.
      mutations: { networkMode: 'always', gcTime: 250 },
    },
  });
  // A cached error would be thrown again, without a new read, when the error boundary retries.
  const queryCache = queryClient.getQueryCache();
  queryCache.subscribe(({ type, query }) => {
    const isUnobserved = type === 'observerRemoved' && query.getObserversCount() === 0;
    if (isUnobserved && query.state.status === 'error') queryCache.remove(query);
  });
  return queryClient;
}

/** A read in progress may predate the change, and would be reused or overwrite a newer value. */
async function waitForReads(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(queries.map((query) => query.fetch()));
}

async function reloadTopic(queryClient: QueryClient, topic: DataTopic): Promise<void> {
  await waitForReads(queryClient, [topic]);
  await queryClient.invalidateQueries({ queryKey: [topic] }, { cancelRefetch: false });
}

async function reloadChecks(
  queryClient: QueryClient,
  database: Database,
  checkKeys: readonly CheckKey[],
): Promise<void> {
  for (const walkId of new Set(checkKeys.map((key) => key.walkId))) {
    const queryKey = ['checks', walkId];
    await waitForReads(queryClient, queryKey);
    if (!queryClient.getQueryData(queryKey)) continue;
    // `setQueryData` would cancel the full reload that an invalidated query is waiting for.
    if (queryClient.getQueryState(queryKey)?.isInvalidated) {
      await queryClient.invalidateQueries({ queryKey });
      continue;
    }
    const unitIds = checkKeys.filter((key) => key.walkId === walkId).map((key) => key.unitId);
    const checks = await database.read((sql) => readChecks(sql, walkId, unitIds));
    queryClient.setQueryData<WalkChecksState>(
      queryKey,
      (state) => state && updateWalkChecks(state, unitIds, checks),
    );
  }
}

/** Resolves once the mounted SQLite queries that `change` touches hold the new data. */
export async function applyDataChange(
  queryClient: QueryClient,
  database: Database,
  { topics, checks = [] }: DataChange,
): Promise<void> {
  // These queries use the network, which a write or pull must not wait for.
  if (topics.includes('storedResponses'))
    void queryClient.resetQueries({ queryKey: ['responses'] });
  else if (topics.includes('responses')) void reloadTopic(queryClient, 'responses');

  const localTopics = topics.filter((topic) => topic !== 'responses');
  await Promise.all([
    ...localTopics.map((topic) => reloadTopic(queryClient, topic)),
    reloadChecks(queryClient, database, topics.includes('checks') ? [] : checks),
  ]);
}

import { hashKey, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ApiClient } from '@/api/client';
import { useUserData } from '@/context/UserDataContext';
import { selectJsonRow } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { useLocalQuery } from './useLocalQuery';

const RETAINED_RESPONSE_COUNT = 100;

interface ResponseOptions {
  facilityId: string;
  key: QueryKey;
  enabled?: boolean;
}

interface RequestState {
  error: Error | null;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

export interface CachedQueryResult<Data> extends RequestState {
  data: Data | undefined;
  /** True while there is neither data nor an error to show. */
  isLoading: boolean;
}

export interface CachedPagesResult<Page> extends CachedQueryResult<Page[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): Promise<unknown>;
}

async function storeResponse(
  sql: SqlConnection,
  facilityId: string,
  key: string,
  data: unknown,
): Promise<void> {
  await sql.runAsync('REPLACE INTO cached_responses (facility_id, key, data) VALUES (?, ?, ?)', [
    facilityId,
    key,
    JSON.stringify(data),
  ]);
  await sql.runAsync(
    `DELETE FROM cached_responses
     WHERE rowid IN (SELECT rowid FROM cached_responses ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [RETAINED_RESPONSE_COUNT],
  );
}

/** Stores `response`, and falls back to the stored copy while there is none. */
function useStoredResponse<Data>(
  { facilityId, key, enabled = true }: ResponseOptions,
  response: Data | undefined,
  { error, isFetching, refetch }: RequestState,
): CachedQueryResult<Data> {
  const { database } = useUserData();
  const storageKey = hashKey(key);
  const query = 'SELECT data FROM cached_responses WHERE facility_id = ? AND key = ?';
  const stored = useLocalQuery(
    ['storedResponses', facilityId],
    enabled ? storageKey : undefined,
    (sql) => selectJsonRow<Data>(sql, query, [facilityId, storageKey]),
    { gcTime: 0 },
  );

  useEffect(() => {
    if (response === undefined) return;
    // A failed write only costs the offline copy.
    database
      .write((sql) => storeResponse(sql, facilityId, storageKey, response))
      .catch(() => undefined);
  }, [database, facilityId, response, storageKey]);

  const data = response ?? stored.data ?? undefined;
  return {
    data,
    error: stored.isLoading ? null : error,
    isLoading: data === undefined && (stored.isLoading || isFetching),
    isFetching,
    refetch,
  };
}

/** An API read that shows its stored copy at once, and revalidates on mount. */
export function useCachedQuery<Data>(
  options: ResponseOptions & { fetch(api: ApiClient): Promise<Data> },
): CachedQueryResult<Data> {
  const { api } = useUserData();
  const request = useQuery({
    queryKey: ['responses', options.facilityId, ...options.key],
    queryFn: () => options.fetch(api),
    enabled: options.enabled,
    staleTime: 0,
  });
  return useStoredResponse(options, request.data, request);
}

/** `useCachedQuery` for a paged operation; `data` holds the pages loaded so far. */
export function useCachedPages<Page, Cursor = string>(
  options: ResponseOptions & {
    fetchPage(api: ApiClient, cursor: Cursor | undefined): Promise<Page>;
    getNextCursor(page: Page): Cursor | null | undefined;
  },
): CachedPagesResult<Page> {
  const { api } = useUserData();
  const request = useInfiniteQuery({
    queryKey: ['responses', options.facilityId, ...options.key],
    queryFn: ({ pageParam }) => options.fetchPage(api, pageParam as Cursor | undefined),
    initialPageParam: undefined as Cursor | undefined,
    getNextPageParam: (page: Page) => options.getNextCursor(page),
    enabled: options.enabled,
    staleTime: 0,
  });
  const { hasNextPage, isFetchingNextPage, fetchNextPage } = request;
  const result = useStoredResponse(options, request.data?.pages, request);
  return { ...result, hasNextPage, isFetchingNextPage, fetchNextPage };
}

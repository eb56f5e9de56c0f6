import {
  replaceEqualDeep,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type UserData, useUserData } from '@/context/UserDataContext';
import type { SqlConnection } from '@/platform/types';
import type { DataTopic } from '@/sync/dataChange';

export type ReadContext = Pick<UserData, 'user'>;

type LocalQueryOptions<Data, Selected> = Pick<
  UseQueryOptions<Data, Error, Selected>,
  'select' | 'gcTime' | 'structuralSharing'
>;

/**
 * Reads SQLite, and again after each change to the key's topic. `argument` completes the query
 * key; the query is disabled while it is undefined.
 */
export function useLocalQuery<Argument, Data, Selected = Data>(
  keyPrefix: readonly [DataTopic, ...string[]],
  argument: Argument | undefined,
  read: (sql: SqlConnection, argument: Argument, context: ReadContext) => Promise<Data>,
  options?: LocalQueryOptions<Data, Selected>,
): UseQueryResult<Selected> {
  const userData = useUserData();
  return useQuery({
    queryKey: [...keyPrefix, argument],
    queryFn:
      argument === undefined
        ? skipToken
        : () => userData.database.read((sql) => read(sql, argument, userData)),
    // With nothing to show, the error boundary offers a retry in place of an endless skeleton.
    throwOnError: (_, query) => query.state.data === undefined,
    ...options,
  });
}

/** Structural sharing by `id`; the default goes by index, which one insertion or deletion shifts. */
export function shareRecordsById(previous: unknown, next: unknown): unknown {
  if (!Array.isArray(previous) || !Array.isArray(next)) return replaceEqualDeep(previous, next);
  const previousById = new Map(previous.map((record: { id: string }) => [record.id, record]));
  const shared = next.map((record: { id: string }) =>
    replaceEqualDeep(previousById.get(record.id), record),
  );
  const isUnchanged =
    shared.length === previous.length &&
    shared.every((record, index) => record === previous[index]);
  return isUnchanged ? previous : shared;
}

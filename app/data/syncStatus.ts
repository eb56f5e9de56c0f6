import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useUserData } from '@/context/UserDataContext';
import { selectIds } from '@/database/queries';
import type { SyncStatus } from '@/store/syncStore';

import { useLocalQuery } from './useLocalQuery';

/** `select` must return a primitive or a field of the status, not a new object. */
export function useSyncStatus<Selected>(select: (status: SyncStatus) => Selected): Selected {
  return useStore(useUserData().store, select);
}

export function useFailedItemCount(walkId: string | undefined): UseQueryResult<number> {
  return useLocalQuery(['outbox', 'failedCount'], walkId, async (sql, id) => {
    // The unary plus makes SQLite use the index on state, which matches far fewer rows.
    const query = "SELECT id FROM outbox WHERE state = 'failed' AND +walk_id = ?";
    return (await selectIds(sql, query, [id])).length;
  });
}

/** For pull-to-refresh: `isRefreshing` covers only the refresh that the user asked for. */
export function useRefresh(): { isRefreshing: boolean; refresh: () => Promise<void> } {
  const { sync } = useUserData();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await sync.refresh();
    setIsRefreshing(false);
  }, [sync]);
  return { isRefreshing, refresh };
}

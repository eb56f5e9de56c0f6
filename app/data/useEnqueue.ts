import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useUserData } from '@/context/UserDataContext';
import type { SyncEngine } from '@/sync/SyncEngine';

import { getDraftQueryKey } from './useDraft';

/**
 * Returns the function that saves a user action. It resolves once the mounted queries show the
 * change, and rejects only if nothing was saved.
 */
export function useEnqueue(): SyncEngine['enqueue'] {
  const { sync } = useUserData();
  const queryClient = useQueryClient();
  return useCallback(
    async (facilityId, operations, options) => {
      await sync.enqueue(facilityId, operations, options);
      for (const key of options?.deleteDraftKeys ?? []) {
        queryClient.setQueryData(getDraftQueryKey(key), null);
      }
    },
    [queryClient, sync],
  );
}

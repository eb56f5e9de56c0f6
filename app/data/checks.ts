import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { LocalCheck } from '@/sync/overlay/checks';

import { useLocalQuery } from './useLocalQuery';
import { readWalkChecks, type WalkChecks } from './walkChecks';

/** Returns a getter for event handlers; it causes no render. */
export function useGetWalkChecks(walkId: string | undefined): () => WalkChecks | undefined {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.getQueryData(['checks', walkId]), [queryClient, walkId]);
}

/** With `select`, the caller renders again only when the selected value changes its identity. */
export function useWalkChecks<Selected = WalkChecks>(
  walkId: string | undefined,
  select?: (checks: WalkChecks) => Selected,
): UseQueryResult<Selected> {
  const getPrevious = useGetWalkChecks(walkId);
  return useLocalQuery<string, WalkChecks, Selected>(
    ['checks'],
    walkId,
    (sql, id) => readWalkChecks(sql, id, getPrevious()),
    { select, structuralSharing: false },
  );
}

export function useUnitCheck(walkId: string | undefined, unitId: string): LocalCheck | undefined {
  return useWalkChecks(walkId, (checks) => checks.byUnitId.get(unitId)).data;
}

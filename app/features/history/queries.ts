import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import {
  type CachedPagesResult,
  type CachedQueryResult,
  useCachedPages,
  useCachedQuery,
} from '@/data';

import type { HistoryFilters } from './historyFilters';

export function useHistoryPages(
  filters: HistoryFilters,
): CachedPagesResult<Schemas['WalkHistoryPage']> {
  const facilityId = useFacility().id;
  return useCachedPages({
    facilityId,
    key: ['walks', filters],
    fetchPage: (api, cursor: string | undefined) =>
      api.request('get', '/facilities/{facilityId}/walks', {
        path: { facilityId },
        query: { ...filters, cursor },
      }),
    getNextCursor: (page) => page.nextCursor,
  });
}

export function useCompletedWalk(
  walkId: string,
  enabled: boolean,
): CachedQueryResult<Schemas['CompletedWalk']> {
  return useCachedQuery({
    facilityId: useFacility().id,
    key: ['walk', walkId],
    fetch: (api) => api.request('get', '/walks/{walkId}', { path: { walkId } }),
    enabled,
  });
}

export function useAuditPages(
  walkId: string,
  enabled: boolean,
): CachedPagesResult<Schemas['AuditPage']> {
  return useCachedPages({
    facilityId: useFacility().id,
    key: ['audit', walkId],
    fetchPage: (api, cursor: number | undefined) =>
      api.request('get', '/walks/{walkId}/audit', { path: { walkId }, query: { cursor } }),
    getNextCursor: (page) => page.nextCursor,
    enabled,
  });
}

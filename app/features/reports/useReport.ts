import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import {
  type CachedQueryResult,
  type SyncState,
  useCachedQuery,
  useDelinquencyActions,
  useTasks,
  useUnits,
} from '@/data';
import { useLocalWalk } from '@/features/history/useLocalWalk';

import { buildLocalReport } from './localReport';

interface ReportState {
  /** The server's report, or the device's own until that has arrived. */
  report: Schemas['Report'] | undefined;
  syncState: SyncState | undefined;
  query: CachedQueryResult<Schemas['Report']>;
}

export function useReport(requestedWalkId: string): ReportState {
  const facility = useFacility();
  const { walkId, syncState, completedWalk, hasAllChecks } = useLocalWalk(requestedWalkId);
  const units = useUnits(facility.id).data;
  const tasks = useTasks(facility.id).data;
  const actions = useDelinquencyActions(facility.id).data;
  const query = useCachedQuery({
    facilityId: facility.id,
    key: ['report', walkId],
    fetch: (api) => api.request('get', '/walks/{walkId}/report', { path: { walkId } }),
    enabled: syncState === 'synced',
  });
  const hasLocalRecords = completedWalk && hasAllChecks && units && tasks && actions;
  const report =
    query.data ??
    (hasLocalRecords
      ? buildLocalReport({ facility, completedWalk, units, tasks, actions })
      : undefined);
  return { report, syncState, query };
}

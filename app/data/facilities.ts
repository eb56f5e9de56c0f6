import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { selectJsonRow } from '@/database/queries';
import { readFacilities, readPullState } from '@/sync/cache/facilityCache';

import { useLocalQuery } from './useLocalQuery';

export interface FacilityDownload {
  /** True once the whole facility has been downloaded. */
  isReadyOffline: boolean;
  pulledAt: string | null;
}

export function useFacilities(): UseQueryResult<Schemas['Facility'][]> {
  return useLocalQuery(['facilities'], null, readFacilities);
}

export function useFacilityDownload(
  facilityId: string | undefined,
): UseQueryResult<FacilityDownload> {
  return useLocalQuery(['pullState'], facilityId, async (sql, id) => {
    const pulledAt = (await readPullState(sql, id))?.pulledAt ?? null;
    return { isReadyOffline: pulledAt !== null, pulledAt };
  });
}

export function useChecklistTemplates(
  facilityId: string | undefined,
): UseQueryResult<Schemas['ChecklistTemplate'][]> {
  return useLocalQuery(['templates'], facilityId, async (sql, id) => {
    const query = 'SELECT data FROM checklist_templates WHERE facility_id = ?';
    return (await selectJsonRow<Schemas['ChecklistTemplate'][]>(sql, query, [id])) ?? [];
  });
}

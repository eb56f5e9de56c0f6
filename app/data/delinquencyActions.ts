import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { filterByFacility, selectRecords } from '@/sync/cache/records';

import { useLocalQuery } from './useLocalQuery';

export function useDelinquencyActions(
  facilityId: string | undefined,
): UseQueryResult<Schemas['DelinquencyAction'][]> {
  return useLocalQuery(['delinquencyActions'], facilityId, (sql, id) =>
    selectRecords(sql, 'delinquency_actions', filterByFacility(id)),
  );
}

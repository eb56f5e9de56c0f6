import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload, useGroups, useUnits } from '@/data';

export interface FacilityUnits {
  groups: readonly Schemas['UnitGroup'][];
  /** In walking order. */
  units: readonly Schemas['Unit'][];
}

/** Undefined until the cache holds a unit of the selected facility or its download has finished. */
export function useFacilityUnits(): FacilityUnits | undefined {
  const facility = useFacility();
  const isReadyOffline = useFacilityDownload(facility.id).data?.isReadyOffline;
  const groups = useGroups(facility.id).data;
  const units = useUnits(facility.id).data;
  return useMemo(
    () => (groups && units && (isReadyOffline || units.length > 0) ? { groups, units } : undefined),
    [groups, units, isReadyOffline],
  );
}

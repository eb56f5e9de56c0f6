import { useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { type LocalTask, useGroups, useTasks, useUnits } from '@/data';
import { useCurrentTime } from '@/context/useCurrentTime';
import { formatUnitLocation } from '@/features/units/unitLabels';
import { type CalendarDate, getCalendarDate } from '@/utils/dates';

import { sortTasks } from './taskList';

export interface UnitLookup {
  units: Schemas['Unit'][];
  isLoading: boolean;
  findUnit(unitId: string | null | undefined): Schemas['Unit'] | undefined;
  formatLocation(unit: Schemas['Unit']): string;
}

/** The current date at the facility. */
export function useToday(): CalendarDate {
  // Its value can be a minute old, so it only schedules the render that follows midnight.
  useCurrentTime();
  return getCalendarDate(useServices().clock.now(), useFacility().timezone);
}

export function useUnitLookup(): UnitLookup {
  const facilityId = useFacility().id;
  const units = useUnits(facilityId).data;
  const groups = useGroups(facilityId).data;

  return useMemo(() => {
    const unitsById = new Map(units?.map((unit) => [unit.id, unit]));
    const groupNames = new Map(groups?.map((group) => [group.id, group.name]));
    return {
      units: units ?? [],
      isLoading: units === undefined,
      findUnit: (unitId) => (unitId ? unitsById.get(unitId) : undefined),
      formatLocation: (unit) => formatUnitLocation(groupNames.get(unit.groupId), unit.size),
    };
  }, [units, groups]);
}

/** The unit's tasks, open ones first; undefined while loading. */
export function useUnitTasks(unitId: string): LocalTask[] | undefined {
  const tasks = useTasks(useFacility().id).data;
  return useMemo(
    () => tasks && sortTasks(tasks.filter((task) => task.unitId === unitId)),
    [tasks, unitId],
  );
}

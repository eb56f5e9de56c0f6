import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/types';
import { selectJsonRows } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { shareRecordsById, useLocalQuery } from './useLocalQuery';

export function readGroups(
  sql: SqlConnection,
  facilityId: string,
): Promise<Schemas['UnitGroup'][]> {
  const query = 'SELECT data FROM unit_groups WHERE facility_id = ? ORDER BY sort_order, id';
  return selectJsonRows(sql, query, [facilityId]);
}

/** Returns the whole facility in walking order. */
export function readUnits(sql: SqlConnection, facilityId: string): Promise<Schemas['Unit'][]> {
  return selectJsonRows(
    sql,
    `SELECT units.data
     FROM unit_groups
     JOIN units ON units.facility_id = unit_groups.facility_id AND units.group_id = unit_groups.id
     WHERE unit_groups.facility_id = ?
     ORDER BY unit_groups.sort_order, unit_groups.id, units.walk_order, units.id`,
    [facilityId],
  );
}

export function useGroups(facilityId: string | undefined): UseQueryResult<Schemas['UnitGroup'][]> {
  return useLocalQuery(['units', 'groups'], facilityId, readGroups, {
    structuralSharing: shareRecordsById,
  });
}

export function useUnits(facilityId: string | undefined): UseQueryResult<Schemas['Unit'][]> {
  return useLocalQuery(['units', 'list'], facilityId, readUnits, {
    structuralSharing: shareRecordsById,
  });
}

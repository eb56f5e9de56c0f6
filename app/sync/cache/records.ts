import type { Schemas } from '@/api/types';
import { selectJsonRows, type SqlFilter } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

interface RecordsByTable {
  unit_groups: Schemas['UnitGroup'];
  units: Schemas['Unit'];
  walks: Schemas['Walk'];
  unit_checks: Schemas['UnitCheck'];
  notes: Schemas['Note'];
  photos: Schemas['Photo'];
  tasks: Schemas['Task'];
  delinquency_actions: Schemas['DelinquencyAction'];
}

export function filterByFacility(facilityId: string): SqlFilter {
  return { where: 'facility_id = ?', params: [facilityId] };
}

/** Returns the matching records in the order in which they first arrived. */
export function selectRecords<Table extends keyof RecordsByTable>(
  sql: SqlConnection,
  table: Table,
  { where, params }: SqlFilter,
): Promise<RecordsByTable[Table][]> {
  return selectJsonRows(sql, `SELECT data FROM ${table} WHERE ${where} ORDER BY rowid`, params);
}

export async function upsertRecords<Table extends keyof RecordsByTable>(
  sql: SqlConnection,
  table: Table,
  facilityId: string,
  records: readonly RecordsByTable[Table][],
): Promise<void> {
  if (records.length === 0) return;
  await sql.runAsync(
    `INSERT INTO ${table} (id, facility_id, data)
     SELECT value ->> 'id', ?, value FROM json_each(?) ORDER BY key
     ON CONFLICT DO UPDATE SET facility_id = excluded.facility_id, data = excluded.data`,
    [facilityId, JSON.stringify(records)],
  );
}

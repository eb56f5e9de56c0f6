import type { Schemas } from '@/api/types';
import { selectJsonRows } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import { deleteEntries } from '../outbox/outboxTable';
import type { OutboxEntry } from '../outbox/types';

const FACILITY_TABLES = [
  'pull_states',
  'unit_groups',
  'units',
  'checklist_templates',
  'report_settings',
  'walks',
  'unit_checks',
  'notes',
  'photos',
  'tasks',
  'delinquency_actions',
  'cached_responses',
];

export interface PullState {
  cursor: string;
  version: number | null;
  unitsVersion: number | null;
  pulledAt: string | null;
}

export function readPullState(sql: SqlConnection, facilityId: string): Promise<PullState | null> {
  return sql.getFirstAsync<PullState>(
    `SELECT cursor, version, units_version AS unitsVersion, pulled_at AS pulledAt
     FROM pull_states
     WHERE facility_id = ?`,
    [facilityId],
  );
}

export async function readLatestPullTime(sql: SqlConnection): Promise<string | null> {
  const query = 'SELECT max(pulled_at) AS pulledAt FROM pull_states';
  const row = await sql.getFirstAsync<Pick<PullState, 'pulledAt'>>(query, []);
  return row?.pulledAt ?? null;
}

export function readFacilities(sql: SqlConnection): Promise<Schemas['Facility'][]> {
  const query = "SELECT data FROM facilities ORDER BY data ->> 'name' COLLATE NOCASE, id";
  return selectJsonRows(sql, query, []);
}

export async function upsertFacilities(
  sql: SqlConnection,
  facilities: readonly Schemas['Facility'][],
): Promise<void> {
  await sql.runAsync(
    "REPLACE INTO facilities (id, data) SELECT value ->> 'id', value FROM json_each(?)",
    [JSON.stringify(facilities)],
  );
}

async function deleteCachedRows(sql: SqlConnection, facilityId: string): Promise<void> {
  for (const table of FACILITY_TABLES) {
    await sql.runAsync(`DELETE FROM ${table} WHERE facility_id = ?`, [facilityId]);
  }
}

/** Prepares a first pull. Unconfirmed items are sent again, since the server may have lost them. */
export async function resetFacility(sql: SqlConnection, facilityId: string): Promise<void> {
  await deleteCachedRows(sql, facilityId);
  await sql.runAsync(
    "UPDATE outbox SET state = 'pending' WHERE state = 'acknowledged' AND facility_id = ?",
    [facilityId],
  );
}

/**
 * Deletes the cache of a facility that is no longer assigned. Unsent items stay; acknowledged ones
 * are deleted and returned, because no pull will confirm them.
 */
export async function deleteFacility(
  sql: SqlConnection,
  facilityId: string,
): Promise<OutboxEntry[]> {
  await sql.runAsync('DELETE FROM facilities WHERE id = ?', [facilityId]);
  await deleteCachedRows(sql, facilityId);
  const where = "state = 'acknowledged' AND facility_id = ?";
  return deleteEntries(sql, { where, params: [facilityId] });
}

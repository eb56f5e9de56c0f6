import { JSON_LIST, type SqlFilter } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';
import type { OutboxCounts } from '@/store/syncStore';

import type { EntryFailure, NewOutboxEntry, OutboxEntry, OutboxKind } from './types';

const ENTRY_COLUMNS = `id, facility_id AS facilityId, kind, payload, device_at AS deviceAt, state,
  attempts, error_code AS errorCode, last_error AS lastError, walk_id AS walkId,
  unit_id AS unitId, task_id AS taskId, photo_id AS photoId`;

async function queryEntries(
  sql: SqlConnection,
  query: string,
  params: SqlFilter['params'],
): Promise<OutboxEntry[]> {
  const rows = await sql.getAllAsync<{ payload: string }>(query, params);
  return rows.map((row) => ({ ...row, payload: JSON.parse(row.payload) }) as OutboxEntry);
}

/** Returns the matching entries in the order in which they were queued. */
export function selectEntries(
  sql: SqlConnection,
  { where, params }: SqlFilter,
  limit = -1,
): Promise<OutboxEntry[]> {
  const query = `SELECT ${ENTRY_COLUMNS} FROM outbox WHERE ${where} ORDER BY sequence LIMIT ?`;
  return queryEntries(sql, query, [...params, limit]);
}

export async function selectEntriesOfKinds<Kind extends OutboxKind>(
  sql: SqlConnection,
  kinds: readonly Kind[],
  { where, params }: SqlFilter,
): Promise<OutboxEntry<Kind>[]> {
  const entries = await selectEntries(sql, {
    where: `kind IN ${JSON_LIST} AND ${where}`,
    params: [JSON.stringify(kinds), ...params],
  });
  return entries as OutboxEntry<Kind>[];
}

/** Returns the deleted entries, in no particular order. */
export function deleteEntries(
  sql: SqlConnection,
  { where, params }: SqlFilter,
): Promise<OutboxEntry[]> {
  return queryEntries(sql, `DELETE FROM outbox WHERE ${where} RETURNING ${ENTRY_COLUMNS}`, params);
}

export function filterByIds(entries: readonly { id: string }[]): SqlFilter {
  return { where: `id IN ${JSON_LIST}`, params: [JSON.stringify(entries.map(({ id }) => id))] };
}

export async function insertEntries(
  sql: SqlConnection,
  entries: readonly NewOutboxEntry[],
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO outbox (id, facility_id, kind, payload, device_at)
     SELECT value ->> 'id', value ->> 'facilityId', value ->> 'kind', value -> 'payload',
       value ->> 'deviceAt'
     FROM json_each(?)
     ORDER BY key`,
    [JSON.stringify(entries)],
  );
}

export async function markAcknowledged(
  sql: SqlConnection,
  entries: readonly OutboxEntry[],
  facilityVersion: number,
): Promise<void> {
  const { where, params } = filterByIds(entries);
  await sql.runAsync(
    `UPDATE outbox SET state = 'acknowledged', acknowledged_version = ? WHERE ${where}`,
    [facilityVersion, ...params],
  );
}

export async function markFailed(
  sql: SqlConnection,
  failures: readonly EntryFailure[],
): Promise<void> {
  await sql.runAsync(
    `UPDATE outbox
     SET state = 'failed', attempts = attempts + 1, error_code = failure.value ->> 'code',
       last_error = failure.value ->> 'message'
     FROM json_each(?) AS failure
     WHERE outbox.id = failure.value ->> 'id'`,
    [JSON.stringify(failures)],
  );
}

export async function incrementAttempts(
  sql: SqlConnection,
  entries: readonly { id: string }[],
): Promise<void> {
  const { where, params } = filterByIds(entries);
  await sql.runAsync(`UPDATE outbox SET attempts = attempts + 1 WHERE ${where}`, params);
}

/** Deletes the failed entries that a later entry for the same record replaces. */
export function deleteSupersededFailures(sql: SqlConnection): Promise<OutboxEntry[]> {
  const hasLater = 'EXISTS (SELECT 1 FROM outbox AS later WHERE later.sequence > outbox.sequence';
  return deleteEntries(sql, {
    where: `state = 'failed' AND CASE
      WHEN kind = 'unit.check' THEN ${hasLater} AND +later.kind = 'unit.check'
        AND later.walk_id = outbox.walk_id AND later.unit_id = outbox.unit_id)
      WHEN kind = 'reportSetting.update' THEN ${hasLater} AND later.kind = 'reportSetting.update'
        AND later.facility_id = outbox.facility_id)
      ELSE ${hasLater} AND later.kind = 'photo.delete' AND later.photo_id = outbox.photo_id)
    END`,
    params: [],
  });
}

export async function readOutboxCounts(sql: SqlConnection): Promise<OutboxCounts> {
  const counts = await sql.getFirstAsync<OutboxCounts>(
    `SELECT
       total(item_count) FILTER (WHERE state = 'pending') AS pendingCount,
       total(item_count) FILTER (WHERE state = 'pending' AND kind = 'photo.upload')
         AS pendingUploadCount,
       total(item_count) FILTER (WHERE state = 'failed') AS failedCount
     FROM outbox_counts`,
    [],
  );
  return counts ?? { pendingCount: 0, pendingUploadCount: 0, failedCount: 0 };
}

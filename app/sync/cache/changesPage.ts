import type { Schemas } from '@/api/types';
import { JSON_LIST, selectIds } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import type { TransactionOutcome } from '../commitChange';
import { type DataChange, type DataTopic, FULL_CHANGE } from '../dataChange';
import { deleteEntries } from '../outbox/outboxTable';
import { upsertFacilities } from './facilityCache';
import { applyPermissionChange } from './permissionChange';
import { upsertRecords } from './records';

type ChangesPage = Schemas['ChangesPage'];

export const RETAINED_WALK_COUNT = 10;

async function saveRecords(sql: SqlConnection, page: ChangesPage): Promise<void> {
  const facilityId = page.facility.id;
  await upsertFacilities(sql, [page.facility]);
  await upsertRecords(sql, 'walks', facilityId, page.walks);
  await upsertRecords(sql, 'unit_checks', facilityId, page.unitChecks);
  await upsertRecords(sql, 'notes', facilityId, page.notes);
  await upsertRecords(sql, 'photos', facilityId, page.photos);
  await upsertRecords(sql, 'tasks', facilityId, page.tasks);
  await upsertRecords(sql, 'delinquency_actions', facilityId, page.delinquencyActions);
  await sql.runAsync(`DELETE FROM photos WHERE id IN ${JSON_LIST}`, [
    JSON.stringify(page.deletedPhotoIds),
  ]);
  const valuesByTable = {
    checklist_templates: page.checklistTemplates,
    report_settings: page.reportSetting,
  };
  for (const [table, value] of Object.entries(valuesByTable)) {
    if (!value) continue;
    await sql.runAsync(`REPLACE INTO ${table} (facility_id, data) VALUES (?, ?)`, [
      facilityId,
      JSON.stringify(value),
    ]);
  }
}

/** Keeps the cache from growing by a walk a day; history fetches older walks on demand. */
async function deleteOldWalks(sql: SqlConnection, facilityId: string): Promise<void> {
  const walkIds = await selectIds(
    sql,
    `DELETE FROM walks
     WHERE id IN (
       SELECT id FROM walks
       WHERE facility_id = ? AND data ->> 'state' = 'completed'
       ORDER BY data ->> 'completedAt' DESC
       LIMIT -1 OFFSET ?)
     AND NOT EXISTS (SELECT 1 FROM outbox WHERE walk_id = walks.id)
     RETURNING id`,
    [facilityId, RETAINED_WALK_COUNT],
  );
  for (const table of ['unit_checks', 'notes', 'photos']) {
    const statement = `DELETE FROM ${table} WHERE walk_id IN ${JSON_LIST}`;
    await sql.runAsync(statement, [JSON.stringify(walkIds)]);
  }
}

function getPageChange(page: ChangesPage): DataChange {
  if (page.permissionsChanged) return FULL_CHANGE;
  const topics: DataTopic[] = ['facilities'];
  if (page.checklistTemplates) topics.push('templates');
  if (page.walks.length > 0) topics.push('walks', 'checks', 'responses');
  if (page.notes.length + page.deletedPhotoIds.length > 0) topics.push('attachments');
  if (page.photos.length > 0) topics.push('attachments', 'responses');
  if (page.tasks.length > 0) topics.push('tasks');
  if (page.delinquencyActions.length > 0) topics.push('delinquencyActions');
  if (page.reportSetting) topics.push('reports');
  // Screens read the state of a send from the history and report responses.
  if (page.reportSends.length > 0) topics.push('responses');
  return { topics, checks: page.unitChecks };
}

/** Saves a page with its cursor, and deletes the acknowledged items that the cache now reflects. */
export async function saveChangesPage(
  sql: SqlConnection,
  page: ChangesPage,
): Promise<TransactionOutcome> {
  const facilityId = page.facility.id;
  const version = page.facilityVersion ?? null;
  if (page.permissionsChanged) await applyPermissionChange(sql, page.facility);
  await saveRecords(sql, page);
  await sql.runAsync(
    `INSERT INTO pull_states (facility_id, cursor, version) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET cursor = excluded.cursor, version = coalesce(excluded.version, version)`,
    [facilityId, page.cursor, version],
  );
  // Before the last page, version is NULL and the comparison matches no row.
  const deletedEntries = await deleteEntries(sql, {
    where: "state = 'acknowledged' AND facility_id = ? AND acknowledged_version <= ?",
    params: [facilityId, version],
  });
  if (page.walks.length > 0) await deleteOldWalks(sql, facilityId);
  return { change: getPageChange(page), deletedEntries };
}

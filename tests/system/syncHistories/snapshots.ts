import type { Schemas } from '@/api/types';
import { readNotes, readPhotos } from '@/data/attachments';
import { readReportSetting } from '@/data/reports';
import { readTasks } from '@/data/tasks';
import { readChecks } from '@/data/walkChecks';
import { readWalks } from '@/data/walks';
import type { Stack } from '@tests/support/stack';
import type { SyncClient } from '@tests/support/SyncClient';

/** One record, in a form that PostgreSQL and a device can both produce. */
export interface SnapshotRow {
  type: 'walk' | 'check' | 'note' | 'photo' | 'task' | 'reportSetting';
  /** For a check, the unit's id. */
  id: string;
  walkId: string | null;
  value: string | null;
}

export function readServerSnapshot(stack: Stack): Promise<SnapshotRow[]> {
  return stack.query<SnapshotRow>(
    `SELECT 'walk' AS type, id, id AS "walkId", state::text AS value FROM walks
     UNION ALL SELECT 'check', unit_id, walk_id, result::text FROM unit_checks
     UNION ALL SELECT 'note', id, walk_id, text FROM notes
     UNION ALL SELECT 'photo', id, walk_id, storage_path FROM photos WHERE deleted_at IS NULL
     UNION ALL SELECT 'task', id, NULL, state::text FROM tasks
     UNION ALL SELECT 'reportSetting', facility_id, NULL, recipients[1] FROM report_settings`,
  );
}

function getOwnerWalkId(owner: Schemas['Owner']): string | null {
  return owner.type === 'unitCheck' ? owner.walkId : null;
}

/** Reads what the device's screens would show. */
export async function readDeviceSnapshot(client: SyncClient): Promise<SnapshotRow[]> {
  const { facilityId } = client;
  const rows: SnapshotRow[] = [];
  const walks = await client.readLocal(readWalks, facilityId);
  for (const { id: walkId, state } of walks) {
    rows.push({ type: 'walk', id: walkId, walkId, value: state });
    for (const [id, check] of await client.storage.database.read((sql) =>
      readChecks(sql, walkId),
    )) {
      rows.push({ type: 'check', id, walkId, value: check.result });
    }
  }
  for (const scope of [{ facilityId }, ...walks.map(({ id }) => ({ walkId: id }))]) {
    for (const { id, owner, text } of await client.readLocal(readNotes, scope)) {
      rows.push({ type: 'note', id, walkId: getOwnerWalkId(owner), value: text });
    }
    for (const { id, owner, storagePath = null } of await client.readLocal(readPhotos, scope)) {
      rows.push({ type: 'photo', id, walkId: getOwnerWalkId(owner), value: storagePath });
    }
  }
  for (const { id, state } of await client.readLocal(readTasks, facilityId)) {
    rows.push({ type: 'task', id, walkId: null, value: state });
  }
  for (const value of (await client.readLocal(readReportSetting, facilityId)).recipients) {
    rows.push({ type: 'reportSetting', id: facilityId, walkId: null, value });
  }
  return rows;
}

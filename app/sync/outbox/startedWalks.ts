import type { Schemas } from '@/api/types';
import { JSON_LIST, selectIds, selectJsonRow } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';

import type { LocalOperation } from './types';

export async function insertStartedWalk(
  sql: SqlConnection,
  start: Schemas['WalkStart'],
): Promise<void> {
  await sql.runAsync(
    'INSERT OR IGNORE INTO started_walks (local_id, walk_id, start_payload) VALUES (?, ?, ?)',
    [start.walkId, start.walkId, JSON.stringify(start)],
  );
}

export function readStartPayload(
  sql: SqlConnection,
  walkId: string,
): Promise<Schemas['WalkStart'] | null> {
  const query = 'SELECT start_payload AS data FROM started_walks WHERE walk_id = ?';
  return selectJsonRow(sql, query, [walkId]);
}

/** Returns the one of `walkIds` that this device started last, if it started any. */
export async function findLatestStartedWalkId(
  sql: SqlConnection,
  walkIds: readonly string[],
): Promise<string | undefined> {
  const [walkId] = await selectIds(
    sql,
    `SELECT walk_id AS id FROM started_walks WHERE walk_id IN ${JSON_LIST} ORDER BY rowid DESC`,
    [JSON.stringify(walkIds)],
  );
  return walkId;
}

/** Returns the id under which the server knows the walk. A screen can still hold the old one. */
export async function resolveWalkId(sql: SqlConnection, walkId: string): Promise<string> {
  const query = 'SELECT walk_id AS id FROM started_walks WHERE local_id = ?';
  const [resolvedId] = await selectIds(sql, query, [walkId]);
  return resolvedId ?? walkId;
}

/** Redirects the queued and the future items of `localId` to the walk that the server joined. */
export async function redirectWalk(
  sql: SqlConnection,
  localId: string,
  walkId: string,
): Promise<void> {
  await sql.runAsync('UPDATE started_walks SET walk_id = ? WHERE walk_id = ?', [walkId, localId]);
  await sql.runAsync(
    `UPDATE outbox
     SET payload = json_replace(payload, '$.walkId', ?, '$.owner.walkId', ?)
     WHERE walk_id = ?`,
    [walkId, walkId, localId],
  );
}

export function getWalkId({ payload }: LocalOperation): string | null {
  const address = 'owner' in payload ? payload.owner : payload;
  return 'walkId' in address ? (address.walkId ?? null) : null;
}

/** Requires an operation for which `getWalkId` is not null. */
export function replaceWalkId<Operation extends LocalOperation>(
  operation: Operation,
  walkId: string,
): Operation {
  const { payload } = operation;
  const address = 'owner' in payload ? { owner: { ...payload.owner, walkId } } : { walkId };
  return { ...operation, payload: { ...payload, ...address } };
}

import type { Schemas } from '@/api/types';
import type { SqlConnection } from '@/platform/types';

import { selectEntries, selectEntriesOfKinds } from './outboxTable';
import type { OutboxEntry } from './types';

export const MAX_BATCH_ITEMS = 500;
export const MAX_BATCH_BYTES = 256_000;

const IS_REPLAYABLE = "state = 'pending' AND kind != 'photo.upload'";

/** An upper bound: UTF-8 needs at most three bytes for each UTF-16 code unit. */
function estimateJsonBytes(value: unknown): number {
  const json = JSON.stringify(value);
  return json.length + 2 * (json.match(/[^ -~]/g)?.length ?? 0);
}

function toReplayItem({ id, kind, deviceAt, payload }: OutboxEntry): Schemas['OutboxItem'] {
  return { id, kind, deviceAt, payload } as Schemas['OutboxItem'];
}

/**
 * The flag stops the server from joining this walk to an open one. It is also set while an earlier
 * walk's completion has failed, because that walk is then still open on the server.
 */
async function buildStartItem(
  sql: SqlConnection,
  start: OutboxEntry<'walk.start'>,
): Promise<Schemas['OutboxItem']> {
  const completions = await selectEntriesOfKinds(sql, ['walk.complete'], {
    where: "facility_id = ? AND (walk_id = ? OR state = 'failed')",
    params: [start.facilityId, start.walkId],
  });
  const payload = { ...start.payload, hasPendingCompletion: completions.length > 0 };
  return toReplayItem({ ...start, payload });
}

/**
 * Returns the oldest pending items of one facility, or null if there are none. `walk.start` goes
 * alone: it depends on the results before it, and its result can readdress the items after it.
 */
export async function readNextBatch(
  sql: SqlConnection,
  itemLimit: number,
): Promise<Schemas['ReplayRequest'] | null> {
  const [first] = await selectEntries(sql, { where: IS_REPLAYABLE, params: [] }, 1);
  if (!first) return null;
  const { facilityId } = first;
  if (first.kind === 'walk.start') return { facilityId, items: [await buildStartItem(sql, first)] };

  const filter = { where: `${IS_REPLAYABLE} AND facility_id = ?`, params: [facilityId] };
  const items: Schemas['OutboxItem'][] = [];
  let byteCount = estimateJsonBytes({ facilityId, items });
  for (const entry of await selectEntries(sql, filter, itemLimit)) {
    const item = toReplayItem(entry);
    byteCount += estimateJsonBytes(item) + ','.length;
    if (entry.kind === 'walk.start' || (items.length > 0 && byteCount > MAX_BATCH_BYTES)) break;
    items.push(item);
  }
  return { facilityId, items };
}

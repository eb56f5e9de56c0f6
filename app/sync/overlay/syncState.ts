import type { Schemas } from '@/api/types';

import type { OutboxState } from '../outbox/types';

export type SyncState = 'pending' | 'synced' | 'failed';

/** An API record as the user sees it, with the outbox applied. */
export type Local<ApiRecord> = ApiRecord & { syncState: SyncState };

export type Author = Pick<Schemas['User'], 'id' | 'name'>;

/** Returns the least advanced of `entry.state` and the state that the record had before it. */
export function getSyncState(
  entry: { state: OutboxState },
  previousState: SyncState = 'synced',
): SyncState {
  return entry.state === 'acknowledged' || previousState === 'failed' ? previousState : entry.state;
}

export function indexSyncedRecords<ApiRecord extends { id: string }>(
  records: readonly ApiRecord[],
): Map<string, Local<ApiRecord>> {
  return new Map(records.map((record) => [record.id, { ...record, syncState: 'synced' }]));
}

import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { getSyncState, type Local, type SyncState } from './syncState';

export type LocalCheck = Local<Omit<Schemas['UnitCheck'], 'id'>>;

/** An acknowledged item and the server's copy give equal values, so the pull renders nothing. */
function buildCheck(
  { walkId, unitId, result, issueReasons, itemResults }: Schemas['UnitCheckUpdate'],
  instant: string,
  syncState: SyncState,
): LocalCheck {
  const checkedAt = new Date(instant).toISOString();
  return { walkId, unitId, result, issueReasons, itemResults, checkedAt, syncState };
}

/** Returns the checks of one walk by unit id. */
export function overlayChecks(
  cached: readonly Schemas['UnitCheck'][],
  entries: readonly OutboxEntry<'unit.check'>[],
): Map<string, LocalCheck> {
  const checks = [
    ...cached.map((check) => buildCheck(check, check.checkedAt, 'synced')),
    ...entries.map((entry) => buildCheck(entry.payload, entry.deviceAt, getSyncState(entry))),
  ];
  return new Map(checks.map((check) => [check.unitId, check]));
}

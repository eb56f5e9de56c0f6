import type { FailureCode } from '@/api/errorMessages';
import type { SqlConnection } from '@/platform/types';

import { selectEntries } from './outboxTable';
import type { OutboxEntry, OutboxKind } from './types';

/** Failed entries with one cause, which the user resolves together. */
export interface FailureGroup {
  key: string;
  /** The group's first entry. */
  lead: OutboxEntry;
  entries: OutboxEntry[];
  canRetry: boolean;
  /** True if the walk is completed, or is unknown to the server and has no start to retry. */
  canSaveAsSeparateWalk: boolean;
}

export const WALK_CONTENT_KINDS: readonly OutboxKind[] = ['unit.check', 'note.add', 'photo.add'];

const WALK_FAILURE_CODES: readonly (FailureCode | null)[] = [
  'facility_not_assigned',
  'walk_not_found',
  'walk_completed',
];

const FINAL_FAILURE_CODES: readonly (FailureCode | null)[] = [
  'walk_completed',
  'task_completed',
  'file_missing',
];

function getGroupKey(entry: OutboxEntry, failedTaskIds: ReadonlySet<string | null>): string {
  if (failedTaskIds.has(entry.taskId)) return `task/${entry.taskId}`;
  const isWalkPart = WALK_CONTENT_KINDS.includes(entry.kind) || entry.kind === 'walk.complete';
  return entry.walkId && isWalkPart && WALK_FAILURE_CODES.includes(entry.errorCode)
    ? `walk/${entry.walkId}`
    : `entry/${entry.id}`;
}

function groupFailures(
  failed: readonly OutboxEntry[],
  unsentStarts: readonly OutboxEntry[],
): FailureGroup[] {
  const failedTaskIds = new Set(
    failed.filter(({ kind }) => kind === 'task.create').map((entry) => entry.taskId),
  );
  const unsentWalkIds = new Set(unsentStarts.map((entry) => entry.walkId));
  const groups = new Map<string, FailureGroup>();
  for (const entry of failed) {
    const key = getGroupKey(entry, failedTaskIds);
    const group = groups.get(key) ?? {
      key,
      lead: entry,
      entries: [],
      canRetry: false,
      canSaveAsSeparateWalk: false,
    };
    const isWalkUnavailable =
      entry.errorCode === 'walk_completed' ||
      (entry.errorCode === 'walk_not_found' && !unsentWalkIds.has(entry.walkId));
    group.canSaveAsSeparateWalk ||= isWalkUnavailable && WALK_CONTENT_KINDS.includes(entry.kind);
    group.canRetry ||= !FINAL_FAILURE_CODES.includes(entry.errorCode);
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export async function readFailureGroups(sql: SqlConnection): Promise<FailureGroup[]> {
  return groupFailures(
    await selectEntries(sql, { where: "state = 'failed'", params: [] }),
    await selectEntries(sql, {
      where: "kind = 'walk.start' AND state != 'acknowledged'",
      params: [],
    }),
  );
}

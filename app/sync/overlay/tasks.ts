import type { Schemas } from '@/api/types';

import type { OutboxEntry } from '../outbox/types';
import { type Author, getSyncState, indexSyncedRecords, type Local } from './syncState';

export type LocalTask = Local<Schemas['Task']>;

export function overlayTasks(
  cached: readonly Schemas['Task'][],
  entries: readonly OutboxEntry<'task.create' | 'task.complete'>[],
  author: Author,
): LocalTask[] {
  const tasks = indexSyncedRecords(cached);
  for (const entry of entries) {
    const task = tasks.get(entry.payload.taskId);
    if (entry.kind === 'task.create' && !task) {
      const { taskId, ...fields } = entry.payload;
      tasks.set(taskId, {
        ...fields,
        id: taskId,
        facilityId: entry.facilityId,
        state: 'open',
        createdBy: author.id,
        createdByName: author.name,
        createdAt: entry.deviceAt,
        syncState: getSyncState(entry),
      });
    } else if (entry.kind === 'task.complete' && task?.state === 'open') {
      tasks.set(task.id, {
        ...task,
        state: 'complete',
        completedBy: author.id,
        completedByName: author.name,
        completedAt: entry.deviceAt,
        syncState: getSyncState(entry, task.syncState),
      });
    }
  }
  return [...tasks.values()];
}

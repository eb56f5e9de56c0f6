import type { UseQueryResult } from '@tanstack/react-query';

import { useLocalQuery } from '@/data/useLocalQuery';
import { JSON_LIST } from '@/database/queries';
import type { SqlConnection } from '@/platform/types';
import { type FailureGroup, readFailureGroups } from '@/sync/outbox/failureGroups';
import { selectEntries } from '@/sync/outbox/outboxTable';
import type { OutboxEntry } from '@/sync/outbox/types';

const LISTED_PENDING_COUNT = 50;

/** Unit numbers and task titles by id. A record that is no longer cached has no name. */
export type RecordNames = Partial<Record<string, string>>;

export interface OutboxOverview {
  failureGroups: FailureGroup[];
  /** The oldest pending entries. */
  pendingEntries: OutboxEntry[];
  names: RecordNames;
}

async function readNames(sql: SqlConnection, entries: OutboxEntry[]): Promise<RecordNames> {
  const rows = await sql.getAllAsync<{ id: string; name: string }>(
    `SELECT id, data ->> 'number' AS name FROM units WHERE id IN ${JSON_LIST}
     UNION ALL
     SELECT id, data ->> 'title' FROM tasks WHERE id IN ${JSON_LIST}
     UNION ALL
     SELECT task_id, payload ->> 'title' FROM outbox WHERE kind = 'task.create'`,
    [
      JSON.stringify(entries.map((entry) => entry.unitId)),
      JSON.stringify(entries.map((entry) => entry.taskId)),
    ],
  );
  return Object.fromEntries(rows.map(({ id, name }) => [id, name]));
}

async function readOutboxOverview(sql: SqlConnection): Promise<OutboxOverview> {
  const failureGroups = await readFailureGroups(sql);
  const filter = { where: "state = 'pending'", params: [] };
  const pendingEntries = await selectEntries(sql, filter, LISTED_PENDING_COUNT);
  const names = await readNames(sql, [
    ...failureGroups.flatMap(({ entries }) => entries),
    ...pendingEntries,
  ]);
  return { failureGroups, pendingEntries, names };
}

export function useOutboxOverview(): UseQueryResult<OutboxOverview> {
  return useLocalQuery(['outbox', 'overview'], null, readOutboxOverview, { gcTime: 0 });
}

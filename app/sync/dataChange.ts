import type { LocalOperation } from './outbox/types';

/** The first element of every query key. */
const DATA_TOPICS = [
  'facilities',
  'pullState',
  'units',
  'templates',
  'walks',
  'checks',
  'attachments',
  'tasks',
  'delinquencyActions',
  'reports',
  'outbox',
  'responses',
  'storedResponses',
] as const;

export type DataTopic = (typeof DATA_TOPICS)[number];

export interface CheckKey {
  walkId: string;
  unitId: string;
}

/** What a committed transaction touched. */
export interface DataChange {
  topics: readonly DataTopic[];
  /** Single checks; the `checks` topic stands for all of them. */
  checks?: readonly CheckKey[];
}

export const FULL_CHANGE: DataChange = { topics: DATA_TOPICS };

/** Covers every record type that an outbox item can affect. */
export const OUTBOX_CHANGE: DataChange = {
  topics: ['walks', 'checks', 'attachments', 'tasks', 'reports', 'outbox'],
};

const TOPICS_BY_KIND: Record<LocalOperation['kind'], DataTopic[]> = {
  'walk.start': ['walks', 'checks'],
  'walk.complete': ['walks'],
  'unit.check': [],
  'note.add': ['attachments'],
  'photo.add': ['attachments'],
  'photo.upload': ['attachments'],
  'photo.delete': ['attachments'],
  'task.create': ['tasks'],
  'task.complete': ['tasks'],
  'reportSetting.update': ['reports'],
};

export function getOperationsChange(operations: readonly LocalOperation[]): DataChange {
  return {
    topics: ['outbox', ...new Set(operations.flatMap(({ kind }) => TOPICS_BY_KIND[kind]))],
    checks: operations.flatMap(({ kind, payload }) => (kind === 'unit.check' ? [payload] : [])),
  };
}

export function mergeChanges(...changes: DataChange[]): DataChange {
  return {
    topics: [...new Set(changes.flatMap((change) => change.topics))],
    checks: changes.flatMap((change) => change.checks ?? []),
  };
}

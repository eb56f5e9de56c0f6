import { getCodeMessage } from '@/api/errorMessages';
import type { IconName } from '@/components';
import { CHECK_RESULT_LABELS } from '@/features/units/unitLabels';
import { formatWalkTitle } from '@/features/walks/walkLabels';
import type { FailureGroup } from '@/sync/outbox/failureGroups';
import type { OutboxEntry, OutboxKind } from '@/sync/outbox/types';
import { formatCount } from '@/utils/plural';

import type { RecordNames } from './useOutboxOverview';

export const KIND_LABELS: Record<OutboxKind, { noun: string; icon: IconName }> = {
  'walk.start': { noun: 'Walk start', icon: 'walk-outline' },
  'walk.complete': { noun: 'Walk completion', icon: 'flag-outline' },
  'unit.check': { noun: 'Check', icon: 'checkmark-outline' },
  'note.add': { noun: 'Note', icon: 'create-outline' },
  'photo.add': { noun: 'Photo', icon: 'camera-outline' },
  'photo.upload': { noun: 'Photo', icon: 'camera-outline' },
  'photo.delete': { noun: 'Photo deletion', icon: 'trash-outline' },
  'task.create': { noun: 'Task', icon: 'checkbox-outline' },
  'task.complete': { noun: 'Task completion', icon: 'checkmark-done-outline' },
  'reportSetting.update': { noun: 'Report settings', icon: 'mail-outline' },
};

export interface EntryDescription {
  title: string;
  /** What the user entered. */
  content: string;
}

export interface FailureDescription extends EntryDescription {
  reason: string;
}

function joinParts(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function describeEntry(entry: OutboxEntry, names: RecordNames): EntryDescription {
  const unitNumber = entry.unitId && names[entry.unitId];
  const taskTitle = (entry.taskId && names[entry.taskId]) ?? '';
  const unit = unitNumber ? `unit ${unitNumber}` : 'a unit';
  const owner = entry.taskId ? 'a task' : unit;
  switch (entry.kind) {
    case 'walk.start':
      return { title: 'Walk started', content: formatWalkTitle(entry.payload) };
    case 'walk.complete':
      return { title: 'Walk completed', content: '' };
    case 'unit.check':
      return { title: `Check of ${unit}`, content: CHECK_RESULT_LABELS[entry.payload.result] };
    case 'note.add':
      return { title: `Note on ${owner}`, content: entry.payload.text };
    case 'photo.add':
    case 'photo.upload':
      return { title: entry.taskId ? 'Photo for a task' : `Photo of ${unit}`, content: taskTitle };
    case 'photo.delete':
      return { title: `Photo deleted from ${owner}`, content: taskTitle };
    case 'task.create':
      return {
        title: 'New task',
        content: joinParts([taskTitle, unitNumber && `Unit ${unitNumber}`]),
      };
    case 'task.complete':
      return { title: 'Task completed', content: taskTitle };
    case 'reportSetting.update': {
      const { autoEmail, recipients } = entry.payload;
      const content = joinParts([`Auto-email ${autoEmail ? 'on' : 'off'}`, recipients.join(', ')]);
      return { title: 'Report settings', content };
    }
  }
}

/** "598 checks · 2 notes · 1 photo". */
function formatContentCounts(entries: readonly OutboxEntry[]): string {
  return joinParts(
    (['unit.check', 'note.add', 'photo.add'] as const).map((kind) => {
      const count = entries.filter((entry) => entry.kind === kind).length;
      return count > 0 && formatCount(count, KIND_LABELS[kind].noun.toLowerCase());
    }),
  );
}

function getFailureReason({ errorCode, kind, taskId }: OutboxEntry): string {
  if (errorCode === 'permission_denied' && taskId) return 'You no longer have access to tasks.';
  if (errorCode === 'permission_denied' && kind === 'reportSetting.update') {
    return 'You no longer have access to reports.';
  }
  return getCodeMessage(errorCode ?? 'internal');
}

function formatEntryLine(entry: OutboxEntry, names: RecordNames): string {
  const { title, content } = describeEntry(entry, names);
  return content ? `${title}: ${content}` : title;
}

/** The content includes all typed text, so that the user can copy it before discarding. */
export function describeFailure(
  { lead, entries }: FailureGroup,
  names: RecordNames,
): FailureDescription {
  const reason = getFailureReason(lead);
  const title = `${KIND_LABELS[lead.kind].noun} not sent`;
  const counts = formatContentCounts(entries);
  const notes = entries
    .filter(({ kind }) => kind === 'note.add')
    .map((note) => formatEntryLine(note, names));
  if (lead.kind === 'task.create') {
    const lines = [
      joinParts([describeEntry(lead, names).content, counts]),
      lead.payload.description,
      ...notes,
    ];
    return { title, reason, content: lines.filter(Boolean).join('\n') };
  }
  return entries.length > 1
    ? { title: 'Walk changes not sent', reason, content: [counts, ...notes].join('\n') }
    : { title, reason, content: formatEntryLine(lead, names) };
}

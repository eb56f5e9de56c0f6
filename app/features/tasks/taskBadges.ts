import type { BadgeProps } from '@/components';
import type { LocalTask } from '@/data';
import { SYNC_STATE_LABELS } from '@/features/syncStatus/syncStateLabels';
import { statusTones } from '@/theme';
import type { CalendarDate } from '@/utils/dates';

import { formatDueDate, PRIORITY_LABELS } from './taskLabels';
import { isOverdue } from './taskList';

export function getPriorityBadge({ priority }: LocalTask): BadgeProps {
  return { label: PRIORITY_LABELS[priority], tone: statusTones[priority] };
}

export function getDueBadge(task: LocalTask, today: CalendarDate): BadgeProps | null {
  if (!task.dueDate) return null;
  return {
    label: formatDueDate(task.dueDate, today),
    tone: isOverdue(task, today) ? statusTones.overdue : 'gray',
    icon: 'calendar-outline',
  };
}

/** What a row's badges show, as text for a screen reader. */
export function describeBadges(task: LocalTask, today: CalendarDate): string {
  return [
    `${PRIORITY_LABELS[task.priority]} priority`,
    isOverdue(task, today) && 'overdue',
    getDueBadge(task, today)?.label,
    SYNC_STATE_LABELS[task.syncState]?.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}

import type { Schemas } from '@/api/types';
import { type CalendarDate, countDaysBetween, formatCalendarDate } from '@/utils/dates';

export const PRIORITY_LABELS: Record<Schemas['TaskPriority'], string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

/** "Due today", "Due tomorrow" or "Due Jan 6". */
export function formatDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const relativeDay = ['today', 'tomorrow'][countDaysBetween(today, dueDate)];
  return `Due ${relativeDay ?? formatCalendarDate(dueDate, today)}`;
}

/** `unit` is absent when `unitId` refers to a unit that the FMS has deleted. */
export function formatTaskUnit(
  unitId: string | null | undefined,
  unit: Schemas['Unit'] | undefined,
): string {
  if (!unitId) return 'No unit';
  return unit ? `Unit ${unit.number}` : 'Deleted unit';
}

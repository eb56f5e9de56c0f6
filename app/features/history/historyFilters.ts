import type { Schemas } from '@/api/types';
import { addCalendarDays, type CalendarDate, getCalendarDate } from '@/utils/dates';

import { getCompletionTime } from './walkTimes';

/** The query parameters of the history route; both dates are inclusive. */
export interface HistoryFilters {
  from?: CalendarDate;
  to?: CalendarDate;
  userId?: string;
  type?: Schemas['WalkType'];
  hasIssues?: true;
}

export type DateRange = Pick<HistoryFilters, 'from' | 'to'>;

export function hasActiveFilter(filters: HistoryFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}

export function listDatePresets(today: CalendarDate): { label: string; range: DateRange }[] {
  const yesterday = addCalendarDays(today, -1);
  return [
    { label: 'Any date', range: { from: undefined, to: undefined } },
    { label: 'Today', range: { from: today, to: today } },
    { label: 'Yesterday', range: { from: yesterday, to: yesterday } },
    { label: 'Last 7 days', range: { from: addCalendarDays(today, -6), to: today } },
    { label: 'Last 30 days', range: { from: addCalendarDays(today, -29), to: today } },
  ];
}

/** Applies the server's filter rules to a cached or unsynced walk. */
export function matchesFilters(
  { walk, counts }: Schemas['WalkHistoryEntry'],
  { from, to, userId, type, hasIssues }: HistoryFilters,
  timeZone: string,
): boolean {
  const getDate = (): CalendarDate => getCalendarDate(getCompletionTime(walk), timeZone);
  return (
    (!from || getDate() >= from) &&
    (!to || getDate() <= to) &&
    (!userId || walk.userId === userId) &&
    (!type || walk.type === type) &&
    (!hasIssues || counts.issueCount > 0)
  );
}

import type { Schemas } from '@/api/types';
import {
  addCalendarDays,
  type CalendarDate,
  formatRelativeCalendarDate,
  getCalendarDate,
} from '@/utils/dates';

type Task = Schemas['Task'];

export type DueFilter = 'any' | 'overdue' | 'today' | 'week' | 'none';

export interface TaskFilter {
  state: Schemas['TaskState'];
  unitId: string | null;
  due: DueFilter;
}

export interface TaskSection<Item extends Task> {
  title: string;
  data: Item[];
}

export const DEFAULT_TASK_FILTER: TaskFilter = { state: 'open', unitId: null, due: 'any' };

const PRIORITY_RANKS: Record<Schemas['TaskPriority'], number> = { high: 0, normal: 1, low: 2 };
const MAX_DATE = '9999-12-31';

export function isOverdue({ state, dueDate }: Task, today: CalendarDate): boolean {
  return state === 'open' && (dueDate ?? MAX_DATE) < today;
}

function matchesDueFilter({ dueDate }: Task, due: DueFilter, today: CalendarDate): boolean {
  if (due === 'any') return true;
  if (!dueDate) return due === 'none';
  if (due === 'overdue') return dueDate < today;
  if (due === 'today') return dueDate === today;
  return due === 'week' && dueDate >= today && dueDate <= addCalendarDays(today, 7);
}

export function filterTasks<Item extends Task>(
  tasks: readonly Item[],
  { state, unitId, due }: TaskFilter,
  today: CalendarDate,
): Item[] {
  return tasks.filter(
    (task) =>
      task.state === state &&
      (unitId === null || task.unitId === unitId) &&
      matchesDueFilter(task, due, today),
  );
}

function getCompletionTime(task: Task): number {
  return Date.parse(task.completedAt ?? task.createdAt);
}

function compareTasks(first: Task, second: Task): number {
  if (first.state !== second.state) return first.state === 'open' ? -1 : 1;
  if (first.state === 'complete') return getCompletionTime(second) - getCompletionTime(first);
  return (
    Date.parse(first.dueDate ?? MAX_DATE) - Date.parse(second.dueDate ?? MAX_DATE) ||
    PRIORITY_RANKS[first.priority] - PRIORITY_RANKS[second.priority] ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

/** Open tasks by due date, priority and age, then complete tasks with the most recent first. */
export function sortTasks<Item extends Task>(tasks: readonly Item[]): Item[] {
  return [...tasks].sort(compareTasks);
}

function getSectionTitle(task: Task, today: CalendarDate, timeZone: string): string {
  if (task.state === 'complete') {
    return formatRelativeCalendarDate(getCalendarDate(getCompletionTime(task), timeZone), today);
  }
  if (!task.dueDate) return 'No due date';
  if (isOverdue(task, today)) return 'Overdue';
  return task.dueDate === today ? 'Today' : 'Later';
}

export function groupTasks<Item extends Task>(
  tasks: readonly Item[],
  today: CalendarDate,
  timeZone: string,
): TaskSection<Item>[] {
  const sections: TaskSection<Item>[] = [];
  for (const task of sortTasks(tasks)) {
    const title = getSectionTitle(task, today, timeZone);
    const lastSection = sections[sections.length - 1];
    if (lastSection?.title === title) lastSection.data.push(task);
    else sections.push({ title, data: [task] });
  }
  return sections;
}

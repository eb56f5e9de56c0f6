import { ERROR_MESSAGES } from '@/api/errorMessages';
import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/utils/dates';
import {
  cleanSingleLine,
  cleanText,
  getLengthError,
  TEXT_LIMITS,
  truncateText,
} from '@/utils/text';

export type TaskValues = Required<Omit<Schemas['TaskCreate'], 'taskId' | 'walkId'>>;
export type TaskErrors = Partial<Record<'title' | 'description' | 'dueDate', string>>;

export interface TaskPrefill {
  unitId?: string;
  title?: string;
  description?: string;
}

export function createTaskValues(prefill: TaskPrefill): TaskValues {
  return {
    title: truncateText(cleanSingleLine(prefill.title ?? ''), TEXT_LIMITS.title),
    description: truncateText(cleanText(prefill.description ?? ''), TEXT_LIMITS.description),
    unitId: prefill.unitId ?? null,
    dueDate: null,
    priority: 'normal',
  };
}

export function cleanTaskValues(values: TaskValues): TaskValues {
  return {
    ...values,
    title: cleanSingleLine(values.title),
    description: cleanText(values.description),
  };
}

export function validateTask(values: TaskValues, today: CalendarDate): TaskErrors {
  const { title, description, dueDate } = cleanTaskValues(values);
  return {
    title: title === '' ? 'Enter a title.' : getLengthError(title, TEXT_LIMITS.title),
    description: getLengthError(description, TEXT_LIMITS.description),
    dueDate: dueDate !== null && dueDate < today ? ERROR_MESSAGES.due_date_in_past : undefined,
  };
}

import type { Schemas } from '@/api/types';
import { cleanSingleLine, cleanText, getLengthError, TEXT_LIMITS } from '@/utils/text';

export interface FollowUpValues {
  /** Replaced on each edit, so that only unchanged content repeats a request. */
  id: string;
  type: Schemas['FollowUpType'];
  outcome: string;
  note: string;
}

export const FOLLOW_UP_TYPES: readonly Schemas['FollowUpType'][] = ['call', 'letter', 'visit'];

export const OUTCOME_SUGGESTIONS: Record<Schemas['FollowUpType'], readonly string[]> = {
  call: ['No answer', 'Left message', 'Will pay'],
  letter: ['Mailed', 'Emailed', 'Left on door'],
  visit: ['Not there', 'Left notice', 'Will pay'],
};

/** Resumes `draft` unless `actions` shows it as sent. A rejected draft resumes under `newId`. */
export function getInitialValues(
  draft: FollowUpValues | null,
  actions: readonly Schemas['DelinquencyAction'][],
  newId: string,
): FollowUpValues {
  const sentAction = actions.find(({ id }) => id === draft?.id);
  if (draft && !sentAction) return draft;
  if (draft && sentAction?.fmsState === 'rejected') return { ...draft, id: newId };
  return { id: newId, type: 'call', outcome: '', note: '' };
}

export function cleanValues(values: FollowUpValues): FollowUpValues {
  return { ...values, outcome: cleanSingleLine(values.outcome), note: cleanText(values.note) };
}

export function getOutcomeError(cleanedOutcome: string): string | undefined {
  if (cleanedOutcome === '') return 'Enter an outcome, or choose one below.';
  return getLengthError(cleanedOutcome, TEXT_LIMITS.outcome);
}

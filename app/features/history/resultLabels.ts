import type { Schemas } from '@/api/types';
import { CHECK_RESULT_LABELS, ISSUE_REASON_LABELS } from '@/features/units/unitLabels';

/** The unit's issue reasons, or its result where it has none. */
export function listResultLabels({ result, issueReasons }: Schemas['WalkUnit']): string[] {
  if (issueReasons.length === 0) return [CHECK_RESULT_LABELS[result]];
  return issueReasons.map((reason) => ISSUE_REASON_LABELS[reason]);
}

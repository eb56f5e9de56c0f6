import type { Schemas } from '@/api/types';
import { isPaidButOverlocked } from '@/features/delinquency/overlockRules';
import type { TaskPrefill } from '@/features/tasks/taskForm';
import { ISSUE_REASON_LABELS } from '@/features/units/unitLabels';
import { TEXT_LIMITS, truncateText } from '@/utils/text';

import { type CheckValues, getFailedItems } from './checkRules';

type IssueReason = Schemas['IssueReason'];

const GENERAL_REASONS: readonly IssueReason[] = [
  'noLock',
  'unexpectedLock',
  'doorOrLatch',
  'leak',
  'pests',
  'trash',
  'other',
];

function getOverlockReasons(unit: Schemas['Unit']): IssueReason[] {
  if (isPaidButOverlocked(unit)) return ['paidStillOverlocked', 'overlockMissing'];
  return [unit.overlocked ? 'overlockMissing' : 'unexpectedOverlock'];
}

/** Includes `selectedReasons`, so that one can be cleared after the unit's record has changed. */
export function getIssueReasonOptions(
  unit: Schemas['Unit'],
  selectedReasons: readonly IssueReason[],
): IssueReason[] {
  return [...new Set([...getOverlockReasons(unit), ...GENERAL_REASONS, ...selectedReasons])];
}

/** The reasons and failed checklist items of `check`, as user text. */
export function listFindings(
  check: CheckValues,
  items: readonly Schemas['ChecklistItem'][],
): string[] {
  return [
    ...check.issueReasons.map((reason) => ISSUE_REASON_LABELS[reason]),
    ...getFailedItems(check, items).map((item) => `Failed: ${item.label}`),
  ];
}

/** The task form's initial values for an issue; undefined for any other result. */
export function getTaskPrefill(
  unit: Schemas['Unit'],
  check: CheckValues,
  items: readonly Schemas['ChecklistItem'][],
): TaskPrefill | undefined {
  if (check.result !== 'issue') return undefined;
  // Users without the delinquency permission read tasks, so a task must not state payment status.
  const findings = listFindings(check, items).map((finding) =>
    finding === ISSUE_REASON_LABELS.paidStillOverlocked ? 'Remove overlock' : finding,
  );
  const title = findings.join(' · ') || `Check unit ${unit.number}`;
  const description = [`Found at unit ${unit.number} during a walk.`, ...findings].join('\n');
  return {
    title: truncateText(title, TEXT_LIMITS.title),
    description: truncateText(description, TEXT_LIMITS.description),
  };
}

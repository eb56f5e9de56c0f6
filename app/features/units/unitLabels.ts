import type { Schemas } from '@/api/types';
import { formatCount } from '@/utils/plural';

export const UNIT_STATUSES: readonly Schemas['UnitStatus'][] = [
  'occupied',
  'vacant',
  'reserved',
  'unrentable',
];

export const UNIT_STATUS_LABELS: Record<Schemas['UnitStatus'], string> = {
  occupied: 'Occupied',
  vacant: 'Vacant',
  reserved: 'Reserved',
  unrentable: 'Unrentable',
};

export const CHECK_RESULT_LABELS: Record<Schemas['CheckResult'], string> = {
  unchecked: 'Not checked',
  ok: 'OK',
  issue: 'Issue',
};

export const ITEM_RESULT_LABELS: Record<Schemas['ItemResult'], string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

export const ISSUE_REASON_LABELS: Record<Schemas['IssueReason'], string> = {
  paidStillOverlocked: 'Paid, still overlocked',
  overlockMissing: 'Overlock missing',
  unexpectedOverlock: 'Unexpected overlock',
  noLock: 'No lock',
  unexpectedLock: 'Unexpected lock',
  doorOrLatch: 'Door or latch',
  leak: 'Leak',
  pests: 'Pests',
  trash: 'Trash',
  other: 'Other',
};

/** "10x15" → "10×15". */
export function formatUnitSize(size: string): string {
  return size.replace(/([\d'])\s*x\s*(?=\d)/gi, '$1×');
}

/** "C · 10×15". */
export function formatUnitLocation(groupName: string | undefined, size: string): string {
  return [groupName, formatUnitSize(size)].filter(Boolean).join(' · ');
}

/** "34 days late", or "Past due" where the FMS gives no day count. */
export function formatDaysLate(daysPastDue: number | null | undefined): string {
  return daysPastDue ? `${formatCount(daysPastDue, 'day')} late` : 'Past due';
}

/** "No lock · Leak". */
export function formatIssueReasons(reasons: readonly Schemas['IssueReason'][]): string {
  return reasons.map((reason) => ISSUE_REASON_LABELS[reason]).join(' · ');
}

/** "A (11)". */
export function formatGroupTitle(group: Schemas['UnitGroup']): string {
  return `${group.name} (${group.unitCount})`;
}

/** Whether the unit's number needs a line of its own. */
export function hasLongNumber(unit: Pick<Schemas['Unit'], 'number'>): boolean {
  return unit.number.length > 5;
}

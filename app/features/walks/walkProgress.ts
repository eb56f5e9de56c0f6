import type { ProgressSegment } from '@/components';
import { formatNumber } from '@/utils/plural';

export interface WalkProgress {
  unitCount: number;
  /** Includes `issueCount`. */
  checkedCount: number;
  issueCount: number;
}

const NEARLY_DONE_RATIO = 0.9;

/** "214 of 612". */
export function formatCheckedRatio({
  checkedCount,
  unitCount,
}: Omit<WalkProgress, 'issueCount'>): string {
  return `${formatNumber(checkedCount)} of ${formatNumber(unitCount)}`;
}

export function getProgressHeadline({ checkedCount, unitCount }: WalkProgress): string {
  if (checkedCount === 0) return 'Not started';
  if (checkedCount >= unitCount) return 'All checked';
  return checkedCount / unitCount >= NEARLY_DONE_RATIO ? 'Nearly done' : 'In progress';
}

export function getProgressSegments({ checkedCount, issueCount }: WalkProgress): ProgressSegment[] {
  return [
    { value: checkedCount - issueCount, color: 'emerald-solid' },
    { value: issueCount, color: 'red-solid' },
  ];
}

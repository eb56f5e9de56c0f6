import { formatCount } from '@/utils/plural';

export function formatFailedChanges(failedCount: number): string {
  return `${formatCount(failedCount, 'change')} couldn't be sent`;
}

/** The text of the confirm step, or null if the walk can be completed without one. */
export function getCompletionPrompt(
  uncheckedCount: number,
  failedCount: number,
): { title: string; message: string } | null {
  if (uncheckedCount <= 0 && failedCount === 0) return null;
  const failureWarning =
    failedCount > 0 ? `${formatFailedChanges(failedCount)} and won't be in the report. ` : '';
  return {
    title:
      uncheckedCount > 0
        ? `Complete with ${formatCount(uncheckedCount, 'unit')} unchecked?`
        : 'Complete with unsent changes?',
    message: `${failureWarning}You can't change this walk afterwards.`,
  };
}

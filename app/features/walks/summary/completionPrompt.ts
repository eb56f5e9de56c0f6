import { formatCount } from '@/utils/plural';

export function formatFailedChanges(failedCount: number): string {
  return `${formatCount(failedCount, 'change')} couldn't be sent`;
}

interface CompletionCounts {
  uncheckedCount: number;
  failedCount: number;
  draftCount: number;
}

function getPromptTitle({
  uncheckedCount,
  failedCount,
  draftCount,
}: CompletionCounts): string | null {
  if (uncheckedCount > 0) return `Complete with ${formatCount(uncheckedCount, 'unit')} unchecked?`;
  if (failedCount > 0) return 'Complete with unsent changes?';
  return draftCount > 0 ? `Complete with ${formatCount(draftCount, 'note')} unsaved?` : null;
}

/** The text of the confirm step, or null if the walk can be completed without one. */
export function getCompletionPrompt(
  counts: CompletionCounts,
): { title: string; message: string } | null {
  const { failedCount, draftCount } = counts;
  const title = getPromptTitle(counts);
  if (title === null) return null;
  const sentences = [
    failedCount > 0 && `${formatFailedChanges(failedCount)} and won't be in the report.`,
    draftCount > 0 && `${formatCount(draftCount, 'draft note')} won't be in the report.`,
    "You can't change this walk afterwards.",
  ];
  return { title, message: sentences.filter(Boolean).join(' ') };
}

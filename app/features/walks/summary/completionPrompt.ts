import { formatCount } from '@/utils/plural';

export function formatFailedChanges(failedCount: number): string {
  return `${formatCount(failedCount, 'change')} couldn't be sent`;
}

interface CompletionCounts {
  uncheckedCount: number;
  failedCount: number;
  draftCount: number;
}

function getPromptTitle({ uncheckedCount, failedCount, draftCount }: CompletionCounts): string {
  if (uncheckedCount > 0) return `Complete with ${formatCount(uncheckedCount, 'unit')} unchecked?`;
  if (failedCount > 0) return 'Complete with unsent changes?';
  if (draftCount > 0) return `Complete with ${formatCount(draftCount, 'note')} unsaved?`;
  return 'Complete this walk?';
}

/** Every completion is confirmed: its button is where OK was, so a repeated tap can reach it. */
export function getCompletionPrompt(counts: CompletionCounts): { title: string; message: string } {
  const { failedCount, draftCount } = counts;
  const title = getPromptTitle(counts);
  const sentences = [
    failedCount > 0 && `${formatFailedChanges(failedCount)} and won't be in the report.`,
    draftCount > 0 && `${formatCount(draftCount, 'draft note')} won't be in the report.`,
    "You can't change this walk afterwards.",
  ];
  return { title, message: sentences.filter(Boolean).join(' ') };
}

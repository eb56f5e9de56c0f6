import { getLengthError, TEXT_LIMITS } from '@/utils/text';

export function getNoteLengthError(cleanedText: string): string | undefined {
  return getLengthError(cleanedText, TEXT_LIMITS.note);
}

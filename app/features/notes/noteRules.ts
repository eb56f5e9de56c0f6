import type { Schemas } from '@/api/types';
import { getOwnerKey } from '@/utils/owners';
import { getLengthError, TEXT_LIMITS } from '@/utils/text';

export interface NoteDraft {
  noteId: string;
  text: string;
}

export function getNoteDraftKey(owner: Schemas['Owner']): string {
  return `note:${getOwnerKey(owner)}`;
}

export function getNoteLengthError(cleanedText: string): string | undefined {
  return getLengthError(cleanedText, TEXT_LIMITS.note);
}

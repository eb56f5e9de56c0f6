import type { Schemas } from '@/api/types';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { type OutboxOperation, useEnqueue } from '@/data';
import { useDraftForm } from '@/hooks/useDraftForm';
import { cleanText } from '@/utils/text';

import { getNoteDraftKey, type NoteDraft } from './noteDrafts';
import { getNoteLengthError } from './noteRules';

export interface NoteFormState {
  text: string;
  isSubmitting: boolean;
  errorMessage: string | null;
  setText(text: string): void;
  /** Queues the note, unless it is blank, followed by `operations`. Does nothing if it is too long. */
  submitNote(operations: OutboxOperation[], onSaved: () => void): void;
}

export function useNoteForm(owner: Schemas['Owner'], draft: NoteDraft | null): NoteFormState {
  const { crypto } = useServices();
  const facility = useFacility();
  const enqueue = useEnqueue();
  const draftKey = getNoteDraftKey(owner);
  const { values, updateValues, submitForm, ...status } = useDraftForm(
    draftKey,
    () => draft ?? { noteId: crypto.createUuid(), text: '' },
  );

  function submitNote(operations: OutboxOperation[], onSaved: () => void): void {
    const text = cleanText(values.text);
    if (getNoteLengthError(text)) return;
    const noteAdd: OutboxOperation = {
      kind: 'note.add',
      payload: { noteId: values.noteId, owner, text },
    };
    submitForm(async () => {
      await enqueue(facility.id, text === '' ? operations : [noteAdd, ...operations], {
        deleteDraftKeys: [draftKey],
      });
      onSaved();
    });
  }

  return { ...status, text: values.text, setText: (text) => updateValues({ text }), submitNote };
}

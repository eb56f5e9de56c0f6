import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  announceMessage,
  Button,
  Card,
  FieldError,
  FooterBar,
  ScreenScroll,
  Text,
} from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { useEnqueue } from '@/data';
import { useDraftForm } from '@/hooks/useDraftForm';
import { cleanText } from '@/utils/text';

import { NoteField } from '../NoteField';
import { getNoteDraftKey, getNoteLengthError, type NoteDraft } from '../noteRules';

interface NoteFormProps {
  owner: Schemas['Owner'];
  draft: NoteDraft | null;
  onSaved: () => void;
}

export function NoteForm({ owner, draft, onSaved }: NoteFormProps): ReactElement {
  const { crypto } = useServices();
  const facility = useFacility();
  const enqueue = useEnqueue();
  const draftKey = getNoteDraftKey(owner);
  const form = useDraftForm(draftKey, () => draft ?? { noteId: crypto.createUuid(), text: '' });
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const text = cleanText(form.values.text);

  function saveNote(): void {
    setHasPressedSave(true);
    if (text === '' || getNoteLengthError(text)) return;
    form.submitForm(async () => {
      const payload = { noteId: form.values.noteId, owner, text };
      await enqueue(facility.id, [{ kind: 'note.add', payload }], { deleteDraftKeys: [draftKey] });
      announceMessage('Note saved');
      onSaved();
    });
  }

  return (
    <>
      <ScreenScroll>
        <Card>
          <NoteField
            autoFocus
            label="Note"
            text={form.values.text}
            error={hasPressedSave && text === '' ? 'Enter a note.' : undefined}
            onChangeText={(newText) => form.updateValues({ text: newText })}
          />
          <Text variant="caption">
            Kept as a draft until you save it. A saved note can&apos;t be changed.
          </Text>
        </Card>
      </ScreenScroll>
      <FooterBar>
        {form.errorMessage && <FieldError message={form.errorMessage} />}
        <Button label="Save note" isLoading={form.isSubmitting} onPress={saveNote} />
      </FooterBar>
    </>
  );
}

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
import { cleanText } from '@/utils/text';

import type { NoteDraft } from '../noteDrafts';
import { NoteField } from '../NoteField';
import { useNoteForm } from '../useNoteForm';

interface NoteFormProps {
  owner: Schemas['Owner'];
  draft: NoteDraft | null;
  onSaved: () => void;
}

export function NoteForm({ owner, draft, onSaved }: NoteFormProps): ReactElement {
  const form = useNoteForm(owner, draft);
  const [hasPressedSave, setHasPressedSave] = useState(false);
  const isBlank = cleanText(form.text) === '';

  function saveNote(): void {
    setHasPressedSave(true);
    if (isBlank) return;
    form.submitNote([], () => {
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
            text={form.text}
            error={hasPressedSave && isBlank ? 'Enter a note.' : undefined}
            onChangeText={form.setText}
          />
          <Text variant="caption">You can&apos;t change a note after saving it.</Text>
        </Card>
      </ScreenScroll>
      <FooterBar>
        {form.errorMessage && <FieldError message={form.errorMessage} />}
        <Button label="Save note" isLoading={form.isSubmitting} onPress={saveNote} />
      </FooterBar>
    </>
  );
}

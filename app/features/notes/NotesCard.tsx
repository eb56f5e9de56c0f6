import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { Card, Divider, Icon, LinkButton, Text, Touchable } from '@/components';
import { useNotes } from '@/data';
import { cleanText } from '@/utils/text';

import { NoteItem } from './components/NoteItem';
import { useNoteDraft } from './noteDrafts';

interface NotesCardProps {
  owner: Schemas['Owner'];
  ownerLabel: string;
  isEditable: boolean;
}

export function NotesCard({ owner, ownerLabel, isEditable }: NotesCardProps): ReactElement {
  const navigation = useNavigation();
  const notes = useNotes(owner).data;
  const draft = useNoteDraft(owner);
  const draftText = isEditable ? cleanText(draft?.text ?? '') : '';
  const openEditor = (): void => navigation.navigate('NoteEditor', { owner, ownerLabel });

  return (
    <Card
      title="Notes"
      accessory={isEditable && <LinkButton label="Add note" onPress={openEditor} />}
    >
      {notes?.map((note, index) => (
        <Fragment key={note.id}>
          {index > 0 && <Divider />}
          <NoteItem note={note} />
        </Fragment>
      ))}
      {draftText !== '' && <DraftRow text={draftText} onPress={openEditor} />}
      {notes?.length === 0 && draftText === '' && (
        <Text variant="secondary">
          {isEditable ? 'No notes yet. Type one, or use the keyboard microphone.' : 'No notes.'}
        </Text>
      )}
    </Card>
  );
}

function DraftRow({ text, onPress }: { text: string; onPress: () => void }): ReactElement {
  return (
    <Touchable
      aria-label={`Draft: ${text}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-field bg-inset px-3 py-2"
    >
      <Text variant="label">Draft</Text>
      <Text variant="secondary" color="muted-inset" numberOfLines={1} className="flex-1">
        {text}
      </Text>
      <Icon name="create-outline" color="muted-inset" />
    </Touchable>
  );
}

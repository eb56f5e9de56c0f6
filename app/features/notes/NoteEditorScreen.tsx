import type { ReactElement } from 'react';

import { Header, Screen } from '@/components';
import type { RootScreenProps } from '@/navigation/routes';

import { NoteForm } from './components/NoteForm';
import { useNoteDraft } from './noteDrafts';

export function NoteEditorScreen({
  route,
  navigation,
}: RootScreenProps<'NoteEditor'>): ReactElement {
  const { owner, ownerLabel } = route.params;
  const draft = useNoteDraft(owner);

  return (
    <Screen>
      <Header hasBackButton title="Add note" subtitle={ownerLabel} />
      {draft !== undefined && <NoteForm owner={owner} draft={draft} onSaved={navigation.goBack} />}
    </Screen>
  );
}

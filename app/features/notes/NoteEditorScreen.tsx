import type { ReactElement } from 'react';

import { Header, Screen } from '@/components';
import { useDraft } from '@/data';
import type { RootScreenProps } from '@/navigation/routes';

import { NoteForm } from './components/NoteForm';
import { getNoteDraftKey, type NoteDraft } from './noteRules';

export function NoteEditorScreen({
  route,
  navigation,
}: RootScreenProps<'NoteEditor'>): ReactElement {
  const { owner, ownerLabel } = route.params;
  const { draft } = useDraft<NoteDraft>(getNoteDraftKey(owner));

  return (
    <Screen>
      <Header hasBackButton title="Add note" subtitle={ownerLabel} />
      {draft !== undefined && <NoteForm owner={owner} draft={draft} onSaved={navigation.goBack} />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components';
import type { LocalNote } from '@/data';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { useAttribution } from '@/hooks/useAttribution';

export function NoteItem({ note }: { note: LocalNote }): ReactElement {
  const formatAttribution = useAttribution();
  return (
    <View className="gap-1">
      <Text selectable>{note.text}</Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption">{formatAttribution(note, note.createdAt)}</Text>
        <SyncStateBadge syncState={note.syncState} />
      </View>
    </View>
  );
}

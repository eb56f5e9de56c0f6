import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useTasks, useUnitAttachmentCounts } from '@/data';
import { useNoteDraft } from '@/features/notes/noteDrafts';
import { cleanText } from '@/utils/text';

import { getTaskPrefill } from '../issues';
import { type CheckProps, getOwnerProps } from './checkProps';

const buttonProps = { variant: 'plain', className: 'grow' } as const;

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}

export function AttachmentShortcuts({ walk, unit, check }: CheckProps): ReactElement {
  const navigation = useNavigation();
  const { canTasks } = useFacility().permissions;
  const { photoCount, noteCount } = useUnitAttachmentCounts(walk.id, unit.id);
  const tasks = useTasks(walk.facilityId).data ?? [];
  const taskCount = tasks.filter(
    (task) => task.walkId === walk.id && task.unitId === unit.id,
  ).length;
  const ownerProps = getOwnerProps(walk, unit);
  const hasNoteDraft = cleanText(useNoteDraft(ownerProps.owner)?.text ?? '') !== '';
  const taskParams = { unitId: unit.id, ...getTaskPrefill(unit, check, walk.checklistItems) };
  return (
    <View className="-mx-2 -my-1 flex-row flex-wrap">
      <Button
        {...buttonProps}
        icon="camera-outline"
        label={appendCount('Photo', photoCount)}
        onPress={() => navigation.navigate('Camera', ownerProps)}
      />
      <Button
        {...buttonProps}
        icon="create-outline"
        label={hasNoteDraft ? 'Note draft' : appendCount('Note', noteCount)}
        onPress={() => navigation.navigate('NoteEditor', ownerProps)}
      />
      {canTasks && (
        <Button
          {...buttonProps}
          icon="checkbox-outline"
          label={appendCount('Task', taskCount)}
          onPress={() => navigation.navigate('TaskForm', taskParams)}
        />
      )}
    </View>
  );
}

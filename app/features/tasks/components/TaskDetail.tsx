import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  FooterBar,
  Header,
  IconBadge,
  ListCard,
  ListRow,
  Screen,
  ScreenScroll,
  Skeleton,
} from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { type LocalTask, useRefresh, useTasks } from '@/data';
import { NotesCard } from '@/features/notes/NotesCard';
import { PhotosCard } from '@/features/photos/PhotosCard';

import { useUnitLookup } from '../taskHooks';
import { CompleteTaskSheet } from './CompleteTaskSheet';
import { TaskSummaryCard } from './TaskSummaryCard';

interface TaskDetailProps {
  taskId: string;
  hasBackButton: boolean;
}

export function TaskDetail({ taskId, hasBackButton }: TaskDetailProps): ReactElement {
  const facility = useFacility();
  const { refresh } = useRefresh();
  const tasks = useTasks(facility.id);
  const task = tasks.data?.find(({ id }) => id === taskId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <Header hasBackButton={hasBackButton} title="Task" subtitle={facility.name} />
      <ScreenScroll onRefresh={refresh}>
        {task && <TaskContent task={task} />}
        {tasks.isPending && <Skeleton />}
        {!task && !tasks.isPending && (
          <EmptyState
            icon="help-circle-outline"
            tone="gray"
            title="Task not found"
            message="It was discarded, or is too old to be kept on this phone."
          />
        )}
      </ScreenScroll>
      {task?.state === 'open' && (
        <FooterBar>
          <Button
            label="Mark complete"
            icon="checkmark"
            variant="success"
            onPress={() => setIsSheetOpen(true)}
          />
        </FooterBar>
      )}
      {task && isSheetOpen && (
        <CompleteTaskSheet task={task} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

function TaskContent({ task }: { task: LocalTask }): ReactElement {
  const navigation = useNavigation();
  const { findUnit, formatLocation } = useUnitLookup();
  const unit = findUnit(task.unitId);
  const target = { owner: { type: 'task', taskId: task.id }, ownerLabel: task.title } as const;

  return (
    <>
      {task.syncState === 'failed' && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message="The server didn't accept your change to this task."
          trailingLabel="Review"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      <TaskSummaryCard task={task} />
      {unit && (
        <ListCard>
          <ListRow
            leading={<IconBadge icon="grid-outline" tone="blue" />}
            title={`Unit ${unit.number}`}
            subtitle={formatLocation(unit)}
            onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
          />
        </ListCard>
      )}
      <PhotosCard {...target} isEditable={task.state === 'open'} />
      <NotesCard {...target} isEditable />
    </>
  );
}

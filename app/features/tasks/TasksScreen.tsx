import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Screen,
  ScreenScroll,
  Skeleton,
  TwoPane,
  useIsTwoPane,
} from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useFacilityDownload, useTasks } from '@/data';
import { FirstDownloadState } from '@/features/facilities/FirstDownloadState';
import { SyncBanner } from '@/features/syncStatus/SyncBanner';
import { formatNumber } from '@/utils/plural';

import { NoTasksState } from './components/NoTasksState';
import { TaskDetail } from './components/TaskDetail';
import { TaskFilterChips } from './components/TaskFilterChips';
import { TaskList } from './components/TaskList';
import { useToday, useUnitLookup } from './taskHooks';
import { DEFAULT_TASK_FILTER, filterTasks, groupTasks, type TaskFilter } from './taskList';

export function TasksScreen(): ReactElement {
  const navigation = useNavigation();
  const isTwoPane = useIsTwoPane();
  const { id: facilityId, name, timezone } = useFacility();
  const today = useToday();
  const { data: tasks, error, refetch } = useTasks(facilityId);
  const download = useFacilityDownload(facilityId).data;
  const isLoading = useUnitLookup().isLoading || tasks === undefined || download === undefined;
  const [filter, setFilter] = useState(DEFAULT_TASK_FILTER);
  const [openedTaskId, setOpenedTaskId] = useState<string>();

  const sections = useMemo(
    () => (isLoading ? [] : groupTasks(filterTasks(tasks, filter, today), today, timezone)),
    [isLoading, tasks, filter, today, timezone],
  );
  const openCount = tasks?.filter((task) => task.state === 'open').length ?? 0;
  const firstTaskId = sections[0]?.data[0]?.id;
  // Stored, so that a sync that reorders the list does not replace the task being read.
  if (isTwoPane && openedTaskId === undefined && firstTaskId !== undefined)
    setOpenedTaskId(firstTaskId);

  const openTask = useCallback(
    (taskId: string) =>
      isTwoPane ? setOpenedTaskId(taskId) : navigation.navigate('TaskDetail', { taskId }),
    [isTwoPane, navigation],
  );
  const openForm = (): void => navigation.navigate('TaskForm');

  function changeFilter(changes: Partial<TaskFilter>): void {
    setFilter({ ...filter, ...changes });
    setOpenedTaskId(undefined);
  }

  function renderEmptyState(): ReactElement {
    if (error)
      return <ErrorState message={getErrorMessage(error)} onRetry={() => void refetch()} />;
    if (isLoading) return <Skeleton />;
    if (!download.isReadyOffline)
      return <FirstDownloadState facilityName={name} isCacheLoading={false} />;
    const clearFilters = (): void => changeFilter({ unitId: null, due: 'any' });
    return <NoTasksState filter={filter} onClearFilters={clearFilters} onCreateTask={openForm} />;
  }

  const listPane = (
    <Screen>
      <Header
        title="Tasks"
        subtitle={openCount > 0 ? `${formatNumber(openCount)} open at ${name}` : name}
        actions={<IconButton icon="add" label="New task" onPress={openForm} />}
      >
        {download?.isReadyOffline && <SyncBanner />}
      </Header>
      <TaskFilterChips tasks={tasks} filter={filter} onChange={changeFilter} />
      <TaskList
        sections={sections}
        today={today}
        selectedTaskId={isTwoPane ? openedTaskId : undefined}
        emptyState={renderEmptyState()}
        onOpenTask={openTask}
      />
    </Screen>
  );

  return <TwoPane primary={listPane} secondary={<DetailPane taskId={openedTaskId} />} />;
}

function DetailPane({ taskId }: { taskId: string | undefined }): ReactElement {
  if (taskId !== undefined)
    return <TaskDetail key={taskId} taskId={taskId} hasBackButton={false} />;
  return (
    <Screen>
      <Header title="Task" />
      <ScreenScroll>
        <EmptyState
          icon="checkbox-outline"
          title="No task selected"
          message="A task's details, photos and notes show here."
        />
      </ScreenScroll>
    </Screen>
  );
}

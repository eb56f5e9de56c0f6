import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, RowContent, Touchable } from '@/components';
import type { LocalTask } from '@/data';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import type { CalendarDate } from '@/utils/dates';

import { describeBadges, getPriorityBadge } from '../taskBadges';
import { formatDueDate } from '../taskLabels';
import { isOverdue } from '../taskList';
import { TaskCheckbox } from './TaskCheckbox';

function formatSubtitle(task: LocalTask, today: CalendarDate): string {
  if (task.state === 'complete') return 'Complete';
  if (!task.dueDate) return 'No due date';
  const dueLabel = formatDueDate(task.dueDate, today);
  return isOverdue(task, today) ? `${dueLabel} · Overdue` : dueLabel;
}

/** A compact task, for a card about one unit. */
export function TaskRow({ task, today }: { task: LocalTask; today: CalendarDate }): ReactElement {
  const navigation = useNavigation();
  const badges = (
    <View className="items-end gap-1">
      {task.state === 'open' && <Badge {...getPriorityBadge(task)} />}
      <SyncStateBadge syncState={task.syncState} />
    </View>
  );

  return (
    <View className="-my-0.5 -ml-3 flex-row items-center">
      <TaskCheckbox task={task} />
      <Touchable
        aria-label={`${task.title}, ${describeBadges(task, today)}`}
        onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
        className="min-h-12 flex-1 justify-center"
      >
        <RowContent title={task.title} subtitle={formatSubtitle(task, today)} trailing={badges} />
      </Touchable>
    </View>
  );
}

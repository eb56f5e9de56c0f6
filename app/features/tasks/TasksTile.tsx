import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Tile } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { type LocalTask, useTasks } from '@/data';
import type { CalendarDate } from '@/utils/dates';
import { formatNumber } from '@/utils/plural';

import { useToday } from './taskHooks';
import { isOverdue } from './taskList';

function formatTaskCounts(tasks: LocalTask[], today: CalendarDate): string {
  const openTasks = tasks.filter((task) => task.state === 'open');
  const overdueCount = openTasks.filter((task) => isOverdue(task, today)).length;
  if (openTasks.length === 0) return 'No open tasks';
  const openLabel = `${formatNumber(openTasks.length)} open`;
  return overdueCount === 0 ? openLabel : `${openLabel} · ${formatNumber(overdueCount)} overdue`;
}

export function TasksTile(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const tasks = useTasks(useFacility().id).data;

  return (
    <Tile
      icon="checkbox-outline"
      tone="violet"
      title="Tasks"
      subtitle={tasks ? formatTaskCounts(tasks, today) : 'Loading'}
      onPress={() => navigation.navigate('FacilityTabs', { screen: 'Tasks' })}
    />
  );
}

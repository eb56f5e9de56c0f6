import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, LinkButton, Text } from '@/components';
import { useFacility } from '@/context/FacilityContext';

import { TaskRow } from './components/TaskRow';
import type { TaskPrefill } from './taskForm';
import { useToday, useUnitTasks } from './taskHooks';

const MAX_COMPLETE_ROW_COUNT = 2;

interface UnitTasksCardProps {
  unitId: string;
  /** The text of a task for the unit's current issue. */
  prefill?: TaskPrefill;
}

export function UnitTasksCard({ unitId, prefill }: UnitTasksCardProps): ReactElement | null {
  const navigation = useNavigation();
  const { canTasks } = useFacility().permissions;
  const today = useToday();
  const tasks = useUnitTasks(unitId);
  if (!canTasks) return null;

  const openCount = tasks?.filter((task) => task.state === 'open').length ?? 0;
  const openForm = (): void => navigation.navigate('TaskForm', { unitId, ...prefill });

  return (
    <Card title="Tasks" accessory={<LinkButton label="Create task" onPress={openForm} />}>
      {tasks?.slice(0, openCount + MAX_COMPLETE_ROW_COUNT).map((task) => (
        <TaskRow key={task.id} task={task} today={today} />
      ))}
      {tasks?.length === 0 && <Text variant="secondary">No tasks for this unit.</Text>}
    </Card>
  );
}

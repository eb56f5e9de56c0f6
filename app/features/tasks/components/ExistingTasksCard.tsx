import type { ReactElement } from 'react';

import { Card, Divider, IconBadge, RowContent } from '@/components';
import { formatCount } from '@/utils/plural';

import { useToday, useUnitTasks } from '../taskHooks';
import { TaskRow } from './TaskRow';

export function ExistingTasksCard({
  unitId,
  newTaskId,
}: {
  unitId: string;
  newTaskId: string;
}): ReactElement | null {
  const today = useToday();
  const openTasks = useUnitTasks(unitId)?.filter(
    ({ id, state }) => state === 'open' && id !== newTaskId,
  );
  if (!openTasks?.length) return null;

  return (
    <Card>
      <RowContent
        leading={<IconBadge icon="copy-outline" tone="amber" />}
        title={`This unit has ${formatCount(openTasks.length, 'open task')}`}
        subtitle="Check that yours isn't already here."
      />
      <Divider />
      {openTasks.map((task) => (
        <TaskRow key={task.id} task={task} today={today} />
      ))}
    </Card>
  );
}

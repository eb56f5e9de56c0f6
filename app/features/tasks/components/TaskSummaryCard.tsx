import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, Divider, type Fact, FactRow, Text } from '@/components';
import type { LocalTask } from '@/data';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { useAttribution } from '@/hooks/useAttribution';
import { statusTones } from '@/theme';

import { getDueBadge, getPriorityBadge } from '../taskBadges';
import { useToday } from '../taskHooks';
import { isOverdue } from '../taskList';

const FMS_AUTHOR_NAME = 'Your FMS';

export function TaskSummaryCard({ task }: { task: LocalTask }): ReactElement {
  const today = useToday();
  const formatAttribution = useAttribution();
  const priorityBadge = getPriorityBadge(task);
  const dueBadge = getDueBadge(task, today);

  const creator = { authorId: task.createdBy, authorName: task.createdByName ?? FMS_AUTHOR_NAME };
  const completer = {
    authorId: task.completedBy,
    authorName: task.completedByName ?? FMS_AUTHOR_NAME,
  };
  const facts: Fact[] = [{ label: 'Created', value: formatAttribution(creator, task.createdAt) }];
  if (task.completedAt)
    facts.push({ label: 'Completed', value: formatAttribution(completer, task.completedAt) });

  return (
    <Card>
      <Text selectable variant="title" role="heading">
        {task.title}
      </Text>
      <View className="-mt-1 flex-row flex-wrap gap-1.5">
        {task.state === 'complete' && (
          <Badge label="Complete" tone={statusTones.complete} icon="checkmark-circle" />
        )}
        <Badge {...priorityBadge} label={`${priorityBadge.label} priority`} />
        {dueBadge && (
          <Badge
            {...dueBadge}
            label={isOverdue(task, today) ? `${dueBadge.label} · Overdue` : dueBadge.label}
          />
        )}
        <SyncStateBadge syncState={task.syncState} />
      </View>
      {task.description !== '' && <Text selectable>{task.description}</Text>}
      <Divider />
      <FactRow facts={facts} />
    </Card>
  );
}

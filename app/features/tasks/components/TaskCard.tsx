import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Text, Touchable } from '@/components';
import type { AttachmentCounts, LocalTask } from '@/data';
import { SyncStateBadge } from '@/features/syncStatus/SyncStateBadge';
import { shadows } from '@/theme';
import type { CalendarDate } from '@/utils/dates';
import { formatCount } from '@/utils/plural';

import { describeBadges, getDueBadge, getPriorityBadge } from '../taskBadges';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskCardProps {
  task: LocalTask;
  unitLabel: string;
  counts: AttachmentCounts | undefined;
  today: CalendarDate;
  isSelected: boolean;
  onOpen: (taskId: string) => void;
}

export const TaskCard = memo(function TaskCard(props: TaskCardProps): ReactElement {
  const { task, unitLabel, counts, today, isSelected, onOpen } = props;
  // The section title already says that an open task is due today.
  const dueBadge = task.state === 'open' && task.dueDate !== today && getDueBadge(task, today);
  const details = [
    unitLabel,
    counts?.photoCount && formatCount(counts.photoCount, 'photo'),
    counts?.noteCount && formatCount(counts.noteCount, 'note'),
  ].filter(Boolean);

  return (
    <View
      className={clsx(
        'flex-row rounded-card border-2',
        isSelected ? 'border-accent bg-selected' : 'border-surface bg-surface',
      )}
      style={shadows.card}
    >
      <View className="pl-1 pt-px">
        <TaskCheckbox task={task} />
      </View>
      <Touchable
        aria-label={[task.title, ...details, describeBadges(task, today)].join(', ')}
        aria-selected={isSelected}
        onPress={() => onOpen(task.id)}
        className="flex-1 py-3.5 pl-0.5 pr-3.5"
      >
        <Text variant="strong" numberOfLines={3}>
          {task.title}
        </Text>
        <Text variant="secondary">{details.join(' · ')}</Text>
        <View className="mt-2 flex-row flex-wrap gap-1.5">
          <Badge {...getPriorityBadge(task)} />
          {dueBadge && <Badge {...dueBadge} />}
          <SyncStateBadge syncState={task.syncState} />
        </View>
      </Touchable>
    </View>
  );
});

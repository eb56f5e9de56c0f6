import { type ReactElement, useMemo } from 'react';

import { ScreenList, SectionTitle } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { type LocalTask, useAttachmentCounts, useRefresh } from '@/data';
import type { CalendarDate } from '@/utils/dates';

import { useUnitLookup } from '../taskHooks';
import { formatTaskUnit } from '../taskLabels';
import type { TaskSection } from '../taskList';
import { TaskCard } from './TaskCard';

interface TaskListProps {
  sections: TaskSection<LocalTask>[];
  today: CalendarDate;
  selectedTaskId: string | undefined;
  emptyState: ReactElement;
  onOpenTask: (taskId: string) => void;
}

export function TaskList({
  sections,
  today,
  selectedTaskId,
  emptyState,
  onOpenTask,
}: TaskListProps): ReactElement {
  const { refresh } = useRefresh();
  const { findUnit } = useUnitLookup();
  const countsByTaskId = useAttachmentCounts({ facilityId: useFacility().id }).data;
  const rows = useMemo(() => sections.flatMap(({ title, data }) => [title, ...data]), [sections]);

  function renderRow(row: string | LocalTask): ReactElement {
    if (typeof row === 'string') return <SectionTitle title={row} />;
    return (
      <TaskCard
        task={row}
        unitLabel={formatTaskUnit(row.unitId, findUnit(row.unitId))}
        counts={countsByTaskId?.[row.id]}
        today={today}
        isSelected={row.id === selectedTaskId}
        onOpen={onOpenTask}
      />
    );
  }

  return (
    <ScreenList
      hasGap
      data={rows}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) => renderRow(item)}
      ListEmptyComponent={emptyState}
      onRefresh={refresh}
    />
  );
}

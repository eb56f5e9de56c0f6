import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components';

import type { TaskFilter } from '../taskList';

interface NoTasksStateProps {
  filter: TaskFilter;
  onClearFilters: () => void;
  onCreateTask: () => void;
}

export function NoTasksState({
  filter,
  onClearFilters,
  onCreateTask,
}: NoTasksStateProps): ReactElement {
  if (filter.unitId !== null || filter.due !== 'any') {
    return (
      <EmptyState
        icon="search-outline"
        title="No matching tasks"
        message="Try another unit or due date."
      >
        <Button label="Clear filters" variant="neutral" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  if (filter.state === 'complete') {
    return (
      <EmptyState
        icon="checkbox-outline"
        tone="violet"
        title="No recently completed tasks"
        message="Tap the circle beside an open task when it's done."
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-done-outline"
      tone="emerald"
      title="No open tasks"
      message="Anything you flag on a walk can become a task in one tap."
    >
      <Button label="Create task" icon="add" onPress={onCreateTask} />
    </EmptyState>
  );
}

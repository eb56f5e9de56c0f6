import { type ReactElement, useMemo, useState } from 'react';

import { Chip, ChipRow, OptionSheet, type SheetOption } from '@/components';
import type { LocalTask } from '@/data';

import { useUnitLookup } from '../taskHooks';
import { formatTaskUnit } from '../taskLabels';
import type { DueFilter, TaskFilter } from '../taskList';
import { UnitPickerSheet } from './UnitPickerSheet';

interface TaskFilterChipsProps {
  tasks: LocalTask[] | undefined;
  filter: TaskFilter;
  onChange: (changes: Partial<TaskFilter>) => void;
}

function getDueOptions({ state }: TaskFilter): SheetOption<DueFilter>[] {
  return [
    { value: 'any', label: 'Any due date' },
    { value: 'overdue', label: state === 'open' ? 'Overdue' : 'Due before today' },
    { value: 'today', label: 'Due today' },
    { value: 'week', label: 'Next 7 days' },
    { value: 'none', label: 'No due date' },
  ];
}

export function TaskFilterChips({ tasks, filter, onChange }: TaskFilterChipsProps): ReactElement {
  const { state, unitId, due } = filter;
  const { units, findUnit } = useUnitLookup();
  const [openSheet, setOpenSheet] = useState<'unit' | 'due' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const dueOptions = getDueOptions(filter);
  const dueLabel = due === 'any' ? undefined : dueOptions.find(({ value }) => value === due)?.label;
  const unitsWithTasks = useMemo(() => {
    const unitIds = new Set(tasks?.map((task) => task.unitId));
    return units.filter((unit) => unitIds.has(unit.id));
  }, [tasks, units]);

  return (
    <>
      <ChipRow>
        <Chip
          label="Open"
          isSelected={state === 'open'}
          onPress={() => onChange({ state: 'open' })}
        />
        <Chip
          label="Complete"
          isSelected={state === 'complete'}
          onPress={() => onChange({ state: 'complete' })}
        />
        <Chip
          hasMenu
          label={unitId === null ? 'Unit' : formatTaskUnit(unitId, findUnit(unitId))}
          isSelected={unitId !== null}
          onPress={() => setOpenSheet('unit')}
        />
        <Chip
          hasMenu
          label={dueLabel ?? 'Due date'}
          isSelected={due !== 'any'}
          onPress={() => setOpenSheet('due')}
        />
      </ChipRow>
      {openSheet === 'unit' && (
        <UnitPickerSheet
          suggestedUnits={unitsWithTasks}
          unitId={unitId}
          nullLabel="Any unit"
          onChange={(newUnitId) => onChange({ unitId: newUnitId })}
          onClose={closeSheet}
        />
      )}
      <OptionSheet
        isOpen={openSheet === 'due'}
        title="Due date"
        options={dueOptions}
        value={due}
        onChange={(newDue) => onChange({ due: newDue })}
        onClose={closeSheet}
      />
    </>
  );
}

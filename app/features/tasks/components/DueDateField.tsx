import { type ReactElement, useState } from 'react';

import { Chip, ChipGroup, FormField } from '@/components';
import { DatePicker } from '@/features/datePicker/DatePicker';
import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/utils/dates';

import { useToday } from '../taskHooks';

interface DueDateFieldProps {
  dueDate: CalendarDate | null;
  error: string | undefined;
  onChange: (dueDate: CalendarDate | null) => void;
}

export function DueDateField({ dueDate, error, onChange }: DueDateFieldProps): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const presets = [
    { label: 'None', date: null },
    { label: 'Today', date: today },
    { label: 'Tomorrow', date: addCalendarDays(today, 1) },
  ];
  const isPreset = presets.some(({ date }) => date === dueDate);
  const customLabel = dueDate === null || isPreset ? '' : formatCalendarDate(dueDate, today);

  function pickDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <FormField label="Due date" error={error}>
      <ChipGroup>
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === dueDate}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={customLabel}
          accessibilityLabel={isPreset ? 'Choose a date' : `Choose a date, ${customLabel}`}
          isLabelHidden={isPreset}
          isSelected={!isPreset}
          onPress={() => setIsPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DatePicker
          title="Due date"
          date={dueDate !== null && dueDate > today ? dueDate : today}
          minimumDate={today}
          onPick={pickDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FormField>
  );
}

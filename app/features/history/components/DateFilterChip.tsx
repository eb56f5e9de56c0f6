import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip, ChoiceRow, Sheet } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { DatePicker } from '@/features/datePicker/DatePicker';
import { formatCalendarDate, getCalendarDate } from '@/utils/dates';

import { type DateRange, listDatePresets } from '../historyFilters';

interface DateFilterChipProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function DateFilterChip({
  range: { from, to },
  onChange,
}: DateFilterChipProps): ReactElement {
  const today = getCalendarDate(useServices().clock.now(), useFacility().timezone);
  const [step, setStep] = useState<'closed' | 'presets' | 'picker'>('closed');
  const presets = listDatePresets(today);
  const selectedPreset = presets.find(({ range }) => range.from === from && range.to === to);
  const selectedLabel = from && (selectedPreset?.label ?? formatCalendarDate(from, today));

  function selectRange(range: DateRange): void {
    setStep('closed');
    onChange(range);
  }

  return (
    <>
      <Chip
        label={selectedLabel ?? 'Date'}
        accessibilityLabel={selectedLabel && `Date: ${selectedLabel}`}
        isSelected={from !== undefined}
        hasMenu
        onPress={() => setStep('presets')}
      />
      <Sheet title="Date" isOpen={step !== 'closed'} onClose={() => setStep('closed')}>
        <View role="radiogroup" className="-mx-4">
          {presets.map((preset) => (
            <ChoiceRow
              key={preset.label}
              role="radio"
              title={preset.label}
              isChecked={preset === selectedPreset}
              onPress={() => selectRange(preset.range)}
            />
          ))}
          <ChoiceRow
            role="radio"
            title="Choose a day"
            subtitle={selectedPreset ? undefined : selectedLabel}
            isChecked={!selectedPreset}
            onPress={() => setStep('picker')}
          />
        </View>
        {step === 'picker' && (
          <DatePicker
            title="Choose a day"
            date={from ?? today}
            maximumDate={today}
            onPick={(date) => selectRange({ from: date, to: date })}
            onDismiss={() => setStep('presets')}
          />
        )}
      </Sheet>
    </>
  );
}

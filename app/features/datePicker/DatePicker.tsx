import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, Sheet } from '@/components';
import { useServices } from '@/context/ServicesContext';
import type { DatePickerProps } from '@/platform/types';

/** The system date picker, shown while mounted. The parent unmounts it from both callbacks. */
export function DatePicker({ title, ...props }: DatePickerProps & { title: string }): ReactElement {
  const { presentation, Picker } = useServices().datePicker;
  const [selectedDate, setSelectedDate] = useState(props.date);

  if (presentation === 'dialog') return <Picker {...props} />;

  // The iOS calendar also reports a date when its month or year wheel moves, so it needs Done.
  return (
    <Sheet
      isOpen
      title={title}
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onPick(selectedDate)} />}
    >
      <View className="items-center">
        <Picker {...props} date={selectedDate} onPick={setSelectedDate} />
      </View>
    </Sheet>
  );
}

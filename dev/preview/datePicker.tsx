import type { ReactElement } from 'react';

import type { DatePickerProps, DatePickerService } from '@/platform/types';

const INPUT_STYLE = {
  font: '18px system-ui',
  padding: 14,
  border: '1px solid #9ca3af',
  borderRadius: 12,
  colorScheme: 'light dark',
  color: 'FieldText',
};

function Picker({
  date,
  minimumDate,
  maximumDate = '9999-12-31',
  onPick,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={date}
      min={minimumDate}
      max={maximumDate}
      style={INPUT_STYLE}
      onChange={({ target }) => target.value !== '' && onPick(target.value)}
    />
  );
}

export const datePicker: DatePickerService = { presentation: 'inline', Picker };

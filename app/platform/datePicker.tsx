import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay, startOfDay } from 'date-fns';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { fromLocalDate, toLocalNoon } from '@/utils/dates';

import type { DatePickerProps, DatePickerService } from './types';

interface NativePickerProps {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onValueChange(event: unknown, date: Date): void;
  onDismiss(): void;
}

function toNativeProps({
  date,
  minimumDate,
  maximumDate,
  onPick,
  onDismiss,
}: DatePickerProps): NativePickerProps {
  return {
    value: toLocalNoon(date),
    minimumDate: minimumDate ? startOfDay(toLocalNoon(minimumDate)) : undefined,
    maximumDate: maximumDate ? endOfDay(toLocalNoon(maximumDate)) : undefined,
    onValueChange: (_event, pickedDate) => onPick(fromLocalDate(pickedDate)),
    onDismiss,
  };
}

// The library's Android component reopens the dialog whenever a callback's identity changes.
function DialogPicker(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(toNativeProps(props)));
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

function InlinePicker(props: DatePickerProps): ReactElement {
  return <DateTimePicker mode="date" display="inline" {...toNativeProps(props)} />;
}

export const datePicker: DatePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow } from './Choice';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" className="-mx-4">
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            isChecked={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

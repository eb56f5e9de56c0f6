import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layoutHooks';
import { TAB_LIST_ROLE } from './tabListRole';
import { Text } from './Text';
import { Touchable } from './Touchable';

const fillClassNames = {
  primary: 'bg-primary',
  success: 'bg-success',
  danger: 'bg-danger',
  gray: 'bg-gray-solid',
};

export interface Segment<Value> {
  value: Value;
  label: string;
  /** The background while selected. */
  fill?: keyof typeof fillClassNames;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches views; `radio` chooses a value. */
  role?: 'radio' | 'tab';
  /** Required in a row, where Yoga would give growing segments the row's whole width. */
  isContentSized?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isContentSized = false,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View
      // View flattening would mount the segments as siblings of the view that has the role.
      collapsable={false}
      accessibilityRole={role === 'tab' ? TAB_LIST_ROLE : 'radiogroup'}
      aria-label={label}
      className={clsx(
        'max-w-full flex-row rounded-field bg-inset px-1',
        isLargeText && 'flex-wrap',
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={role === 'radio' ? isSelected : undefined}
            aria-selected={role === 'tab' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className={clsx('min-w-12 shrink py-1', !isContentSized && 'grow')}
          >
            <View
              className={clsx(
                'min-h-10 grow justify-center rounded-[9px] px-2.5',
                isSelected && fillClassNames[option.fill ?? 'primary'],
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'on-solid' : 'muted-inset'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

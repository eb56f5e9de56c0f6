import type { ReactElement } from 'react';

import { FormField, type FormFieldProps } from './FormField';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FormFieldProps {
  value: string | null | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like a TextField and opens a picker. */
export function SelectField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...field
}: SelectFieldProps): ReactElement {
  return (
    <FormField {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={value ?? placeholder}
        onPress={() => onPress()}
        className="min-h-12 flex-row items-center gap-2 rounded-field border-[1.5px] border-border bg-inset px-3 py-2"
      >
        <Text color={value ? 'foreground' : 'muted-inset'} className="flex-1">
          {value ?? placeholder}
        </Text>
        <Icon name={icon} color="muted-inset" />
      </Touchable>
    </FormField>
  );
}

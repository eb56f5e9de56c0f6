import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/theme';

import { FormField, type FormFieldProps } from './FormField';
import { useIsLargeText } from './layoutHooks';

interface TextFieldProps extends FormFieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

/** Pass `defaultValue` instead of `value` where users dictate: a controlled input interrupts it. */
export function TextField({
  label,
  error,
  hint,
  multiline,
  className,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const multilineHeight = useIsLargeText() ? 'max-h-48 min-h-36' : 'max-h-48 min-h-24';
  return (
    <FormField label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        multiline={multiline}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors['muted-inset']}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-field border-[1.5px] bg-inset p-3 text-[16px] text-foreground',
          multiline ? multilineHeight : 'min-h-12',
          error ? 'border-red-solid' : 'border-border focus:border-accent',
          className,
        )}
        {...props}
      />
    </FormField>
  );
}

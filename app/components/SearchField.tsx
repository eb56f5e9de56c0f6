import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends TextInputProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Set on a card or sheet, where the default surface background would not show. */
  isInset?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  isInset = false,
  className,
  ...props
}: SearchFieldProps): ReactElement {
  const colors = useColors();
  const mutedColor = isInset ? 'muted-inset' : 'muted';
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-field border border-border pl-4',
        isInset ? 'bg-inset' : 'bg-surface',
        className,
      )}
    >
      <Icon name="search-outline" color={mutedColor} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[mutedColor]}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-12 min-w-0 flex-1 px-3 text-[16px] text-foreground"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color={mutedColor}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

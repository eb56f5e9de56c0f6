import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ContentColumn } from './ContentColumn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a chevron to a chip that opens a list of options. */
  hasMenu?: boolean;
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
}

/** Drawn 40 dp high inside a 48 dp target. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  isLabelHidden = false,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'on-solid' : 'foreground';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="py-1"
    >
      <View
        className={clsx(
          'min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        {!isLabelHidden && (
          <Text variant="secondary" weight="medium" color={color} numberOfLines={1}>
            {label}
          </Text>
        )}
        {hasMenu && <Icon name="chevron-down" size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** One scrolling line of chips with the page margin built in, for use directly under a Header. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ContentColumn className="pb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </ContentColumn>
  );
}

/** Wrapping chips, for use in a form. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}

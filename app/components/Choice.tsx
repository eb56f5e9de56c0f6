import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './layoutHooks';
import { RowContent, type RowContentProps } from './ListRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

const indicatorIcons = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

type ChoiceRole = keyof typeof indicatorIcons;

interface ChoiceProps {
  title: string;
  isChecked: boolean;
  onPress: () => void;
}

function ChoiceIndicator({
  role,
  isChecked,
}: {
  role: ChoiceRole;
  isChecked: boolean;
}): ReactElement {
  const { checked, unchecked } = indicatorIcons[role];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={26}
      color={isChecked ? 'accent' : 'outline'}
    />
  );
}

/** A checkbox or radio row of a ListCard. */
export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...content
}: ChoiceProps &
  Pick<RowContentProps, 'subtitle' | 'trailing'> & { role: ChoiceRole }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      onPress={() => onPress()}
      className="min-h-[52px] justify-center px-4 py-3"
    >
      <RowContent {...content} leading={<ChoiceIndicator role={role} isChecked={isChecked} />} />
    </Touchable>
  );
}

/** A radio option drawn as its own card. */
export function ChoiceCard({
  isChecked,
  onPress,
  ...content
}: ChoiceProps & Pick<RowContentProps, 'subtitle' | 'leading'>): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      onPress={() => onPress()}
      style={shadows.card}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border-2 p-3.5',
        isChecked ? 'border-accent bg-selected' : 'border-surface bg-surface',
      )}
    >
      <View className="flex-1">
        <RowContent {...content} />
      </View>
      <ChoiceIndicator role="radio" isChecked={isChecked} />
    </Touchable>
  );
}

/** A checkbox option in a TileGrid. */
export function ChoiceTile({
  title,
  icon,
  isChecked,
  onPress,
}: ChoiceProps & { icon: IconName }): ReactElement {
  const isFullWidth = useIsLargeText();
  const color = isChecked ? 'accent' : 'foreground';
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={clsx(
        'min-h-14 grow flex-row items-center gap-2 rounded-field border-2 px-2.5 py-1.5',
        isFullWidth ? 'basis-full' : 'basis-2/5',
        isChecked ? 'border-accent bg-selected' : 'border-inset bg-inset',
      )}
    >
      <Icon name={isChecked ? 'checkmark-circle' : icon} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {title}
      </Text>
    </Touchable>
  );
}

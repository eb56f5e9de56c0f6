import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** One line, 6 + 16 × fontScale dp high. */
export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      {icon && <Icon name={icon} size={13} color={`${tone}-text`} />}
      <Text
        variant="caption"
        weight="semibold"
        color={`${tone}-text`}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

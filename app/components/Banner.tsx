import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type Tone } from '@/theme';

import { useAnnouncement } from './announcements';
import { Icon, type IconName } from './Icon';
import { useIsLargeText } from './layoutHooks';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** A bold sentence before the message. */
  title?: string;
  /** A count or the name of the action, at the trailing edge. */
  trailingLabel?: string;
  onPress?: () => void;
  /** Set when the banner reports the result of an action. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  icon,
  message,
  title,
  trailingLabel,
  onPress,
  isAnnounced = false,
}: BannerProps): ReactElement {
  const colors = useColors();
  const isStacked = useIsLargeText();
  const color = `${tone}-text` as const;
  const label = [title, message, trailingLabel].filter(Boolean).join(' ');
  useAnnouncement(isAnnounced ? label : null);

  const trailingText = trailingLabel !== undefined && (
    <Text variant="label" color={color}>
      {trailingLabel}
    </Text>
  );
  const content = (
    <View
      className="min-h-10 flex-row items-center gap-2 rounded-field px-3 py-2.5"
      style={{ backgroundColor: colors[`${tone}-tint`] }}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1">
        {title !== undefined && (
          <Text variant="label" color={color}>
            {title}
          </Text>
        )}
        <Text variant="secondary" weight={title ? 'regular' : 'medium'} color={color}>
          {message}
        </Text>
        {isStacked && trailingText}
      </View>
      {!isStacked && trailingText}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={label} hitSlop={4} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

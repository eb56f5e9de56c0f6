import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { useIsLargeText } from './layoutHooks';
import { Text } from './Text';

/** Two columns of tiles; an odd last tile takes the full width. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

function useTileClassName(): string {
  return clsx('grow', useIsLargeText() ? 'basis-full' : 'basis-2/5');
}

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
}

export function Tile({
  icon,
  tone,
  title,
  subtitle,
  onPress,
}: TileProps & { subtitle: string; onPress: () => void }): ReactElement {
  return (
    <Card
      accessibilityLabel={`${title}, ${subtitle}`}
      onPress={onPress}
      className={useTileClassName()}
    >
      <IconBadge icon={icon} tone={tone} />
      <View className="-mt-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
    </Card>
  );
}

export function StatTile({
  icon,
  tone,
  title,
  value,
  onPress,
}: TileProps & { value: number | string; onPress?: () => void }): ReactElement {
  const label = `${title}: ${value}`;
  return (
    <Card accessibilityLabel={label} onPress={onPress} className={useTileClassName()}>
      <View accessible={!onPress} aria-label={onPress ? undefined : label} className="-my-1 gap-1">
        <View className="flex-row items-center gap-2.5">
          <IconBadge icon={icon} tone={tone} size={32} />
          <Text variant="number" className="flex-1">
            {value}
          </Text>
          {onPress && <Icon name="chevron-forward" color="muted" />}
        </View>
        <Text variant="secondary">{title}</Text>
      </View>
    </Card>
  );
}

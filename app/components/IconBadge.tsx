import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  /** Without a tone the badge is the neutral rounded square of settings rows. */
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 40 }: IconBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      className={clsx('items-center justify-center', tone ? 'rounded-full' : 'rounded-field')}
      style={{
        width: size,
        height: size,
        backgroundColor: colors[tone ? (`${tone}-tint` as const) : 'inset'],
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={tone ? `${tone}-text` : 'foreground'} />
    </View>
  );
}

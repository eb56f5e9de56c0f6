// The package's root module would put every icon font into the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control or a neighboring text carries the meaning. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

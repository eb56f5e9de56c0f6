import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '@/theme';

export function Logo({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" fill="none" aria-hidden>
      <Path
        d="M21 27v-8a11 11 0 0 1 22 0v8"
        stroke={colors['blue-text']}
        strokeWidth={5.5}
        strokeLinecap="round"
      />
      <Rect x={10} y={25} width={44} height={34} rx={8} fill={colors.primary} />
      <Path d="M10 34h44M10 42h44M10 50h44" stroke={colors['blue-solid']} strokeWidth={1.2} />
      <Path
        d="M23 42l7 7 12-14"
        stroke={colors['on-solid']}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

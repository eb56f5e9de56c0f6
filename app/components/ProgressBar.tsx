import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from '@/theme';

export interface ProgressSegment {
  value: number;
  color: ColorName;
}

export interface ProgressProps {
  /** The accessibility label. */
  label: string;
  segments: ProgressSegment[];
  total: number;
}

export function sumSegments(segments: ProgressSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.value, 0);
}

export function ProgressBar({
  label,
  segments,
  total,
  isOnSolid = false,
}: ProgressProps & { isOnSolid?: boolean }): ReactElement {
  const colors = useColors();
  const value = sumSegments(segments);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      className={clsx(
        'h-2 flex-row gap-0.5 overflow-hidden rounded-full',
        isOnSolid ? 'bg-white/25' : 'bg-neutral',
      )}
    >
      {segments
        .filter((segment) => segment.value > 0)
        .map(({ color, value: flexGrow }) => (
          <View key={color} style={{ flexGrow, minWidth: 4, backgroundColor: colors[color] }} />
        ))}
      {value < total && <View style={{ flexGrow: total - value }} />}
    </View>
  );
}

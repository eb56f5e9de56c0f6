import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useColors } from '@/theme';

import { sumSegments, type ProgressProps } from './ProgressBar';
import { Text } from './Text';

const SIZE = 104;
const STROKE_WIDTH = 11;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const circleProps = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

export function ProgressRing({ label, segments, total }: ProgressProps): ReactElement {
  const colors = useColors();
  const divisor = Math.max(total, 1);
  // Rounded down, so that 100% means complete.
  const percentage = Math.floor((sumSegments(segments) * 100) / divisor);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={`${percentage}%`}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View style={[StyleSheet.absoluteFill, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circleProps} stroke={colors.neutral} />
          {segments.map((segment, index) => (
            <Circle
              key={segment.color}
              {...circleProps}
              stroke={colors[segment.color]}
              strokeDasharray={[(segment.value / divisor) * CIRCUMFERENCE, CIRCUMFERENCE]}
              strokeDashoffset={(-sumSegments(segments.slice(0, index)) / divisor) * CIRCUMFERENCE}
            />
          ))}
        </Svg>
      </View>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {percentage}%
      </Text>
    </View>
  );
}

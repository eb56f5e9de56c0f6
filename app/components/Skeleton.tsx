import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

import { Card } from './Card';

const pulseAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** Pulsing cards for a first load. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const isAnimated = !useReducedMotion();
  return (
    <Animated.View style={isAnimated && pulseAnimation}>
      <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-3">
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} className="flex-row items-center">
            <View className="size-11 rounded-full bg-neutral" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-1/2 rounded-badge bg-neutral" />
              <View className="h-3 w-3/4 rounded-badge bg-neutral" />
            </View>
          </Card>
        ))}
      </View>
    </Animated.View>
  );
}

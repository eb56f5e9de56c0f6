import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from './Card';

/** Pulsing cards for a first load. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View style={animatedStyle}>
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

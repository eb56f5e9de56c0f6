import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const fadeAnimation: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
};

/** Covers its parent and fades in. */
export function FadeIn({ children }: { children: ReactNode }): ReactElement {
  const isAnimated = !useReducedMotion();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, isAnimated && fadeAnimation]}>
      {children}
    </Animated.View>
  );
}

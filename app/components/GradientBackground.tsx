import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors, type ColorName } from '@/theme';

/** A top-to-bottom gradient behind its later siblings. */
export function GradientBackground({ from, to }: { from: ColorName; to: ColorName }): ReactElement {
  const colors = useColors();
  return <LinearGradient colors={[colors[from], colors[to]]} style={StyleSheet.absoluteFill} />;
}

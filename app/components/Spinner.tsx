import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors, type ColorName } from '@/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
  label?: string;
}

export function Spinner({
  color = 'accent',
  size = 'small',
  label = 'Loading',
}: SpinnerProps): ReactElement {
  const colors = useColors();
  // ActivityIndicator does not translate `aria-label` for the native view.
  return <ActivityIndicator color={colors[color]} size={size} accessibilityLabel={label} />;
}

import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layoutHooks';

/** Gives buttons equal widths, and stacks them when the font size is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View className={clsx('gap-3 self-stretch', !isStacked && 'flex-row')}>
      {Children.map(
        children,
        (button) => button && <View className={clsx(!isStacked && 'flex-1')}>{button}</View>,
      )}
    </View>
  );
}

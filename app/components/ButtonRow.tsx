import { clsx } from 'clsx';
import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from './layoutHooks';

export const ButtonRowContext = createContext(false);

/** Gives buttons equal sizes, and stacks them when the font size is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <ButtonRowContext value>
      <View className={clsx('gap-3 self-stretch', !isStacked && 'flex-row')}>
        {Children.map(
          children,
          (button) => button && <View className={clsx(!isStacked && 'flex-1')}>{button}</View>,
        )}
      </View>
    </ButtonRowContext>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTwoPane } from './layoutHooks';

interface TwoPaneProps {
  primary: ReactNode;
  /** Mounted only where `useIsTwoPane` is true. */
  secondary: ReactNode;
}

/** Two Screens side by side. The primary one keeps its state when the window is resized. */
export function TwoPane({ primary, secondary }: TwoPaneProps): ReactElement {
  const isTwoPane = useIsTwoPane();
  return (
    <View className="flex-1 flex-row bg-page">
      <View className={isTwoPane ? 'w-[390px] border-r border-border' : 'flex-1'}>{primary}</View>
      {isTwoPane && <View className="flex-1">{secondary}</View>}
    </View>
  );
}

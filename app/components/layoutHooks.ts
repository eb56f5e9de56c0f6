import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TWO_PANE_MIN_WIDTH = 768;
const LARGE_TEXT_MIN_SCALE = 1.35;

export function useIsTwoPane(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

/** Whether side-by-side content should stack to fit the system font size. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}

/** The bottom safe-area inset, or 0 above the tab bar, which already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Dimensions } from 'react-native';

const TABLET_MIN_EDGE = 600;

/** Android's manifest cannot lock phones to portrait while tablets rotate. */
export function lockPhoneToPortrait(): void {
  const { width, height } = Dimensions.get('screen');
  if (Math.min(width, height) < TABLET_MIN_EDGE) void lockAsync(OrientationLock.PORTRAIT_UP);
}

import { Dimensions, type ScaledSize } from 'react-native';

export const phoneWindow: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const tabletWindow: ScaledSize = { width: 1024, height: 768, scale: 2, fontScale: 1 };

/** Applies to the rest of the test file. */
export function setWindow(size: ScaledSize): void {
  Dimensions.set({ window: size, screen: size });
}

import type { ViewStyle } from 'react-native';

/**
 * Plain styles, because NativeWind's `shadow-*` classes declare a CSS variable, and a component
 * that gains one after its first render is remounted.
 */
export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.08)' },
  raised: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)' },
  bottomBar: { boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.12)' },
} satisfies Record<string, ViewStyle>;

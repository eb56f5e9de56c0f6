import type { TextStyle } from 'react-native';

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const textVariants = {
  display: { fontSize: 40, lineHeight: 48, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  number: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type FontWeight = keyof typeof fontWeights;
export type TextVariant = keyof typeof textVariants;

import colorTokens from './colors.json';

export type ColorScheme = 'light' | 'dark';
export type ColorName = keyof typeof colorTokens;
export type Palette = Record<ColorName, string>;

/** A hue with three tokens: `-tint` for backgrounds, `-text` on that tint and `-solid` for charts. */
export type Tone = 'blue' | 'emerald' | 'violet' | 'gray' | 'amber' | 'red';

function buildPalette(scheme: ColorScheme): Palette {
  const entries = Object.entries(colorTokens).map(([name, token]) => [name, token[scheme]]);
  return Object.fromEntries(entries) as Palette;
}

export const palettes: Record<ColorScheme, Palette> = {
  light: buildPalette('light'),
  dark: buildPalette('dark'),
};

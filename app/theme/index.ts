export type { ColorName, ColorScheme, Tone } from './palette';
export { shadows } from './shadows';
export { statusTones } from './statusTones';
export { ThemeScope, useColors } from './ThemeScope';
export { textVariants } from './typography';

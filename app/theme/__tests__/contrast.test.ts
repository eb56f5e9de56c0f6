import { palettes, type ColorName, type Tone } from '../palette';

const TONES: Tone[] = ['blue', 'emerald', 'violet', 'gray', 'amber', 'red'];

function pairColors(color: ColorName, backgrounds: ColorName[]) {
  return backgrounds.map((background) => [color, background] as const);
}

const textPairs = [
  ...pairColors('foreground', ['page', 'surface', 'inset', 'selected', 'neutral', 'brand-start']),
  ...pairColors('muted', ['page', 'surface', 'selected', 'brand-start', 'brand-end']),
  ...pairColors('muted-inset', ['inset', 'neutral']),
  ...pairColors('accent', ['page', 'surface', 'selected']),
  ...pairColors('on-solid', ['primary', 'success', 'success-deep', 'danger', 'gray-solid']),
  ...TONES.flatMap((tone) => pairColors(`${tone}-text`, [`${tone}-tint`, 'surface'])),
];

const outlinePairs = [
  ...pairColors('outline', ['surface', 'selected']),
  ...pairColors('red-solid', ['surface']),
];

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('measures the known ratio of #777777 on white', () => {
  expect(getContrastRatio('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  it.each(textPairs)('has a contrast of 4.5:1 for %s text on %s', (color, background) => {
    expect(getContrastRatio(palette[color], palette[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(outlinePairs)('has a contrast of 3:1 for a %s border on %s', (color, background) => {
    expect(getContrastRatio(palette[color], palette[background])).toBeGreaterThanOrEqual(3);
  });
});

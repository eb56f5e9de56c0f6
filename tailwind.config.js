const colorTokens = require('./app/theme/colors.json');

// ThemeScope assigns each variable its light or dark value.
const semanticColors = Object.fromEntries(
  Object.keys(colorTokens).map((name) => [name, `var(--color-${name})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { transparent: 'transparent', white: '#FFFFFF', black: '#000000', ...semanticColors },
    extend: {
      borderRadius: {
        badge: '8px',
        field: '12px',
        button: '14px',
        card: '16px',
        dialog: '20px',
        sheet: '24px',
      },
      maxWidth: { dialog: '420px' },
    },
  },
};

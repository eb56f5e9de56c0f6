const path = require('node:path');

/** @type {import('tailwindcss').Config} */
module.exports = {
  ...require('../tailwind.config'),
  content: [path.join(__dirname, '../app/**/*.{ts,tsx}')],
  darkMode: 'class',
};

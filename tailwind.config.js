const { accents, fonts, themes } = require('./src/components/theme/tokens.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#FFFFFF',
      ...accents,
      ...Object.fromEntries(Object.keys(themes.dark).map(name => [name, `var(--${name})`])),
    },
    // Android selects a font by file name, so each weight is its own family.
    fontFamily: fonts,
    extend: { borderRadius: { card: '16px', widget: '22px' } },
  },
};

const {light} = require('./src/theme/colors.json');

/** Colours are CSS variables, which ThemeScope sets for its subtree. */
const colors = Object.fromEntries(Object.keys(light).map(token => [token, `var(--color-${token})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/{standIns,device,preview}/**/*.tsx'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {...colors, transparent: 'transparent'},
    fontFamily: {
      regular: 'Inter-Regular',
      medium: 'Inter-Medium',
      semibold: 'Inter-SemiBold',
      bold: 'Inter-Bold',
      book: 'Literata-SemiBold',
    },
    // Each weight is its own family, because Android ignores fontWeight on a custom font.
    fontWeight: {},
    fontSize: {
      12: ['12px', '16px'],
      13: ['13px', '18px'],
      15: ['15px', '21px'],
      16: ['16px', '22px'],
      // No line height: iOS misplaces the text of a single-line TextInput that has one.
      input: '16px',
      20: ['20px', '26px'],
      24: ['24px', '30px'],
      32: ['32px', '40px'],
      64: ['64px', '76px'],
    },
    extend: {borderRadius: {badge: '8px', control: '14px', card: '20px'}},
  },
};

const path = require('node:path');
const { COLUMN_WIDTH, FONTS, PALETTES, RADII, TYPE } = require('./src/constants/theme');

const mapValues = (table, change) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value, name)]));
const rem = (pixels) => `${pixels / 16}rem`;
const STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 48, 64, 72];

module.exports = {
  content: ['App.js', 'src/**/*.js', 'platform/**/*.js'].map((pattern) => path.join(__dirname, pattern)),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(PALETTES.light, (_, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    // Only type is in rem, so a browser's text size enlarges words and not margins, as a phone's does.
    fontSize: mapValues(TYPE, (sizes) => sizes.map(rem)),
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    // Each weight of Inter is its own family.
    fontWeight: {},
    fontFamily: mapValues(FONTS, (family) => [family]),
    extend: { maxWidth: { column: `${COLUMN_WIDTH}px` } },
  },
};

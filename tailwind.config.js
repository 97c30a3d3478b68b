const { COLORS, FONTS } = require('./constants/theme');

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(key, value)]));

module.exports = {
  content: ['./{app,features,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-semibold` and its kin name font families here.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      fontFamily: mapValues(FONTS, (_, family) => [family]),
      colors: mapValues(COLORS.light, (name) => `rgb(var(--${name}) / <alpha-value>)`),
      borderRadius: { segment: '10px' },
    },
  },
};

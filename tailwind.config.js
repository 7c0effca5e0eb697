const { PALETTES, RADII } = require('./src/constants/theme');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, transform(value, name)]));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{js,jsx}', '!./src/**/*.test.{js,jsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    borderRadius: mapValues(RADII, radius => `${radius}px`),
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      // ThemeProvider sets these variables from the active palette.
      ...mapValues(PALETTES.light, (_color, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
    },
  },
};

const {colors, fonts, fontSizes, radii} = require('./src/constants/theme');

const toKebabCase = name => name.replace(/[A-Z]/g, '-$&').toLowerCase();
const mapTokens = (tokens, mapValue) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      toKebabCase(name),
      mapValue(value),
    ]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // Each Pretendard weight is its own font family, so `font-bold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: mapTokens(colors, color => color),
    fontFamily: mapTokens(fonts, family => [family]),
    fontSize: mapTokens(fontSizes, ({size, lineHeight}) => [
      `${size}px`,
      `${lineHeight}px`,
    ]),
    extend: {borderRadius: mapTokens(radii, radius => `${radius}px`)},
  },
};

const { PALETTE, CORNERS, SHADOWS, SIZES } = require('./src/constants/tokens.ts');

const inPixels = (sizes) => Object.fromEntries(Object.entries(sizes).map(([name, px]) => [name, `${px}px`]));

// Space is in pixels and type in rem, so that larger text leaves room for itself.
const SPACE_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 40, 48,
];

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...PALETTE },
    spacing: inPixels({
      ...Object.fromEntries(SPACE_STEPS.map((step) => [step, step * 4])),
      px: 1,
      ...SIZES,
    }),
    borderRadius: inPixels(CORNERS),
    extend: { boxShadow: SHADOWS },
  },
};

const { colors, layout, radii } = require('./src/theme/tokens.ts');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: {
        control: `${radii.control}px`,
        card: `${radii.card}px`,
        sheet: `${radii.sheet}px`,
      },
      spacing: { gutter: `${layout.gutter}px`, touch: `${layout.minTouchTarget}px` },
      maxWidth: { content: `${layout.contentMaxWidth}px`, dialog: `${layout.dialogMaxWidth}px` },
    },
  },
  // On a device, adding one of these classes after the first render remounts the component.
  corePlugins: {
    animation: false,
    boxShadow: false,
    fontVariantNumeric: false,
    rotate: false,
    scale: false,
    transform: false,
    transitionProperty: false,
  },
};

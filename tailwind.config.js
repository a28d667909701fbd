const { PALETTES, cssVariablesOf } = require('./shared/theme/tokens');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./{app,features,shared}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These set variables on most elements of the web build, which slows each style pass.
  corePlugins: {
    backdropFilter: false,
    backgroundOpacity: false,
    borderOpacity: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    textOpacity: false,
    touchAction: false,
    transform: false,
  },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(PALETTES.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
      ),
      borderRadius: { card: '22px' },
    },
  },
  plugins: [
    // The colours until ThemeRoot takes over, so that a dark device never flashes a light page.
    ({ addBase }) =>
      addBase({
        ':root': cssVariablesOf('light'),
        '@media (prefers-color-scheme: dark)': { ':root': cssVariablesOf('dark') },
      }),
  ],
};

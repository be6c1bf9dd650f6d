const palette = require('./src/lib/theme/palette.json');

function createColorVariables(colors) {
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [
      `--color-${name}`,
      hex
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    fontSize: {
      title: ['28px', '34px'],
      heading: ['19px', '24px'],
      body: ['15px', '20px'],
      // A line height would push a text input's text down on iOS.
      input: '15px',
      secondary: ['13px', '18px'],
      caption: ['11px', '14px'],
    },
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map(name => [
          name,
          `rgb(var(--color-${name}) / <alpha-value>)`,
        ]),
      ),
      borderRadius: {
        row: '12px',
        dialog: '14px',
        card: '16px',
        sheet: '20px',
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(palette.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(palette.dark),
        },
      }),
  ],
};

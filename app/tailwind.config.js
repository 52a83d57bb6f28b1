const path = require('node:path');
const palette = require('./src/utils/colour-roles.json');

const channels = hex =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)).join(' ');
const mapRoles = (scheme, toEntry) =>
  Object.fromEntries(Object.entries(scheme).map(toEntry));
const variables = scheme =>
  mapRoles(scheme, ([role, hex]) => [`--${role}`, channels(hex)]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    // Each colour is a role that follows the theme, so no screen needs a `dark:` twin.
    colors: {
      transparent: 'transparent',
      ...mapRoles(palette.light, ([role]) => [
        role,
        `rgb(var(--${role}) / <alpha-value>)`,
      ]),
    },
    fontFamily: {sans: ['NotoSansJP-Medium'], heavy: ['NotoSansJP-ExtraBold']},
    extend: {
      borderRadius: {card: '12px', hero: '20px', dialog: '24px', sheet: '30px'},
      maxWidth: {phone: '480px'},
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': variables(palette.light),
        '.dark:root': variables(palette.dark),
      }),
  ],
};

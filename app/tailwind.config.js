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
    extend: {
      // Outside `extend`, NativeWind's preset would replace `sans` with the phone's own font.
      fontFamily: {
        sans: ['NotoSansJP-Medium'],
        heavy: ['NotoSansJP-ExtraBold'],
      },
      // Yoga's rounding makes five times 20% wider than the row on some Android screens.
      width: {'1/5': '19.99%'},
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
    // Android would pad an input to the font's tallest glyph, which is 2.85 em in Noto Sans JP.
    ({addUtilities}) =>
      addUtilities({
        '.font-sans, .font-heavy': {'-rn-include-font-padding': 'false'},
      }),
  ],
};

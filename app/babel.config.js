const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod re-exports namespaces, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Only the phone entry reads build settings; it hands them on.
      test: file => file === path.join(__dirname, 'index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          {
            path: path.join(__dirname, '.env'),
            allowlist: ['API_URL', 'BUGSNAG_API_KEY'],
            quiet: true,
          },
        ],
      ],
    },
  ],
};

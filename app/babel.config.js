module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod re-exports namespaces, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};

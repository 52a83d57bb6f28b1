// Prints the styles that Metro would build into the phone app. Tailwind's loader needs a process outside Jest.
process.env.NATIVEWIND_OS = 'ios';

const {readFileSync} = require('node:fs');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const postcss = require('postcss');
const {cssToReactNativeRuntime} = require('react-native-css-interop/css-to-rn');
const tailwind = require('tailwindcss');

const from = require.resolve('../../global.css');

postcss([tailwind(require('../../tailwind.config'))])
  .process(readFileSync(from), {from})
  .then(({css}) => {
    const options = {...cssToReactNativeRuntimeOptions, inlineRem: 16};
    process.stdout.write(JSON.stringify(cssToReactNativeRuntime(css, options)));
  });

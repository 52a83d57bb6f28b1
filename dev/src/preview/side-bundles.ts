import {readFile} from 'node:fs/promises';
import {build} from 'esbuild';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import loadConfig from 'tailwindcss/loadConfig';
import {fromRoot} from './paths';

async function buildStyles() {
  const from = fromRoot('app/global.css');
  const config = {
    ...loadConfig(fromRoot('app/tailwind.config.js')),
    content: ['app/src', 'dev/src/browser', 'dev/src/preview'].map(folder =>
      fromRoot(folder, '**/*.{ts,tsx}'),
    ),
  };
  const {css} = await postcss(tailwind(config)).process(await readFile(from), {
    from,
  });
  return css;
}

async function buildScript(entry: string) {
  const {outputFiles} = await build({
    entryPoints: [fromRoot('dev/src/browser', entry)],
    bundle: true,
    format: 'esm',
    minify: true,
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}

/** All that the pages load from /bundles except the app. None of it uses React Native. */
export const SIDE_BUNDLES = [
  {file: 'styles.css', type: 'text/css', build: buildStyles},
  {
    file: 'panel.js',
    type: 'text/javascript',
    build: () => buildScript('panel-entry.tsx'),
  },
  {
    file: 'vision.js',
    type: 'text/javascript',
    build: () => buildScript('vision/worker.ts'),
  },
];

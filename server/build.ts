import {transformFile} from '@swc/core';
import {build, type Plugin} from 'esbuild';
import {dependencies} from './package.json';

/** esbuild cannot emit the decorator metadata that Nest injects by. */
const decoratorMetadata: Plugin = {
  name: 'swc',
  setup(bundler) {
    bundler.onLoad({filter: /\.ts$/}, async ({path}) => {
      const {code} = await transformFile(path, {
        sourceMaps: 'inline',
        jsc: {
          target: 'es2022',
          parser: {syntax: 'typescript', decorators: true},
          transform: {
            legacyDecorator: true,
            decoratorMetadata: true,
            useDefineForClassFields: false,
          },
        },
      });
      return {contents: code};
    });
  },
};

async function buildServer(outdir: string): Promise<void> {
  const {metafile} = await build({
    absWorkingDir: __dirname,
    entryPoints: ['src/main.ts', 'src/operate.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Everything else is bundled, which is core and what core needs.
    external: Object.keys(dependencies),
    // OpenAPI and the log name things after their classes.
    keepNames: true,
    sourcemap: true,
    metafile: true,
    logLevel: 'info',
    plugins: [decoratorMetadata],
  });
  const unshippable = Object.keys(metafile.inputs).filter(path =>
    path.startsWith('../dev/'),
  );
  if (unshippable.length > 0) {
    throw new Error(`The server imports from dev/: ${unshippable.join(', ')}`);
  }
}

void buildServer(process.argv[2] ?? 'dist');

import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {runBuild} from 'metro';
import {APP_ENTRY, createMetroConfig, TRANSFORM_PROFILE} from './metro-config';
import {fromRoot} from './paths';
import {SIDE_BUNDLES} from './side-bundles';

async function buildApp() {
  const {code} = await runBuild(createMetroConfig(), {
    entry: fromRoot(`${APP_ENTRY}.tsx`),
    platform: 'web',
    dev: false,
    // Readable stack traces matter more here than size.
    minify: false,
    unstable_transformProfile: TRANSFORM_PROFILE,
  });
  return code;
}

/** Writes a release build into a folder that exists, for `builtBundles` to serve. */
export async function buildPreview(folder: string): Promise<void> {
  await Promise.all(
    [{file: 'app.js', build: buildApp}, ...SIDE_BUNDLES].map(
      async ({file, build}) =>
        writeFile(path.join(folder, file), await build()),
    ),
  );
}

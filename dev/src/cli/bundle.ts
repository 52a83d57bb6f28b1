// Makes both release bundles, prints their sizes, and fails if they or the server build hold dev code.
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {fromRoot} from '../preview/paths';
import {bundleApp, PLATFORMS} from '../release/bundle-app';
import {unshippedSources} from '../release/unshipped-sources';

const SERVER_BUILD = fromRoot('server/dist');

const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function check(build: string, sourceMap: string): void {
  const found = unshippedSources(sourceMap, fromRoot());
  if (found.length > 0) {
    console.error(`${build} must not hold:\n  ${found.join('\n  ')}`);
    process.exitCode = 1;
  } else {
    console.log(`${build}: nothing from dev/`);
  }
}

for (const platform of PLATFORMS) {
  const {sourceMap, scriptBytes, bytecodeBytes} = bundleApp(platform);
  console.log(
    `${platform}: ${megabytes(bytecodeBytes)} of Hermes bytecode, from ${megabytes(scriptBytes)} of JavaScript`,
  );
  check(platform, sourceMap);
}

if (existsSync(SERVER_BUILD)) {
  readdirSync(SERVER_BUILD, {encoding: 'utf8', recursive: true})
    .filter(file => file.endsWith('.js'))
    .forEach(file =>
      check(`server ${file}`, path.join(SERVER_BUILD, `${file}.map`)),
    );
} else {
  console.log('server: not checked; run `npm run build` first');
}

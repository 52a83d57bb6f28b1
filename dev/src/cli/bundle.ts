// Makes both release bundles, prints their sizes, and fails if they or the server build hold dev code.
// It also brings the app's list of licences up to date, and fails if that was needed.
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {fromRoot} from '../preview/paths';
import {bundleApp, PLATFORMS} from '../release/bundle-app';
import {shippedLicences} from '../release/licences';
import {sourcesOf, unshippedSources} from '../release/unshipped-sources';

const SERVER_BUILD = fromRoot('server/dist');
const LICENCES = 'app/src/assets/licences.json';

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

function checkLicences(sources: string[]): void {
  const licences = shippedLicences(sources, fromRoot());
  const current = `${JSON.stringify(licences, null, 2)}\n`;
  if (current === readFileSync(fromRoot(LICENCES), 'utf8')) {
    console.log(`licences: all ${licences.length} are listed`);
  } else {
    writeFileSync(fromRoot(LICENCES), current);
    console.error(`${LICENCES} was out of date. Review and commit it.`);
    process.exitCode = 1;
  }
}

const bundled: string[] = [];
for (const platform of PLATFORMS) {
  const {sourceMap, scriptBytes, bytecodeBytes} = bundleApp(platform);
  console.log(
    `${platform}: ${megabytes(bytecodeBytes)} of Hermes bytecode, from ${megabytes(scriptBytes)} of JavaScript`,
  );
  check(platform, sourceMap);
  bundled.push(...sourcesOf(sourceMap));
}
checkLicences(bundled);

if (existsSync(SERVER_BUILD)) {
  readdirSync(SERVER_BUILD, {encoding: 'utf8', recursive: true})
    .filter(file => file.endsWith('.js'))
    .forEach(file =>
      check(`server ${file}`, path.join(SERVER_BUILD, `${file}.map`)),
    );
} else {
  console.log('server: not checked; run `npm run build` first');
}

import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {unshippedSources} from './unshipped-sources';

const folder = mkdtempSync(join(tmpdir(), 'tsumoreshi-map-'));
// A checkout may itself lie in a folder named dev.
const root = join(folder, 'dev', 'tsumoreshi');
afterAll(() => rmSync(folder, {recursive: true}));

function unshippedAmong(sources) {
  mkdirSync(join(root, 'server/dist'), {recursive: true});
  const sourceMap = join(root, 'server/dist/main.js.map');
  writeFileSync(sourceMap, JSON.stringify({version: 3, sources}));
  return unshippedSources(sourceMap, root);
}

test('finds dev files by absolute path, relative path and workspace link', () => {
  expect(
    unshippedAmong([
      join(root, 'dev/src/cards.ts'),
      '../../dev/src/logins.ts',
      '../../node_modules/@tsumoreshi/dev/src/clock.ts',
    ]),
  ).toEqual([
    'dev/src/cards.ts',
    'dev/src/logins.ts',
    'node_modules/@tsumoreshi/dev/src/clock.ts',
  ]);
});

test('passes shipped code and libraries with a dev folder of their own', () => {
  expect(
    unshippedAmong([
      '../src/main.ts',
      join(root, 'app/src/services/device/files.ts'),
      join(root, 'node_modules/immer/dev/index.js'),
    ]),
  ).toEqual([]);
});

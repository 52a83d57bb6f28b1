import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import shown from '@tsumoreshi/app/src/assets/licences.json';
import {fromRoot} from '../preview/paths';
import {shippedLicences} from './licences';

const root = mkdtempSync(path.join(tmpdir(), 'licences-'));
afterAll(() => rmSync(root, {recursive: true}));

/** The licences of an app whose bundle holds a file of that package, which another one brought in. */
function licencesWith(manifest, files = {}) {
  const folder = path.join(root, 'node_modules/a/node_modules', manifest.name);
  for (const [name, text] of Object.entries({
    ...files,
    'package.json': JSON.stringify(manifest),
  })) {
    mkdirSync(path.dirname(path.join(folder, name)), {recursive: true});
    writeFileSync(path.join(folder, name), text);
  }
  return shippedLicences([path.join(folder, 'lib/index.js')], fromRoot());
}

// `npm run bundle` checks the packages that these bring in.
test("the app shows today's licence of each of its dependencies and their native libraries", () => {
  expect(shown).toEqual(
    expect.arrayContaining(shippedLicences([], fromRoot())),
  );
});

test("a bundled package's own text is taken, or else the standard one under its author's name", () => {
  expect(
    licencesWith(
      {name: '@b/c', license: 'ISC'},
      {'LICENSE.md': 'Use it\r\nfreely.\r\n\r\nB'},
    ),
  ).toContainEqual({name: '@b/c', licence: 'ISC', text: 'Use it freely.\n\nB'});
  expect(
    licencesWith({name: 'd', license: 'MIT', author: 'Dee'}),
  ).toContainEqual({
    name: 'd',
    licence: 'MIT',
    text: expect.stringMatching(/^Copyright Dee[^<]+Permission is hereby/),
  });
});

test.each([
  [{name: 'e'}, {}, /e ships in the app, but states no licence/],
  [
    {name: 'f', license: 'MIT'},
    {
      'android/build.gradle': '  implementation("org.new:thing:1")',
      'F.podspec': "  s.dependency 'NewPod'",
    },
    /f needs org.new, NewPod/,
  ],
])('%j stops the release', (manifest, files, reason) => {
  expect(() => licencesWith(manifest, files)).toThrow(reason);
});

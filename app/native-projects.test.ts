import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from './package.json';

const MANIFESTS = [
  'android/app',
  ...Object.keys(dependencies).map(name => `../node_modules/${name}/android`),
].map(project => join(__dirname, project, 'src/main/AndroidManifest.xml'));

test('the libraries add no Android permission that the app does not use', () => {
  const requests = MANIFESTS.filter(existsSync).flatMap(
    file => readFileSync(file, 'utf8').match(/<uses-permission[^>]+>/g) ?? [],
  );
  const nameOf = request => /permission\.(\w+)/.exec(request)[1];
  const removed = requests
    .filter(request => request.includes('tools:node="remove"'))
    .map(nameOf);
  expect(
    new Set(requests.map(nameOf).filter(name => !removed.includes(name))),
  ).toEqual(
    new Set([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
    ]),
  );
});

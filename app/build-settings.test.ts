import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkForRelease, readSettings} from './build-settings';

const folder = mkdtempSync(join(tmpdir(), 'tsumoreshi-settings-'));
afterAll(() => rmSync(folder, {recursive: true}));

const fromEnvironment = values => readSettings(join(folder, 'absent'), values);

test('calls the dev server when no address is set', () => {
  expect(fromEnvironment({}).API_URL).toBe('http://127.0.0.1:4100');
  expect(fromEnvironment({DEV_HOST: 'desk.local'}).API_URL).toBe(
    'http://desk.local:4100',
  );
});

test('lays the environment over the file', () => {
  const file = join(folder, '.env');
  const key = 'a'.repeat(32);
  writeFileSync(
    file,
    `API_URL=https://a.example\r\nBUGSNAG_API_KEY="${key}"\r\n`,
  );
  expect(readSettings(file, {API_URL: 'https://b.example/'})).toEqual({
    API_URL: 'https://b.example',
    BUGSNAG_API_KEY: key,
  });
});

test('refuses a Bugsnag key that is none', () => {
  expect(() => fromEnvironment({BUGSNAG_API_KEY: 'my-key'})).toThrow(
    '32 hexadecimal digits',
  );
});

test.each(['', 'http://api.example', 'api.example', 'https://', 'https://a b'])(
  'refuses a release that would call "%s"',
  API_URL => {
    expect(() => checkForRelease(fromEnvironment({API_URL}))).toThrow(
      'A release needs API_URL',
    );
  },
);

test('lets a release call an https address', () => {
  expect(() =>
    checkForRelease(fromEnvironment({API_URL: 'https://api.example/v1'})),
  ).not.toThrow();
});

import {mkdtempSync, rmdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {migrate} from '@tsumoreshi/server/src/platform/database/migrate';
import {cloneDatabase} from './databases';
import {urlOfDatabase} from './postgres-server';

const withUrl = DATABASE_URL =>
  jest.replaceProperty(process, 'env', {...process.env, DATABASE_URL});
afterEach(() => jest.restoreAllMocks());

test('runs that start at once each get a migrated database of their own', async () => {
  const clones = await Promise.all([cloneDatabase(), cloneDatabase()]);
  try {
    expect(clones[0].url).not.toBe(clones[1].url);
    expect(await Promise.all(clones.map(({url}) => migrate(url)))).toEqual([
      [],
      [],
    ]);
  } finally {
    await Promise.all(clones.map(clone => clone.drop()));
  }
});

test.each([
  [
    'postgresql://me:p%2Fw@db.example:6432/kept?sslmode=require',
    'postgresql://me:p%2Fw@db.example:6432/own?sslmode=require',
  ],
  ['postgres://db.example', 'postgres://db.example/own'],
  [
    'postgresql:///kept?host=/run/postgresql',
    'postgresql:///own?host=/run/postgresql',
  ],
])('with %s, a test uses that server and not that database', (given, used) => {
  withUrl(given);
  expect(urlOfDatabase('own')).toBe(used);
});

test('a failed connection says in two lines what to do', async () => {
  const noSocketHere = mkdtempSync(join(tmpdir(), 'tsumoreshi-'));
  withUrl(`postgresql://me@${encodeURIComponent(noSocketHere)}/book`);
  await expect(cloneDatabase()).rejects.toThrow(
    /^Cannot connect to PostgreSQL: .*ENOENT.*\n.*createuser -d.*DATABASE_URL.*$/,
  );
  rmdirSync(noSocketHere);
});

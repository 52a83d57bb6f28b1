import {startStack} from '@tsumoreshi/dev/src/stack/start-stack';
import {DataSource} from 'typeorm';
import {createServer} from '../../create-server';
import {readSettings} from '../settings/settings';
import {migrate} from './migrate';
import {migrations} from './migrations';

let stack;
let database;
beforeAll(async () => {
  stack = await startStack({settings: {ROLE: 'api'}});
  database = stack.server.get(DataSource);
});
afterAll(() => stack.stop());

const tables = async () =>
  (
    await database.query(
      "select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'",
    )
  )
    .map(({tablename}) => tablename)
    .sort();

test('the migrations make exactly the schema that the entities describe', async () => {
  const {upQueries} = await database.driver.createSchemaBuilder().log();
  expect(upQueries.map(({query}) => query)).toEqual([]);
  expect(await tables()).toEqual(
    database.entityMetadatas.map(({tableName}) => tableName).sort(),
  );
});

test('a server will not start on an old schema, and migrating twice at once runs each step once', async () => {
  for (let left = migrations.length; left > 0; left--) {
    await database.undoLastMigration();
  }
  expect(await tables()).toEqual([]);
  await expect(
    createServer({
      settings: readSettings(stack.environment),
      clock: stack.clock,
    }),
  ).rejects.toThrow('npm run migrate');

  const ran = await Promise.all([
    migrate(stack.databaseUrl),
    migrate(stack.databaseUrl),
  ]);
  expect(ran.flat()).toEqual(migrations.map(({name}) => name));
});

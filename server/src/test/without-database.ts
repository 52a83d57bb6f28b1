import {onServer} from '@tsumoreshi/dev/src/stack/postgres-server';

/** Cuts every connection to the stack's own database, and refuses new ones until `work` is done. */
export function withoutDatabase({databaseUrl}, work) {
  const [name] = /tsumoreshi_test_\w+/.exec(databaseUrl);
  return onServer(async client => {
    await client.query(`alter database ${name} allow_connections false`);
    try {
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      return await work();
    } finally {
      await client.query(`alter database ${name} allow_connections true`);
    }
  });
}

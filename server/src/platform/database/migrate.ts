import {Logger, runMigrations} from 'graphile-worker';
import {MigrationExecutor, type DataSource} from 'typeorm';
import {connect, connectionOptions} from './connection';

/** Brings the job queue's schema and ours up to date, and names the migrations it ran. Safe to run twice at once. */
export async function migrate(url: string): Promise<string[]> {
  const database = await connect(connectionOptions({url}));
  try {
    // Held until the connection closes.
    await database
      .createQueryRunner()
      .query("select pg_advisory_lock(hashtext('tsumoreshi migrations'))");
    await runMigrations({
      connectionString: url,
      logger: new Logger(() => () => {}),
    });
    const ran = await database.runMigrations({transaction: 'all'});
    return ran.map(({name}) => name);
  } finally {
    await database.destroy();
  }
}

export async function isBehind(database: DataSource): Promise<boolean> {
  const pending = await new MigrationExecutor(database).getPendingMigrations();
  return pending.length > 0;
}

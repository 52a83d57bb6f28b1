import type {PoolConfig} from 'pg';
import {DataSource, type DataSourceOptions} from 'typeorm';
import {DATABASE_TIMEOUT_MS} from '../settings/settings';
import {migrations} from './migrations';
import {PostgresNaming} from './postgres-naming';
import {WatchedClient} from './watched-client';

interface Database {
  url: string;
  timeoutMs?: number;
}

/** For every pool of the server, the job queue's too. */
export const poolOptions = ({
  url,
  timeoutMs = DATABASE_TIMEOUT_MS,
}: Database): PoolConfig => ({
  Client: WatchedClient,
  connectionString: url,
  application_name: 'tsumoreshi',
  // Also bounds the wait for a free connection, so a lost database fails requests and does not pile them up.
  connectionTimeoutMillis: timeoutMs,
  // A connection that only listens has no other way to learn that it is dead.
  keepAlive: true,
  keepAliveInitialDelayMillis: timeoutMs,
  // A connection that is lost in mid-transaction would otherwise hold a book's lock for hours.
  idle_in_transaction_session_timeout: 2 * timeoutMs,
});

export const connectionOptions = (database: Database) =>
  ({
    type: 'postgres',
    url: database.url,
    extra: poolOptions(database),
    // The schema changes by migration alone.
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    namingStrategy: new PostgresNaming(),
    migrations,
  }) satisfies DataSourceOptions;

export async function connect(options: DataSourceOptions): Promise<DataSource> {
  try {
    return await new DataSource(options).initialize();
  } catch (cause) {
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot open the database at DATABASE_URL: ${message || code}`,
      {cause},
    );
  }
}

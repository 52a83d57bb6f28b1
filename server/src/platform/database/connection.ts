import {DataSource, type DataSourceOptions} from 'typeorm';
import {migrations} from './migrations';
import {PostgresNaming} from './postgres-naming';

export const connectionOptions = (url: string) =>
  ({
    type: 'postgres',
    url,
    applicationName: 'tsumoreshi',
    // Also bounds the wait for a free connection, so a lost database fails requests and does not pile them up.
    connectTimeoutMS: 10_000,
    // A machine that vanishes in mid-transaction would otherwise hold a book's lock for hours.
    extra: {idle_in_transaction_session_timeout: 60_000},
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

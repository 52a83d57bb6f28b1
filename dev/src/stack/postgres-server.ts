import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {Client} from 'pg';

// Debian's packages, then Homebrew and Postgres.app.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'] as const;
const ADVICE =
  'Start PostgreSQL and let your user create databases (`sudo -u postgres createuser -d "$USER"`), or set DATABASE_URL to postgresql://user:password@host/database.';

/** DATABASE_URL, or else the local server's socket, as the OS user. */
function serverUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const port = process.env.PGPORT ?? '5432';
  const directory =
    SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${port}`)) ??
    SOCKET_DIRECTORIES[0];
  return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(directory)}:${port}/postgres`;
}

/** The address of another database on the same server. */
export const urlOfDatabase = (name: string): string =>
  serverUrl().replace(/(\/\/[^/?]*)[^?]*/, `$1/${name}`);

/** Prints as two lines even when nothing catches it: what went wrong, and what to do. */
function advise(problem: string): Error {
  const error = new Error(`${problem}.\n${ADVICE}`);
  error.stack = error.message;
  return error;
}

export async function onServer<Result>(
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({
    connectionString: serverUrl(),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(({message, code}: NodeJS.ErrnoException) => {
    throw advise(`Cannot connect to PostgreSQL: ${message || code}`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(
  client: Client,
  name: string,
): Promise<boolean> {
  const {rowCount} = await client.query(
    'select from pg_database where datname = $1',
    [name],
  );
  return rowCount === 1;
}

export async function createDatabase(
  client: Client,
  name: string,
  template = 'template0',
): Promise<void> {
  await client
    .query(
      `create database ${client.escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
    )
    .catch(({message}: Error) => {
      throw advise(`Cannot create a database: ${message}`);
    });
}

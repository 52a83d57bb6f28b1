import {createHash, randomBytes} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {migrate} from '@tsumoreshi/server/src/platform/database/migrate';
import {Client} from 'pg';
import {
  createDatabase,
  hasDatabase,
  onServer,
  urlOfDatabase,
} from './postgres-server';

const DEV_DATABASE = 'tsumoreshi_dev';
const ABANDONED_AFTER_MS = 86_400_000;

const SERVER = join(__dirname, '../../../server');
const MIGRATIONS = join(SERVER, 'src/platform/database/migrations');
// Read as the migrations are loaded. package.json pins the job queue, which has migrations of its own.
const SCHEMA_SOURCE = [
  join(SERVER, 'package.json'),
  ...readdirSync(MIGRATIONS).map(file => join(MIGRATIONS, file)),
]
  .map(path => readFileSync(path, 'utf8'))
  .join();

// `with (force)` fails for an ordinary role while autovacuum is at work. A plain drop stops that by itself.
async function drop(client: Client, name: string): Promise<void> {
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await client.query(`drop database if exists ${name}`);
}

/** Templates of other schemas, and the databases of runs that were killed. */
async function dropLeftovers(client: Client): Promise<void> {
  const {rows} = await client.query<{datname: string}>(
    `select datname from pg_database
     where pg_get_userbyid(datdba) = current_user
       and (datname ~ '^tsumoreshi_template_(draft|[0-9a-f]{16})$'
         or substring(datname from '^tsumoreshi_test_([0-9]{13})_[0-9a-f]{8}$')::bigint < $1)`,
    [Date.now() - ABANDONED_AFTER_MS],
  );
  for (const {datname} of rows) {
    await drop(client, datname);
  }
}

async function migratedTemplate(client: Client): Promise<string> {
  const hash = createHash('sha256')
    .update(client.user + SCHEMA_SOURCE)
    .digest('hex');
  const name = `tsumoreshi_template_${hash.slice(0, 16)}`;
  if (!(await hasDatabase(client, name))) {
    // Renamed only once it is whole, so a failed migration leaves no template behind.
    const draft = 'tsumoreshi_template_draft';
    await dropLeftovers(client);
    await createDatabase(client, draft);
    await migrate(urlOfDatabase(draft));
    await client.query(`alter database ${draft} rename to ${name}`);
  }
  return name;
}

/** A migrated, empty database for one run. */
export async function cloneDatabase(): Promise<{
  url: string;
  drop(): Promise<unknown>;
}> {
  const name = `tsumoreshi_test_${Date.now()}_${randomBytes(4).toString('hex')}`;
  await onServer(async client => {
    // One process at a time builds, copies or drops a template. Closing the connection unlocks.
    await client.query(
      "select pg_advisory_lock(hashtext('tsumoreshi templates'))",
    );
    await createDatabase(client, name, await migratedTemplate(client));
  });
  return {
    url: urlOfDatabase(name),
    drop: () => onServer(client => drop(client, name)),
  };
}

/** Every checkout on a machine uses the one dev database, each with secrets of its own. */
async function forgetSecrets(url: string): Promise<void> {
  const client = new Client(url);
  await client.connect();
  await client.query('delete from secret_checks').finally(() => client.end());
}

/** The address of the database that development keeps, migrated: DATABASE_URL's, or else one made here. */
export async function keptDatabase(): Promise<string> {
  const url = await onServer(async client => {
    if (process.env.DATABASE_URL) {
      return process.env.DATABASE_URL;
    }
    if (!(await hasDatabase(client, DEV_DATABASE))) {
      await createDatabase(client, DEV_DATABASE);
    }
    return urlOfDatabase(DEV_DATABASE);
  });
  await migrate(url);
  if (!process.env.DATABASE_URL) {
    await forgetSecrets(url);
  }
  return url;
}

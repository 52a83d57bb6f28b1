import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';
import {DirectoryStore} from '@tsumoreshi/server/src/platform/photos/directory-store';
import {cloneDatabase, keptDatabase} from './databases';

/** Where a server keeps its data, and the secrets that belong with that data. */
interface Stores {
  variables: Record<
    'DATABASE_URL' | 'MEDIA_DIRECTORY' | 'TOKEN_SECRET' | 'CARD_HASH_SECRET',
    string
  >;
  stop(): Promise<void>;
}

const newSecrets = () => ({
  TOKEN_SECRET: randomBytes(32).toString('base64url'),
  CARD_HASH_SECRET: randomBytes(32).toString('base64url'),
});

export async function throwawayStores(): Promise<Stores> {
  const database = await cloneDatabase();
  const media = await mkdtemp(join(tmpdir(), 'tsumoreshi-media-'));
  // Marked here, since a test may lay a database with photos of its own over this one.
  await new DirectoryStore(media).mark();
  return {
    variables: {
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: media,
      ...newSecrets(),
    },
    async stop() {
      await rm(media, {recursive: true, force: true});
      await database.drop();
    },
  };
}

export async function keptStores(directory: string): Promise<Stores> {
  const databaseUrl = await keptDatabase();
  const media = resolve(directory, 'media');
  const secrets = join(directory, 'secrets.json');
  // Marked here, since the database can outlive this directory.
  await new DirectoryStore(media).mark();
  if (!existsSync(secrets)) {
    await writeFile(secrets, JSON.stringify(newSecrets()), {mode: 0o600});
  }
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: media,
      ...JSON.parse(await readFile(secrets, 'utf8')),
    },
    async stop() {},
  };
}

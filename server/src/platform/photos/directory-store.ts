import {
  access,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import {basename, dirname, join} from 'node:path';
import type {Readable} from 'node:stream';
import pLimit from 'p-limit';
import {z} from 'zod';
import {findDiskTrouble} from './disk-trouble';
import {photoPath, type PhotoStore} from './photo-store';

const UNFINISHED = '.part';

/** An empty folder on the volume. The directory beneath a volume that is not mounted lacks it. */
export const MARK = 'mounted';

const exists = (path: string) =>
  access(path).then(
    () => true,
    () => false,
  );

const photoFolders = async (parent: string) =>
  (await readdir(parent))
    .filter(name => /^[\da-f]{2}$/.test(name))
    .map(name => join(parent, name));

export class DirectoryStore implements PhotoStore {
  /** Flushing to a busy disk holds one of Node's four file threads for seconds. */
  private readonly inTurn = pLimit(1);

  constructor(readonly path: string) {}

  async mark(): Promise<void> {
    await mkdir(join(this.path, MARK), {recursive: true});
  }

  isMarked(): Promise<boolean> {
    return exists(join(this.path, MARK));
  }

  has(key: string): Promise<boolean> {
    return exists(this.pathOf(key));
  }

  async *keys(): AsyncGenerator<string> {
    for (const outer of await photoFolders(this.path)) {
      for (const folder of await photoFolders(outer)) {
        yield* (await readdir(folder))
          .map(name => basename(name, '.jpg'))
          .filter(key => z.regexes.guid.test(key));
      }
    }
  }

  async write(key: string, jpeg: Buffer): Promise<void> {
    const path = this.pathOf(key);
    await this.requireMounted();
    await mkdir(dirname(path), {recursive: true});
    try {
      await this.inTurn(() =>
        writeFile(path + UNFINISHED, jpeg, {flush: true, mode: 0o640}),
      );
      await rename(path + UNFINISHED, path);
    } catch (error) {
      await rm(path + UNFINISHED, {force: true});
      throw error;
    }
  }

  async read(key: string): Promise<Readable | null> {
    try {
      return (await open(this.pathOf(key))).createReadStream();
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') {
        throw error;
      }
      await this.requireMounted();
      return null;
    }
  }

  async remove(key: string): Promise<void> {
    await this.requireMounted();
    await rm(this.pathOf(key), {force: true});
    await rm(this.pathOf(key) + UNFINISHED, {force: true});
  }

  async findTrouble(): Promise<string | null> {
    return (await this.isMarked())
      ? findDiskTrouble(this.path, 'The media directory')
      : 'The media directory is not mounted';
  }

  private requireMounted(): Promise<void> {
    return access(join(this.path, MARK));
  }

  private pathOf(key: string): string {
    return join(this.path, photoPath(key));
  }
}

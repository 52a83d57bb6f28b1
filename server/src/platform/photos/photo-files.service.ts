import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Readable} from 'node:stream';
import {Inject, Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import {JobHandler} from '../jobs/job.decorators';
import {SETTINGS, type Settings} from '../settings/settings';

export const REMOVE_PHOTO_FILES = 'remove_photo_files';

const UNFINISHED = '.part';

/** The media directory, which every process shares. */
@Injectable()
export class PhotoFilesService {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  /** The file gets its name only once it is whole and on the disk. */
  async write(key: string, jpeg: Buffer): Promise<void> {
    const path = this.pathOf(key);
    await mkdir(dirname(path), {recursive: true});
    await writeFile(path + UNFINISHED, jpeg, {flush: true, mode: 0o640});
    await rename(path + UNFINISHED, path);
  }

  async read(key: string): Promise<Readable> {
    const file = await open(this.pathOf(key)).catch(
      (error: NodeJS.ErrnoException) => {
        throw error.code === 'ENOENT' ? notFound('photo') : error;
      },
    );
    return file.createReadStream();
  }

  @JobHandler(REMOVE_PHOTO_FILES)
  async remove({keys}: {keys: string[]}): Promise<void> {
    for (const path of keys.map(key => this.pathOf(key))) {
      await rm(path, {force: true});
      await rm(path + UNFINISHED, {force: true});
    }
  }

  // 65,536 folders keep each of them small with hundreds of millions of photos.
  private pathOf(key: string): string {
    return join(
      this.settings.mediaDirectory,
      key.slice(0, 2),
      key.slice(2, 4),
      `${key}.jpg`,
    );
  }
}

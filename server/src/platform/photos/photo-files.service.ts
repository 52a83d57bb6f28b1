import {randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
import {Inject, Injectable} from '@nestjs/common';
import {notFound} from '@tsumoreshi/core/api/api-error';
import {JobHandler} from '../jobs/job.decorators';
import type {PhotoStore} from './photo-store';

export const PHOTO_STORE = Symbol('PhotoStore');
export const REMOVE_PHOTO_FILES = 'remove_photo_files';

@Injectable()
export class PhotoFilesService {
  /** The size of the last write, if it failed. Only writing shows a full bucket or a used-up disk quota. */
  private refusedBytes = 0;
  private readonly probeKey = randomUUID();
  private checking: Promise<string | null> | null = null;

  constructor(@Inject(PHOTO_STORE) private readonly store: PhotoStore) {}

  async write(key: string, jpeg: Buffer): Promise<void> {
    try {
      await this.store.write(key, jpeg);
      this.refusedBytes = 0;
    } catch (error) {
      this.refusedBytes = jpeg.length;
      throw error;
    }
  }

  async read(key: string): Promise<Readable> {
    const photo = await this.store.read(key);
    if (!photo) {
      throw notFound('photo');
    }
    return photo;
  }

  @JobHandler(REMOVE_PHOTO_FILES)
  async remove({keys}: {keys: string[]}): Promise<void> {
    for (const key of keys) {
      await this.store.remove(key);
    }
  }

  /** Callers share the check in hand, so that a store that hangs does not collect them. */
  findTrouble(): Promise<string | null> {
    return (this.checking ??= this.store
      .findTrouble()
      .then(trouble => trouble ?? this.retryRefusedWrite())
      .finally(() => (this.checking = null)));
  }

  private async retryRefusedWrite(): Promise<string | null> {
    if (this.refusedBytes === 0) {
      return null;
    }
    try {
      await this.write(this.probeKey, Buffer.alloc(this.refusedBytes));
      await this.store.remove(this.probeKey);
      return null;
    } catch {
      return 'Photos cannot be written';
    }
  }
}

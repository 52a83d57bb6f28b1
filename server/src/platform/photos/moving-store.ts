import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import type {DirectoryStore} from './directory-store';
import type {PhotoStore} from './photo-store';

/** A bucket, and the directory whose photos are on their way to it. */
export class MovingStore implements PhotoStore {
  constructor(
    readonly directory: DirectoryStore,
    readonly bucket: PhotoStore,
  ) {}

  write(key: string, jpeg: Buffer): Promise<void> {
    return this.bucket.write(key, jpeg);
  }

  // In this order, a photo that moves between the two looks is still found.
  async read(key: string): Promise<Readable | null> {
    return (await this.directory.read(key)) ?? this.bucket.read(key);
  }

  async remove(key: string): Promise<void> {
    await this.directory.remove(key);
    await this.bucket.remove(key);
  }

  // The directory takes no more photos, so it may be full.
  async findTrouble(): Promise<string | null> {
    return (await this.directory.isMarked())
      ? this.bucket.findTrouble()
      : this.directory.findTrouble();
  }

  /** The file goes only once the bucket has given the same bytes back. */
  async move(
    key: string,
    isInUse: (key: string) => Promise<boolean>,
  ): Promise<void> {
    const file = await this.directory.read(key);
    if (!file) {
      return;
    }
    const jpeg = await buffer(file);
    await this.bucket.write(key, jpeg);
    // A photo that was deleted while it was being copied must not live on in the bucket.
    if (!(await this.directory.has(key)) && !(await isInUse(key))) {
      return this.bucket.remove(key);
    }
    const copy = await this.bucket.read(key);
    if (!copy || !jpeg.equals(await buffer(copy))) {
      throw new Error('The bucket did not give the same photo back');
    }
    await this.directory.remove(key);
  }
}

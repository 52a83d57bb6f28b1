import {Inject} from '@nestjs/common';
import {Command, CommandRunner} from 'nest-commander';
import {EntityManager} from 'typeorm';
import {Photo} from '../book/media/photo.entity';
import {StoreCheck} from '../book/media/store-check.service';
import {MovingStore} from '../platform/photos/moving-store';
import {PHOTO_STORE} from '../platform/photos/photo-files.service';
import type {PhotoStore} from '../platform/photos/photo-store';

const AT_ONCE = 8;
/** So many mean that the bucket is at fault, and the rest would fail too. */
const MOST_FAILURES = 50;

@Command({
  name: 'move-photos',
  description: 'Move the photos in the media directory to the bucket',
})
export class MovePhotosCommand extends CommandRunner {
  constructor(
    @Inject(PHOTO_STORE) private readonly store: PhotoStore,
    private readonly check: StoreCheck,
    private readonly manager: EntityManager,
  ) {
    super();
  }

  async run(): Promise<void> {
    if (!(this.store instanceof MovingStore)) {
      throw new Error('Set both MEDIA_DIRECTORY and the S3_ settings.');
    }
    await this.check.run();
    const {moved, failed} = await this.moveAll(this.store);
    console.log(`Moved: ${moved}`);
    if (failed > 0) {
      console.error('Photos are left in the directory. Run this again.');
      process.exitCode = 1;
    }
  }

  private async moveAll(store: MovingStore) {
    const keys = store.directory.keys();
    const isInUse = (key: string) => this.manager.existsBy(Photo, {key});
    const count = {moved: 0, failed: 0};
    const work = async () => {
      for await (const key of keys) {
        try {
          await store.move(key, isInUse);
          count.moved += 1;
        } catch (error) {
          console.error(`${key}: ${String(error)}`);
          count.failed += 1;
        }
        if (count.failed >= MOST_FAILURES) {
          return;
        }
      }
    };
    await Promise.all(Array.from({length: AT_ONCE}, work));
    return count;
  }
}

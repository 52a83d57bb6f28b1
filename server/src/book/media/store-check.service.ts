import {access, constants} from 'node:fs/promises';
import {Inject, Injectable} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {DirectoryStore, MARK} from '../../platform/photos/directory-store';
import {PhotoFilesService} from '../../platform/photos/photo-files.service';
import {SETTINGS, type Settings} from '../../platform/settings/settings';
import {DirectoryMark} from './directory-mark.entity';
import {Photo} from './photo.entity';

const PHOTOS_LOOKED_FOR = 100;

/** Keeps a server from starting on the wrong place for photos. */
@Injectable()
export class StoreCheck {
  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly manager: EntityManager,
    private readonly files: PhotoFilesService,
  ) {}

  async run(): Promise<void> {
    const {directory, bucket} = this.settings.photos;
    if (directory) {
      await this.claim(new DirectoryStore(directory));
    }
    const trouble = bucket && (await this.files.findTrouble());
    if (trouble) {
      throw new Error(`${trouble}. Check the settings that start with S3_.`);
    }
  }

  private async claim(directory: DirectoryStore): Promise<void> {
    await access(directory.path, constants.W_OK).catch(() => {
      throw new Error(
        'MEDIA_DIRECTORY must be an existing directory that this user can write to.',
      );
    });
    // In this order, since another process may be marking it just now.
    if (!(await this.mayMark(directory)) && !(await directory.isMarked())) {
      throw new Error(
        `MEDIA_DIRECTORY is not mounted, or is not where the photos are. To use it all the same, make a folder named "${MARK}" in it.`,
      );
    }
    await directory.mark();
    await this.manager.upsert(DirectoryMark, {name: MARK}, ['name']);
  }

  /** Only the first directory is marked unasked, and only if it holds the photos that the database knows. */
  private async mayMark(directory: DirectoryStore): Promise<boolean> {
    if (await this.manager.exists(DirectoryMark)) {
      return false;
    }
    const photos = await this.manager.find(Photo, {
      where: {attached: true},
      take: PHOTOS_LOOKED_FOR,
    });
    const found = await Promise.all(photos.map(({key}) => directory.has(key)));
    return photos.length === 0 || found.includes(true);
  }
}

import {randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import {notFound} from '@tsumoreshi/core/api/api-error';
import type {Upload} from '@tsumoreshi/core/api/media';
import {LessThan, Not, Repository} from 'typeorm';
import {CronJob} from '../../platform/jobs/job.decorators';
import {cleanPhoto} from '../../platform/photos/clean-photo';
import {PhotoFilesService} from '../../platform/photos/photo-files.service';
import type {Spooled} from '../../platform/photos/spool';
import type {BookAccess} from '../book-access';
import {changeBook} from '../change-book';
import {removePhotos} from './photo-removals';
import {Photo} from './photo.entity';

/** A phone whose entry comes later than this is told `photo_missing`, and uploads again. */
const UNATTACHED_LIFE_MS = 24 * 3_600_000;

@Injectable()
export class MediaService {
  constructor(
    @InjectRepository(Photo) private readonly photos: Repository<Photo>,
    private readonly files: PhotoFilesService,
  ) {}

  async upload(
    {bookId, memberId}: BookAccess,
    {read, sha256: imageHash}: Spooled,
    uploadId: string | null = null,
  ): Promise<Upload> {
    const jpeg = await cleanPhoto(read);
    const key = randomUUID();
    // The row comes first, so that the sweep finds whatever a crash leaves in the store.
    await this.photos.insert({
      key,
      imageHash,
      bookId,
      memberId,
      attached: false,
      uploadedAt: new Date(),
    });
    await this.files.write(key, jpeg);
    const {affected} = await this.photos.update({key}, {uploadId});
    // If the account or the book was deleted meanwhile, its job may have looked for this file too early.
    if (!affected) {
      await this.files.remove({keys: [key]});
    }
    return {key, imageHash};
  }

  async findUpload(
    {bookId, memberId}: BookAccess,
    uploadId: string,
  ): Promise<Upload> {
    const photo = await this.photos.findOne({
      where: {bookId, memberId, uploadId},
      order: {uploadedAt: 'DESC'},
    });
    if (!photo) {
      throw notFound('upload');
    }
    return {key: photo.key, imageHash: photo.imageHash};
  }

  async download({bookId}: BookAccess, key: string): Promise<Readable> {
    if (!(await this.photos.existsBy({key, bookId}))) {
      throw notFound('photo');
    }
    return this.files.read(key);
  }

  /** A photo that an entry still shows stays, and goes when that entry does. */
  remove(access: BookAccess, key: string): Promise<void> {
    const {dataSource} = this.photos.manager;
    return changeBook(
      dataSource,
      access,
      async ({manager, bookId, memberId}) => {
        if (await manager.existsBy(Photo, {key, bookId: Not(bookId)})) {
          throw notFound('photo');
        }
        await removePhotos(manager, {key, bookId, memberId, attached: false});
      },
    );
  }

  @CronJob('sweep_photos', '40 * * * *')
  async sweep(): Promise<void> {
    await this.photos.manager.transaction(manager =>
      removePhotos(manager, {
        attached: false,
        uploadedAt: LessThan(new Date(Date.now() - UNATTACHED_LIFE_MS)),
      }),
    );
  }
}

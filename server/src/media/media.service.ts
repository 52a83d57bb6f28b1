import {createHash, randomUUID} from 'node:crypto';
import type {Readable} from 'node:stream';
import {Injectable} from '@nestjs/common';
import {InjectRepository} from '@nestjs/typeorm';
import type {Upload} from '@tsumoreshi/core/api/media';
import {LessThan, Not, Repository, type FindOptionsWhere} from 'typeorm';
import {notFound} from '../book/refusals';
import {CronJob} from '../jobs/job.decorators';
import {cleanPhoto} from './clean-photo';
import {PhotoFilesService} from './photo-files.service';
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

  async upload(memberId: string, bytes: Buffer): Promise<Upload> {
    const jpeg = await cleanPhoto(bytes);
    const key = randomUUID();
    const imageHash = createHash('sha256').update(bytes).digest('hex');
    // The row comes first, so that the sweep finds whatever a crash leaves on the disk.
    await this.photos.insert({
      key,
      imageHash,
      memberId,
      attached: false,
      uploadedAt: new Date(),
    });
    await this.files.write(key, jpeg);
    // If the account was deleted meanwhile, its job may have looked for this file too early.
    if (!(await this.photos.existsBy({key}))) {
      await this.files.remove({keys: [key]});
    }
    return {key, imageHash};
  }

  async download(memberId: string, key: string): Promise<Readable> {
    if (!(await this.photos.existsBy({key, memberId}))) {
      throw notFound('photo');
    }
    return this.files.read(key);
  }

  /** A photo that an entry still shows stays, and goes when that entry does. */
  async remove(memberId: string, key: string): Promise<void> {
    if (await this.photos.existsBy({key, memberId: Not(memberId)})) {
      throw notFound('photo');
    }
    await this.removeUnattached({key, memberId});
  }

  @CronJob('sweep_photos', '40 * * * *')
  sweep(): Promise<void> {
    return this.removeUnattached({
      uploadedAt: LessThan(new Date(Date.now() - UNATTACHED_LIFE_MS)),
    });
  }

  private removeUnattached(where: FindOptionsWhere<Photo>): Promise<void> {
    return this.photos.manager.transaction(manager =>
      removePhotos(manager, {...where, attached: false}),
    );
  }
}

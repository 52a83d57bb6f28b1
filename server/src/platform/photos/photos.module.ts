import {Module} from '@nestjs/common';
import {SETTINGS, type Settings} from '../settings/settings';
import {DirectoryStore} from './directory-store';
import {MovingStore} from './moving-store';
import {PHOTO_STORE, PhotoFilesService} from './photo-files.service';
import type {PhotoStore} from './photo-store';

async function openStore({
  photos: {directory, bucket},
  partnerTimeoutMs,
}: Settings): Promise<PhotoStore> {
  if (!bucket) {
    return new DirectoryStore(directory);
  }
  // Loaded here, so that the S3 client takes no memory in a server without a bucket.
  const {BucketStore} = await import('./bucket-store');
  const store = new BucketStore(bucket, partnerTimeoutMs);
  return directory
    ? new MovingStore(new DirectoryStore(directory), store)
    : store;
}

@Module({
  providers: [
    {provide: PHOTO_STORE, useFactory: openStore, inject: [SETTINGS]},
    PhotoFilesService,
  ],
  exports: [PHOTO_STORE, PhotoFilesService],
})
export class PhotosModule {}

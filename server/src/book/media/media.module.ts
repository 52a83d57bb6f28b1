import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PhotosModule} from '../../platform/photos/photos.module';
import {DirectoryMark} from './directory-mark.entity';
import {MediaController} from './media.controller';
import {MediaService} from './media.service';
import {Photo} from './photo.entity';
import {StoreCheck} from './store-check.service';

@Module({
  imports: [TypeOrmModule.forFeature([Photo, DirectoryMark]), PhotosModule],
  controllers: [MediaController],
  providers: [MediaService, StoreCheck],
  exports: [StoreCheck, PhotosModule],
})
export class MediaModule {}

import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PhotoFilesService} from '../../platform/photos/photo-files.service';
import {MediaController} from './media.controller';
import {MediaService} from './media.service';
import {Photo} from './photo.entity';

@Module({
  imports: [TypeOrmModule.forFeature([Photo])],
  controllers: [MediaController],
  providers: [MediaService, PhotoFilesService],
})
export class MediaModule {}

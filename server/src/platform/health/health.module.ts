import {Module} from '@nestjs/common';
import {PhotosModule} from '../photos/photos.module';
import {HealthController} from './health.controller';

@Module({imports: [PhotosModule], controllers: [HealthController]})
export class HealthModule {}

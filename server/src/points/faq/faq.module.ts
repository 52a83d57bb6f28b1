import {Module} from '@nestjs/common';
import {PointsModule} from '../points.module';
import {FaqController} from './faq.controller';

@Module({imports: [PointsModule], controllers: [FaqController]})
export class FaqModule {}

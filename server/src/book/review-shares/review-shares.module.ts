import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PartnersModule} from '../../platform/partners/partners.module';
import {ReviewShare} from './review-share.entity';
import {ReviewSharesService} from './review-shares.service';

@Module({
  imports: [TypeOrmModule.forFeature([ReviewShare]), PartnersModule],
  providers: [ReviewSharesService],
  exports: [ReviewSharesService],
})
export class ReviewSharesModule {}

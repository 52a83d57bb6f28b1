import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {PartnersModule} from '../platform/partners/partners.module';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {CreditJobs} from './credit.jobs';
import {Fingerprint} from './fingerprint.entity';
import {PointsController} from './points.controller';
import {PointsService} from './points.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Award, CountedDay, Fingerprint]),
    PartnersModule,
  ],
  controllers: [PointsController],
  providers: [PointsService, CreditJobs],
  exports: [PointsService],
})
export class PointsModule {}

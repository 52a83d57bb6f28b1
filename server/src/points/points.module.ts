import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {MetricsModule} from '../platform/metrics/metrics.module';
import {PartnersModule} from '../platform/partners/partners.module';
import {Award} from './award.entity';
import {CountedDay} from './counted-day.entity';
import {CreditJobs} from './credit.jobs';
import {Fingerprint} from './fingerprint.entity';
import {MonthRules} from './month-rules.service';
import {PointMetrics} from './point-metrics.service';
import {PointMonth} from './point-month.entity';
import {PointsController} from './points.controller';
import {PointsService} from './points.service';

@Module({
  imports: [
    TypeOrmModule.forFeature([Award, CountedDay, Fingerprint, PointMonth]),
    MetricsModule,
    PartnersModule,
  ],
  controllers: [PointsController],
  providers: [PointsService, MonthRules, CreditJobs, PointMetrics],
  exports: [PointsService, MonthRules],
})
export class PointsModule {}

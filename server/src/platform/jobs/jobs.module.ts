import {Module} from '@nestjs/common';
import {DiscoveryModule} from '@nestjs/core';
import {MetricsModule} from '../metrics/metrics.module';
import {JobCatalogue} from './job-catalogue.service';
import {JobMetrics} from './job-metrics.service';
import {JobRunner} from './job-runner.service';
import {StuckJobsService} from './stuck-jobs.service';

@Module({
  imports: [DiscoveryModule, MetricsModule],
  providers: [JobCatalogue, JobMetrics, JobRunner, StuckJobsService],
})
export class JobsModule {}

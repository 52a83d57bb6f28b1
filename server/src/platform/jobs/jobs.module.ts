import {Module} from '@nestjs/common';
import {DiscoveryModule} from '@nestjs/core';
import {JobCatalogue} from './job-catalogue.service';
import {JobRunner} from './job-runner.service';
import {StuckJobsService} from './stuck-jobs.service';

@Module({
  imports: [DiscoveryModule],
  providers: [JobCatalogue, JobRunner, StuckJobsService],
})
export class JobsModule {}

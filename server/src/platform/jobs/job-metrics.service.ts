import {Injectable, type OnApplicationBootstrap} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Metrics} from '../metrics/metrics.service';
import {JobCatalogue} from './job-catalogue.service';

const GAVE_UP = '(attempts >= max_attempts and locked_at is null)';

const GAUGES = [
  {
    name: 'tsumoreshi_jobs_backlog',
    help: 'Jobs that are running, or waiting for a first or another attempt',
    figure: `count(*) filter (where not ${GAVE_UP})`,
  },
  {
    name: 'tsumoreshi_jobs_backlog_age_seconds',
    help: 'How long ago the oldest of those was queued',
    figure: `extract(epoch from now() - min(created_at) filter (where not ${GAVE_UP}))`,
  },
  {
    name: 'tsumoreshi_jobs_given_up',
    help: 'Jobs that wait for an operator to retry them',
    figure: `count(*) filter (where ${GAVE_UP})`,
  },
];

@Injectable()
export class JobMetrics implements OnApplicationBootstrap {
  constructor(
    private readonly metrics: Metrics,
    private readonly catalogue: JobCatalogue,
    private readonly database: DataSource,
  ) {}

  onApplicationBootstrap(): void {
    const jobs = this.catalogue
      .lanes()
      .flatMap(({taskList}) => Object.keys(taskList));
    for (const {figure, ...about} of GAUGES) {
      this.metrics.gauge({...about, labelNames: ['task']}, () =>
        this.database.query(
          `select task, coalesce(${figure}, 0)::float as value
           from unnest($1::text[]) task left join graphile_worker.jobs on task_identifier = task
           group by task`,
          [jobs],
        ),
      );
    }
  }
}

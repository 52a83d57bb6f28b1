import {Command, CommandRunner} from 'nest-commander';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';

@Command({
  name: 'failed-jobs',
  description:
    'List the jobs that gave up, and those waiting for another attempt',
})
export class FailedJobsCommand extends CommandRunner {
  constructor(private readonly jobs: StuckJobsService) {
    super();
  }

  async run(): Promise<void> {
    const failed = await this.jobs.listFailed();
    if (failed.length === 0) {
      console.log('No job has failed.');
    }
    for (const {id, name, gaveUp, attempts, queuedAt, lastError} of failed) {
      const state = `${gaveUp ? 'gave up' : 'waiting'} after attempt ${attempts}`;
      console.log(
        [id, name, queuedAt.toISOString(), state, lastError].join('\t'),
      );
    }
  }
}

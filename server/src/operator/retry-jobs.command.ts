import {Command, CommandRunner} from 'nest-commander';
import {StuckJobsService} from '../platform/jobs/stuck-jobs.service';

@Command({
  name: 'retry-jobs',
  arguments: '[ids...]',
  description: 'Run those failed jobs again now, or all of them',
})
export class RetryJobsCommand extends CommandRunner {
  constructor(private readonly jobs: StuckJobsService) {
    super();
  }

  async run(ids: string[]): Promise<void> {
    const retried = await this.jobs.retry(ids.length > 0 ? ids : 'all');
    for (const id of ids.filter(each => !retried.includes(each))) {
      console.error(`No failed job has the id ${id}.`);
      process.exitCode = 1;
    }
    console.log(`Queued again: ${retried.length}`);
  }
}

import {Injectable} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {CronJob} from './job.decorators';

interface FailedJob {
  id: string;
  name: string;
  attempts: number;
  gaveUp: boolean;
  queuedAt: Date;
  lastError: string;
}

const FAILED = 'last_error is not null and locked_at is null';

/** Jobs that need a hand: those that keep failing, and those whose process died. */
@Injectable()
export class StuckJobsService {
  constructor(private readonly database: DataSource) {}

  /** Those that gave up come first. The others are waiting for their next attempt. */
  listFailed(): Promise<FailedJob[]> {
    return this.database.query(
      `select id, task_identifier as name, attempts, attempts >= max_attempts as "gaveUp",
              created_at as "queuedAt", last_error as "lastError"
       from graphile_worker.jobs where ${FAILED} order by "gaveUp" desc, id`,
    );
  }

  /** Runs failed jobs now, with a full set of attempts, and says which it found. */
  async retry(ids: string[] | 'all'): Promise<string[]> {
    const retried = await this.database.query<{id: string}[]>(
      `select id from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs
               where ${FAILED} and ($1::text[] is null or id::text = any($1))),
         run_at => now(), attempts => 0)`,
      [ids === 'all' ? null : ids],
    );
    return retried.map(({id}) => id);
  }

  /** Left to itself, the queue waits four hours before it hands on the jobs of a killed process. */
  @CronJob('release_abandoned_jobs', '*/5 * * * *')
  async releaseAbandoned(): Promise<void> {
    const pools = await this.database.query<{id: string}[]>(
      `select distinct locked_by as id from graphile_worker.jobs
       where locked_at < now() - interval '15 minutes'`,
    );
    await this.release(pools.map(({id}) => id));
  }

  /** Puts back the jobs that those pools of workers hold. */
  async release(poolIds: string[]): Promise<void> {
    await this.database.query(
      'select graphile_worker.force_unlock_workers($1)',
      [poolIds],
    );
  }
}

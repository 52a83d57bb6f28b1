import {Inject, Injectable} from '@nestjs/common';
import {DiscoveryService, MetadataScanner, Reflector} from '@nestjs/core';
import {
  parseCronItems,
  type ParsedCronItem,
  type Task,
  type TaskList,
} from 'graphile-worker';
import {describeError} from '../logging/describe-error';
import {LOG, type Log} from '../logging/log';
import {DeclaredJob, type JobDeclaration} from './job.decorators';

type Job = JobDeclaration & {task: Task};

/** Jobs that share one pool of workers. */
export interface Lane {
  taskList: TaskList;
  parsedCronItems: ParsedCronItem[];
}

const laneOf = (jobs: Job[]): Lane => ({
  taskList: Object.fromEntries(jobs.map(({name, task}) => [name, task])),
  parsedCronItems: parseCronItems(
    jobs.flatMap(({name, schedule}) =>
      schedule ? {task: name, match: schedule, options: {jobKey: name}} : [],
    ),
  ),
});

/** Finds the methods that features have marked as jobs. */
@Injectable()
export class JobCatalogue {
  constructor(
    @Inject(LOG) private readonly log: Log,
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  lanes(): Lane[] {
    const jobs = this.discover();
    return [
      laneOf(jobs.filter(job => !job.hasOwnLane)),
      ...jobs.filter(job => job.hasOwnLane).map(job => laneOf([job])),
    ];
  }

  private discover(): Job[] {
    return this.discovery.getProviders().flatMap(({instance, metatype}) => {
      const prototype = metatype?.prototype ?? null;
      return this.scanner.getAllMethodNames(prototype).flatMap(method => {
        const job = this.reflector.get(DeclaredJob, prototype[method]);
        return job
          ? {...job, task: this.taskFor(payload => instance[method](payload))}
          : [];
      });
    });
  }

  private taskFor(handle: (payload: unknown) => Promise<unknown>): Task {
    return async (payload, {job}) => {
      try {
        await handle(payload);
      } catch (error) {
        const facts = {
          job: job.task_identifier,
          jobId: job.id,
          attempt: job.attempts,
          error,
        };
        if (job.attempts < job.max_attempts) {
          this.log.warn(facts, 'A job failed and will be retried');
        } else {
          this.log.error(facts, 'A job gave up');
        }
        // The queue stores the message, so it must quote nothing.
        throw new Error(describeError(error));
      }
    };
  }
}

import {Inject, Injectable} from '@nestjs/common';
import {DiscoveryService, MetadataScanner, Reflector} from '@nestjs/core';
import {
  parseCronItems,
  type CronItem,
  type RunnerOptions,
  type Task,
  type TaskList,
} from 'graphile-worker';
import {describeError} from '../logging/describe-error';
import {LOG, type Log} from '../logging/log';
import {DeclaredJob} from './job.decorators';

/** Finds the methods that features have marked with `@JobHandler` and `@CronJob`. */
@Injectable()
export class JobCatalogue {
  constructor(
    @Inject(LOG) private readonly log: Log,
    private readonly discovery: DiscoveryService,
    private readonly scanner: MetadataScanner,
    private readonly reflector: Reflector,
  ) {}

  collect(): Pick<RunnerOptions, 'taskList' | 'parsedCronItems'> {
    const taskList: TaskList = {};
    const cronItems: CronItem[] = [];
    for (const {instance, metatype} of this.discovery.getProviders()) {
      const prototype = metatype?.prototype ?? null;
      for (const method of this.scanner.getAllMethodNames(prototype)) {
        const job = this.reflector.get(DeclaredJob, prototype[method]);
        if (job) {
          taskList[job.name] = this.taskFor(payload =>
            instance[method](payload),
          );
        }
        if (job?.schedule) {
          cronItems.push({
            task: job.name,
            match: job.schedule,
            options: {jobKey: job.name},
          });
        }
      }
    }
    return {taskList, parsedCronItems: parseCronItems(cronItems)};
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

import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {Logger, run, type WorkerEvents} from 'graphile-worker';
import {LOG, type Log} from '../logging/log';
import {SETTINGS, type Settings} from '../settings/settings';
import {JobCatalogue} from './job-catalogue.service';
import {StuckJobsService} from './stuck-jobs.service';

// One listens for new jobs; the others fetch and finish them. Handlers use the server's own pool.
const QUEUE_CONNECTIONS = 3;
const RESTART_PAUSE_MS = 1000;

/** Works through the queue, in a process whose role includes jobs. */
@Injectable()
export class JobRunner
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly shutdown = new AbortController();
  private running?: Promise<void>;
  private poolId?: string;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
    private readonly catalogue: JobCatalogue,
    private readonly stuck: StuckJobsService,
  ) {}

  onApplicationBootstrap(): void {
    if (this.settings.runsJobs) {
      this.running = this.keepRunning();
    }
  }

  /** Lets the jobs in hand finish, while the database is still open. */
  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.running;
  }

  // A pool of workers that cannot record a job's result stops for good, with that job still locked.
  private async keepRunning(): Promise<void> {
    const {signal} = this.shutdown;
    const stopping = once(signal, 'abort');
    while (!signal.aborted) {
      try {
        if (this.poolId) {
          await this.stuck.release([this.poolId]);
        }
        await this.runUntil(stopping);
      } catch (error) {
        this.log.error({error}, 'The job queue failed');
      }
      await Promise.race([
        stopping,
        sleep(RESTART_PAUSE_MS, null, {ref: false}),
      ]);
    }
  }

  private async runUntil(stopping: Promise<unknown>): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => {
      this.poolId = workerPool.id;
    });
    const runner = await run({
      ...this.catalogue.collect(),
      events,
      connectionString: this.settings.database.url,
      maxPoolSize: QUEUE_CONNECTIONS,
      concurrency: this.settings.jobConcurrency,
      noHandleSignals: true,
      // Unbatched results are not awaited, so a cut connection would crash the process.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      // The text alone, because the details hold payloads. The catalogue logs failed jobs.
      logger: new Logger(() => (level, message, details) => {
        if (level === 'error' && !details?.failure) {
          this.log.error(message);
        }
      }),
    });
    await Promise.race([stopping, runner.promise]);
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

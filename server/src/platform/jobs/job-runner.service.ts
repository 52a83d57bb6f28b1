import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  Inject,
  Injectable,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import {Logger, run, type WorkerEvents} from 'graphile-worker';
import {Pool} from 'pg';
import {poolOptions} from '../database/connection';
import {LOG, type Log} from '../logging/log';
import {SETTINGS, type Settings} from '../settings/settings';
import {JobCatalogue, type Lane} from './job-catalogue.service';
import {StuckJobsService} from './stuck-jobs.service';

// These fetch and finish jobs, and each lane listens on one more. Handlers use the server's own pool.
const SHARED_CONNECTIONS = 2;
const RESTART_PAUSE_MS = 1000;

/** Works through the queue, in a process whose role includes jobs. */
@Injectable()
export class JobRunner
  implements OnApplicationBootstrap, BeforeApplicationShutdown
{
  private readonly shutdown = new AbortController();
  private readonly stopping = once(this.shutdown.signal, 'abort');
  private running?: Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(LOG) private readonly log: Log,
    private readonly catalogue: JobCatalogue,
    private readonly stuck: StuckJobsService,
  ) {}

  onApplicationBootstrap(): void {
    if (this.settings.runsJobs) {
      this.running = this.runLanes(this.catalogue.lanes());
    }
  }

  /** Lets the jobs in hand finish, while the database is still open. */
  async beforeApplicationShutdown(): Promise<void> {
    this.shutdown.abort();
    await this.running;
  }

  private async runLanes(lanes: Lane[]): Promise<void> {
    const connections = new Pool({
      ...poolOptions(this.settings.database),
      max: lanes.length + SHARED_CONNECTIONS,
    });
    const report = (error: Error) =>
      this.log.warn({error}, 'The job queue lost a connection');
    connections.on('error', report);
    connections.on('connect', client => client.on('error', report));
    await Promise.all(lanes.map(lane => this.keepRunning(lane, connections)));
    await connections.end();
  }

  // A pool of workers that cannot record a job's result stops for good, with that job still locked.
  private async keepRunning(lane: Lane, connections: Pool): Promise<void> {
    let poolId: string | undefined;
    while (!this.shutdown.signal.aborted) {
      try {
        if (poolId) {
          await this.stuck.release([poolId]);
        }
        const events: WorkerEvents = new EventEmitter();
        events.on('pool:create', ({workerPool}) => {
          poolId = workerPool.id;
        });
        await this.runUntilStopped(lane, connections, events);
      } catch (error) {
        this.log.error({error}, 'The job queue failed');
      }
      await Promise.race([
        this.stopping,
        sleep(RESTART_PAUSE_MS, null, {ref: false}),
      ]);
    }
  }

  private async runUntilStopped(
    lane: Lane,
    pgPool: Pool,
    events: WorkerEvents,
  ): Promise<void> {
    const runner = await run({
      ...lane,
      events,
      pgPool,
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
    await Promise.race([this.stopping, runner.promise]);
    await Promise.allSettled([runner.stop(), runner.promise]);
  }
}

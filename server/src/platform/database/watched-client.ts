import {randomUUID} from 'node:crypto';
import {Client, type ClientConfig} from 'pg';

const SESSION = 'from pg_stat_activity where application_name = $1';
// An answer that was sent a moment ago may still be on its way.
const IS_WORKING = `select ${SESSION} and (state = 'active' and wait_event_type is distinct from 'Client'
  or state_change > now() - interval '200 ms')`;
const END_SESSION = `select pg_terminate_backend(pid) ${SESSION}`;

// Short, because lost sessions that wait for one lock come to light one after another.
const RECHECK_MS = 1000;

// The statement in hand, or the next one, fails with the same error.
const ignore = () => {};

/**
 * A pool's connection that fails without ending the process, and closes itself when it has gone silent.
 *
 * pg's `query_timeout` would not do: it hands the dead connection back to the pool, and cuts off a statement
 * that is merely long. So after waiting as long as for a new connection, this asks PostgreSQL which it is.
 */
export class WatchedClient extends Client {
  private readonly config: ClientConfig;
  private readonly sessionName: string;
  private timer?: ReturnType<typeof setTimeout>;
  private hasEnded = false;

  constructor(config: ClientConfig = {}) {
    const sessionName = `${config.application_name} ${randomUUID()}`;
    super({...config, application_name: sessionName});
    this.config = config;
    this.sessionName = sessionName;
    // Nobody else listens between leaving the pool and reaching its borrower.
    this.on('error', ignore);
    this.on('drain', () => this.stopWatching());
    this.on('end', () => {
      this.hasEnded = true;
      this.stopWatching();
    });
  }

  override query<Result>(...args: unknown[]): Result {
    this.watch(this.config.connectionTimeoutMillis);
    return Reflect.apply(super.query, this, args);
  }

  private watch(forMs?: number): void {
    this.stopWatching();
    if (!this.hasEnded) {
      this.timer = setTimeout(() => void this.closeIfSilent(), forMs);
    }
  }

  private stopWatching(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async closeIfSilent(): Promise<void> {
    const {config, sessionName, timer} = this;
    const probe = new Client({
      ...config,
      query_timeout: config.connectionTimeoutMillis,
    });
    probe.on('error', ignore);
    const working = await probe
      .connect()
      .then(() => probe.query(IS_WORKING, [sessionName]))
      .catch(() => null);
    const isStillWaiting = this.timer === timer;
    if (isStillWaiting && working?.rowCount) {
      this.watch(RECHECK_MS);
    } else if (isStillWaiting) {
      void this.end();
      // PostgreSQL will not hear of that, and would keep the session's locks.
      await probe.query(END_SESSION, [sessionName]).catch(() => null);
    }
    await probe.end();
  }
}

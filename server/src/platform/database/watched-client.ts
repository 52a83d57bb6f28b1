import {Client, type ClientConfig} from 'pg';

const IS_WORKING = `select from pg_stat_activity
  where pid = $1 and state = 'active' and wait_event_type is distinct from 'Client'`;

// The statement in hand, or the next one, fails with the same error.
const ignore = () => {};

/**
 * A pool's connection that fails without ending the process, and closes itself when it has gone silent.
 *
 * pg's `query_timeout` would not do: it hands the dead connection back to the pool, and cuts off a statement
 * that is merely long. So after waiting as long as for a new connection, this asks PostgreSQL which it is.
 */
export class WatchedClient extends Client {
  declare readonly processID: number | null;
  private timer?: ReturnType<typeof setTimeout>;
  private hasEnded = false;

  constructor(private readonly config: ClientConfig = {}) {
    super(config);
    // Nobody else listens between leaving the pool and reaching its borrower.
    this.on('error', ignore);
    this.on('drain', () => this.stopWatching());
    this.on('end', () => {
      this.hasEnded = true;
      this.stopWatching();
    });
  }

  override query<Result>(...args: unknown[]): Result {
    this.watch();
    return Reflect.apply(super.query, this, args);
  }

  private watch(): void {
    this.stopWatching();
    if (!this.hasEnded) {
      this.timer = setTimeout(
        () => void this.closeIfSilent(),
        this.config.connectionTimeoutMillis,
      );
    }
  }

  private stopWatching(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private async closeIfSilent(): Promise<void> {
    const {timer} = this;
    const isWorking = await this.isWorking().catch(() => false);
    const wasAnswered = this.timer !== timer;
    if (wasAnswered) {
      return;
    }
    if (isWorking) {
      this.watch();
    } else {
      await this.end();
    }
  }

  private async isWorking(): Promise<boolean> {
    const probe = new Client({
      ...this.config,
      query_timeout: this.config.connectionTimeoutMillis,
    });
    probe.on('error', ignore);
    try {
      await probe.connect();
      return (await probe.query(IS_WORKING, [this.processID])).rowCount === 1;
    } finally {
      void probe.end();
    }
  }
}

import {setTimeout as sleep} from 'node:timers/promises';

/**
 * `down` drops the connection at once, `refusing` answers with an error, `slow` does the work
 * and answers late, and `reply-lost` does the work and then drops the connection.
 */
export type PartnerMode = 'up' | 'down' | 'slow' | 'refusing' | 'reply-lost';

export class FaultSwitch {
  mode: PartnerMode = 'up';
  /** How long `slow` takes. The default is past the server's time-out. */
  slowMs = 10_000;
  /** Calls that arrived, whatever became of them. */
  attempts = 0;

  setMode(mode: PartnerMode): void {
    this.mode = mode;
  }

  /** Counts a call, and gives the mode that holds for the whole of it. */
  admit(): PartnerMode {
    this.attempts += 1;
    return this.mode;
  }

  dawdle(): Promise<void> {
    return sleep(this.slowMs, undefined, {ref: false});
  }
}

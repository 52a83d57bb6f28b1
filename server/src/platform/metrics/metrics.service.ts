import {Inject, Injectable} from '@nestjs/common';
import {Gauge, Registry} from 'prom-client';
import {LOG, type Log} from '../logging/log';

type Reading<Label extends string> = Record<Label, string> & {value: number};

/** This process's measures. A label is one of our own names, and never anything that a member sent. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  constructor(@Inject(LOG) private readonly log: Log) {}

  /** Adds a gauge that is read at each scrape. One that cannot be read is left out, and the rest are still served. */
  gauge<Label extends string = never>(
    about: {name: string; help: string; labelNames?: Label[]},
    read: () => Promise<Reading<NoInfer<Label>>[]>,
  ): void {
    const gauge: Gauge = new Gauge<string>({
      ...about,
      registers: [this.registry],
      collect: async () => {
        const readings = await read().catch((error: unknown) => {
          this.log.warn({error, metric: about.name}, 'A metric is missing');
          return [];
        });
        gauge.reset();
        // A reset leaves a gauge without labels at zero.
        gauge.remove({});
        for (const {value, ...labels} of readings) {
          gauge.set(labels, value);
        }
      },
    });
  }
}

import {Injectable, type OnApplicationBootstrap} from '@nestjs/common';
import {Counter} from 'prom-client';
import {EntityManager, IsNull} from 'typeorm';
import {Metrics} from '../platform/metrics/metrics.service';
import {Award} from './award.entity';

@Injectable()
export class PointMetrics implements OnApplicationBootstrap {
  readonly credited: Counter;

  constructor(
    private readonly metrics: Metrics,
    private readonly manager: EntityManager,
  ) {
    this.credited = new Counter({
      name: 'tsumoreshi_points_credited_total',
      help: 'Points that this process has credited to cards',
      registers: [metrics.registry],
    });
  }

  onApplicationBootstrap(): void {
    this.metrics.gauge(
      {
        name: 'tsumoreshi_points_uncredited',
        help: 'Points awarded and not yet credited',
      },
      async () => {
        const where = {creditedAt: IsNull()};
        return [{value: (await this.manager.sum(Award, 'points', where)) ?? 0}];
      },
    );
  }
}

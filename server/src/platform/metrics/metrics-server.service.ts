import {
  Inject,
  Injectable,
  type OnApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import {HttpAdapterHost} from '@nestjs/core';
import {fastify, type FastifyInstance} from 'fastify';
import type {Pool} from 'pg';
import {collectDefaultMetrics, Histogram} from 'prom-client';
import {DataSource} from 'typeorm';
import type {PostgresDriver} from 'typeorm/driver/postgres/PostgresDriver.js';
import {SETTINGS, type Settings} from '../settings/settings';
import {Metrics} from './metrics.service';

/** Serves Prometheus on a port of its own, if the settings name one. */
@Injectable()
export class MetricsServer implements OnModuleInit, OnApplicationShutdown {
  private listener?: FastifyInstance;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly metrics: Metrics,
    private readonly http: HttpAdapterHost,
    private readonly database: DataSource,
  ) {}

  async onModuleInit(): Promise<void> {
    if (!this.settings.metrics) {
      return;
    }
    const {registry} = this.metrics;
    collectDefaultMetrics({register: registry});
    this.measureRequests();
    this.measurePool();
    this.listener = fastify({forceCloseConnections: true});
    this.listener.get('/metrics', (_request, reply) => {
      reply.type(registry.contentType);
      return registry.metrics();
    });
    await this.listener.listen({...this.settings.metrics});
  }

  async onApplicationShutdown(): Promise<void> {
    await this.listener?.close();
  }

  /** By the route's pattern, never its address: that holds ids, barcodes and search words. */
  private measureRequests(): void {
    const durations = new Histogram({
      name: 'tsumoreshi_request_duration_seconds',
      help: 'Requests that this process answered',
      labelNames: ['method', 'route', 'status'],
      registers: [this.metrics.registry],
    });
    this.http.httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('onResponse', ({method, routeOptions}, reply, done) => {
        durations.observe(
          {method, route: routeOptions.url ?? 'none', status: reply.statusCode},
          reply.elapsedTime / 1000,
        );
        done();
      });
  }

  private measurePool(): void {
    const pool: Pool = (this.database.driver as PostgresDriver).master;
    this.metrics.gauge(
      {
        name: 'tsumoreshi_pool_connections',
        help: 'Database connections of this process for requests and job handlers',
        labelNames: ['state'],
      },
      async () => [
        {state: 'busy', value: pool.totalCount - pool.idleCount},
        {state: 'idle', value: pool.idleCount},
      ],
    );
    this.metrics.gauge(
      {
        name: 'tsumoreshi_pool_waiting',
        help: 'Callers that are waiting for one of those connections',
      },
      async () => [{value: pool.waitingCount}],
    );
  }
}

import {Module} from '@nestjs/common';
import {MetricsServer} from './metrics-server.service';
import {Metrics} from './metrics.service';

@Module({providers: [Metrics, MetricsServer], exports: [Metrics]})
export class MetricsModule {}

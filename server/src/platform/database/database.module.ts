import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import type {DataSourceOptions} from 'typeorm';
import {SETTINGS, type Settings} from '../settings/settings';
import {connect, connectionOptions} from './connection';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: ({database}: Settings) => ({
        ...connectionOptions(database),
        poolSize: database.poolSize,
        autoLoadEntities: true,
        // Exit at once with the cause, and leave retrying to whatever started the process.
        toRetry: () => false,
      }),
      dataSourceFactory: options => connect(options as DataSourceOptions),
    }),
  ],
})
export class DatabaseModule {}

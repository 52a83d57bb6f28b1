import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {
  MigrationExecutor,
  type DataSource,
  type DataSourceOptions,
} from 'typeorm';
import {SETTINGS, type Settings} from '../settings/settings';
import {connect, connectionOptions} from './connection';

async function connectIfMigrated(
  options: DataSourceOptions,
): Promise<DataSource> {
  const database = await connect(options);
  const pending = await new MigrationExecutor(database).getPendingMigrations();
  if (pending.length > 0) {
    await database.destroy();
    throw new Error(
      'The database is behind this release. Run `npm run migrate` first.',
    );
  }
  return database;
}

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: ({database}: Settings) => ({
        ...connectionOptions(database.url),
        poolSize: database.poolSize,
        autoLoadEntities: true,
        // Exit at once with the cause, and leave retrying to whatever started the process.
        toRetry: () => false,
      }),
      dataSourceFactory: options =>
        connectIfMigrated(options as DataSourceOptions),
    }),
  ],
})
export class DatabaseModule {}

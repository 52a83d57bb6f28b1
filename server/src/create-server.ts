import 'reflect-metadata';
import {NestFactory} from '@nestjs/core';
import type {NestFastifyApplication} from '@nestjs/platform-fastify';
import type {Clock} from '@tsumoreshi/core/dates';
import type {DestinationStream} from 'pino';
import {DataSource} from 'typeorm';
import {AppModule} from './app.module';
import {StoreCheck} from './book/media/store-check.service';
import {CardHasher} from './members/card-hasher.service';
import {ConfigModule} from './platform/config.module';
import {isBehind} from './platform/database/migrate';
import {createAdapter} from './platform/http/create-adapter';
import {serveOpenApi} from './platform/http/open-api';
import {createLog, nestLogger} from './platform/logging/log';
import type {Settings} from './platform/settings/settings';
import {MonthRules} from './points/month-rules.service';

interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** Standard output unless given. */
  logStream?: DestinationStream;
}

/** Refuses a database that does not fit this release or these settings. */
async function checkDatabase(app: NestFastifyApplication): Promise<void> {
  if (await isBehind(app.get(DataSource))) {
    throw new Error(
      'The database is behind this release. Run `npm run migrate` first.',
    );
  }
  await app.get(CardHasher).checkSecret();
  await app.get(MonthRules).checkSettings();
}

/** Sets the whole server up, for production and tests alike. It is ready for `listen`. */
export async function createServer({
  settings,
  clock,
  logStream,
}: ServerOptions): Promise<NestFastifyApplication> {
  const log = createLog(settings.logLevel, logStream);
  const app = await NestFactory.create<NestFastifyApplication>(
    {
      module: AppModule,
      imports: [ConfigModule.forRoot({settings, clock, log})],
    },
    await createAdapter(settings, log),
    {logger: false, abortOnError: false, bodyParser: false},
  );
  app.useLogger(nestLogger(log));
  serveOpenApi(app);
  try {
    await checkDatabase(app);
    await app.get(StoreCheck).run();
    return await app.init();
  } catch (error) {
    await app.close();
    throw error;
  }
}

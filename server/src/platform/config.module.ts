import {Module, type DynamicModule} from '@nestjs/common';
import type {Clock} from '@tsumoreshi/core/dates';
import {CLOCK} from './clock';
import {LOG, type Log} from './logging/log';
import {SETTINGS, type Settings} from './settings/settings';

interface Config {
  settings: Settings;
  clock: Clock;
  log: Log;
}

/** Lets every module inject what the entry point handed in. */
@Module({})
export class ConfigModule {
  static forRoot({settings, clock, log}: Config): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [
        {provide: SETTINGS, useValue: settings},
        {provide: CLOCK, useValue: clock},
        {provide: LOG, useValue: log},
      ],
      exports: [SETTINGS, CLOCK, LOG],
    };
  }
}

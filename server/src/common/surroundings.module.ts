import {Module, type DynamicModule} from '@nestjs/common';
import type {Clock} from '@tsumoreshi/core/dates';
import {LOG, type Log} from '../logging/log';
import {SETTINGS, type Settings} from '../settings/settings';
import {CLOCK} from './clock';

interface Surroundings {
  settings: Settings;
  clock: Clock;
  log: Log;
}

/** Lets every module inject what the entry point handed in. */
@Module({})
export class SurroundingsModule {
  static of({settings, clock, log}: Surroundings): DynamicModule {
    return {
      module: SurroundingsModule,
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

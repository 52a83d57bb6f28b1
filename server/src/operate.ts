import {CommandFactory} from 'nest-commander';
import {OperatorModule} from './operator/operator.module';
import {systemClock} from './platform/clock';
import {ConfigModule} from './platform/config.module';
import {createLog} from './platform/logging/log';
import {exitWith, runProgram} from './run-program';

void runProgram(settings => {
  const config = ConfigModule.forRoot({
    // A command runs beside the server, with the same settings.
    settings: {...settings, runsJobs: false, metrics: null},
    clock: systemClock,
    log: createLog(settings.logLevel),
  });
  return CommandFactory.run(
    {module: OperatorModule, imports: [config]},
    {abortOnError: false, serviceErrorHandler: exitWith},
  );
});

import {CommandFactory} from 'nest-commander';
import {systemClock} from './common/clock';
import {SurroundingsModule} from './common/surroundings.module';
import {createLog} from './logging/log';
import {OperatorModule} from './operator/operator.module';
import {exitWith, runProgram} from './run-program';

void runProgram(settings => {
  const surroundings = SurroundingsModule.of({
    settings,
    clock: systemClock,
    log: createLog(settings.logLevel),
  });
  return CommandFactory.run(
    {module: OperatorModule, imports: [surroundings]},
    {abortOnError: false, serviceErrorHandler: exitWith},
  );
});

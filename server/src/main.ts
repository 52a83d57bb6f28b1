import {createServer} from './create-server';
import {systemClock} from './platform/clock';
import {LOG, type Log} from './platform/logging/log';
import {runProgram} from './run-program';

void runProgram(async settings => {
  const server = await createServer({settings, clock: systemClock});
  server.enableShutdownHooks(['SIGTERM', 'SIGINT'], {useProcessExit: true});
  await server.listen(settings.port, settings.host);
  server.get<Log>(LOG).info({url: await server.getUrl()}, 'Listening');
});

import {createServer} from './create-server';
import {systemClock} from './platform/clock';
import {LOG, type Log} from './platform/logging/log';
import {runProgram} from './run-program';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

void runProgram(async settings => {
  const server = await createServer({settings, clock: systemClock});
  const log = server.get<Log>(LOG);
  server.enableShutdownHooks(STOP_SIGNALS, {useProcessExit: true});
  // What is cut off has not been acknowledged, so its phone or the job queue repeats it.
  const stopNow = () => {
    log.warn('Stopping with work still in hand');
    process.exit(0);
  };
  for (const signal of STOP_SIGNALS) {
    process.once(signal, () => setTimeout(stopNow, settings.shutdownTimeoutMs));
  }
  await server.listen(settings.port, settings.host);
  log.info({url: await server.getUrl()}, 'Listening');
});

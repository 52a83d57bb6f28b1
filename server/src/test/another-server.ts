import {createServer} from '../create-server';
import {readSettings} from '../platform/settings/settings';

/** Gives a test more servers on the stack's data, as after a restart with other settings. They stop with the test. */
export function otherServersOf(stack) {
  const servers = [];
  afterEach(() => Promise.all(servers.splice(0).map(server => server.close())));

  return async (variables = {}) => {
    const log = [];
    const server = await createServer({
      settings: readSettings({
        ...stack.environment,
        ROLE: 'api',
        LOG_LEVEL: 'warn',
        ...variables,
      }),
      clock: stack.clock,
      logStream: {write: line => log.push(JSON.parse(line))},
    });
    servers.push(server);
    await server.listen(0, '127.0.0.1');
    return {server, log, url: await server.getUrl()};
  };
}

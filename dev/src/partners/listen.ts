import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

export interface Address {
  host: string;
  /** A free port unless given. */
  port?: number;
}

export interface Listening {
  url: string;
  stop(): Promise<void>;
}

export async function listen(
  server: Server,
  {host, port = 0}: Address,
): Promise<Listening> {
  await once(server.listen(port, host), 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

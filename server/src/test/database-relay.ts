import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {Client} from 'pg';

const READY = Buffer.from('Z\0\0\0\x05I');
const SHUTTING_DOWN = Buffer.from('E\0\0\0\x1dSFATAL\0C57P01\0Mshutdown\0\0');

/** Stands between a server and its database, so that the database can fail for that server alone. */
export async function startDatabaseRelay(databaseUrl) {
  const {host, port, user, password, database} = new Client(databaseUrl);
  const links = new Set();
  let isShuttingDown = false;

  const relay = createServer({allowHalfOpen: true}, near => {
    const far = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    const link = {near, far, isSilent: false};
    links.add(link);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('error', () => link.isSilent || to.destroy());
      from.on('end', () => link.isSilent || to.end());
      from.on('data', bytes => {
        if (isShuttingDown && bytes.subarray(-READY.length).equals(READY)) {
          to.end(Buffer.concat([bytes, SHUTTING_DOWN]));
        } else if (!link.isSilent) {
          to.write(bytes);
        }
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cutAll() {
    for (const {near, far} of links) {
      near.destroy();
      far.destroy();
    }
  }

  const login = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${login}@127.0.0.1:${relay.address().port}/${database}`,
    /** Open connections stay open and carry nothing more. New ones work. */
    goSilent: () => links.forEach(link => (link.isSilent = true)),
    /** Until `work` is done, each connection is ended in the very packet that makes it ready. */
    async whileShuttingDown(work) {
      isShuttingDown = true;
      cutAll();
      await work().finally(() => (isShuttingDown = false));
    },
    stop() {
      cutAll();
      relay.close();
    },
  };
}

import {spawn} from 'node:child_process';
import {randomInt} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {listen, type Listening} from '../partners/listen';

const HOST = '127.0.0.1';
const SERVICES = ['s3', 'master', 'volume', 'filer'];
/** Each service also listens this far above its port. */
const GRPC_OFFSET = 10_000;
const START_MS = 90_000;

const isFree = (port: number) =>
  listen(createServer(), {host: HOST, port}).then(
    ({stop}) => stop().then(() => true),
    () => false,
  );

/** All are below 32,768, where no outgoing connection can take one before SeaweedFS does. */
async function freePorts(): Promise<number[]> {
  const first = randomInt(11_000, 20_000);
  const ports = SERVICES.map((_, at) => first + at);
  const free = await Promise.all(
    ports.flatMap(port => [port, port + GRPC_OFFSET]).map(isFree),
  );
  return free.includes(false) ? freePorts() : ports;
}

/** A real S3 server on loopback, which leaves nothing behind. It is ready once `prepare` succeeds on it. */
export async function startSeaweedFs(
  program: string,
  keys: {accessKeyId: string; secretAccessKey: string},
  prepare: (url: string) => Promise<void>,
): Promise<Listening> {
  const ports = await freePorts();
  const url = `http://${HOST}:${ports[0]}`;
  const directory = await mkdtemp(join(tmpdir(), 'tsumoreshi-seaweedfs-'));
  const child = spawn(
    program,
    [
      'server',
      '-s3',
      `-dir=${directory}`,
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      ...SERVICES.map((service, at) => `-${service}.port=${ports[at]}`),
      '-s3.port.iceberg=0',
      `-s3.localSocket=${directory}/s3.sock`,
      `-filer.localSocket=${directory}/filer.sock`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.minFreeSpace=0',
    ],
    {
      cwd: directory,
      env: {
        HOME: directory,
        TMPDIR: directory,
        AWS_ACCESS_KEY_ID: keys.accessKeyId,
        AWS_SECRET_ACCESS_KEY: keys.secretAccessKey,
      },
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  let log = '';
  child.stderr.on('data', text => (log += text));
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, {recursive: true});
  }

  const deadline = Date.now() + START_MS;
  for (;;) {
    try {
      await prepare(url);
      return {url, stop};
    } catch (error) {
      if (child.exitCode !== null || Date.now() > deadline) {
        await stop();
        throw new Error(`SeaweedFS did not start: ${String(error)}\n${log}`);
      }
      await pause(250);
    }
  }
}

import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

/** The real entry point as a process of its own, on the stack's database and partners. It keeps the real time. */
export function startServerProcess(stack, settings) {
  const child = spawn(
    process.execPath,
    ['-r', '@swc-node/register', 'server/src/main.ts'],
    {
      cwd: join(__dirname, '../../..'),
      env: {
        ...process.env,
        ...stack.environment,
        LOG_LEVEL: 'info',
        ...settings,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  const url = new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"Listening"')) {
        resolve(JSON.parse(line).url);
      }
    });
    void exited.then(([code]) =>
      reject(new Error(`The server exited with ${code}`)),
    );
  });
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}

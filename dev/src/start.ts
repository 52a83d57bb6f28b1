import {z} from 'zod';
import {LIVE_APP_PATH, liveBundles} from './preview/live-bundles';
import {fromRoot} from './preview/paths';
import {startPreview} from './preview/start-preview';

const settingsSchema = z.object({
  DEV_HOST: z
    .hostname()
    .toLowerCase()
    .refine(
      host => host !== '0.0.0.0',
      'Give the address by which the phone reaches this computer',
    )
    .default('127.0.0.1'),
  DEV_PORT: z.coerce.number().int().min(1024).max(65_000).default(4000),
});

function explain(error: NodeJS.ErrnoException & {port?: number}) {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${error.port} is taken. Stop what uses it, or move all the ports, as in DEV_PORT=4500 npm run dev.`;
    case 'EADDRNOTAVAIL':
      return 'DEV_HOST is not an address of this computer.';
    default:
      return error.stack;
  }
}

async function start() {
  const {DEV_HOST: host, DEV_PORT: port} = settingsSchema.parse(process.env);
  console.log('Starting. The first build takes a minute or two.');
  const preview = await startPreview({
    bundles: liveBundles,
    keepIn: fromRoot('.dev'),
    host,
    port,
    ports: {server: port + 100, signIn: port + 101, loyalty: port + 102},
  });

  // npm passes Ctrl-C on, so the signal can come twice.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= preview.stop().then(() => process.exit());
    });
  }

  // A build that fails is shown in the browser, and tried again on the next edit.
  await fetch(preview.url + LIVE_APP_PATH, {method: 'HEAD'}).catch(() => {});
  if (!stopping) {
    console.log(`\nTsumoreshi is ready: ${preview.url}\n`);
  }
}

start().catch(error => {
  console.error(explain(error));
  process.exit(1);
});

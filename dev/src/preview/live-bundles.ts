import {createConnectMiddleware} from 'metro';
import type {Bundles} from './bundles';
import {APP_ENTRY, createMetroConfig, TRANSFORM_PROFILE} from './metro-config';
import {SIDE_BUNDLES} from './side-bundles';

const APP_ROUTE = `/${APP_ENTRY}.bundle`;
export const LIVE_APP_PATH = `${APP_ROUTE}?platform=web&dev=true&unstable_transformProfile=${TRANSFORM_PROFILE}`;

// Polls, because a browser allows a host only six open connections over all its tabs.
const RELOAD_ON_EDIT = `
let known;
setInterval(async () => {
  const edited = await fetch('/dev/edited').then(reply => reply.text(), () => known);
  if (edited !== (known ??= edited)) location.reload();
}, 500);
async function showBuildError({src}) {
  const {message} = await (await fetch(src)).json();
  root.style = 'padding: 16px; overflow: auto; font: 13px monospace; white-space: pre-wrap';
  root.textContent = message.replace(/\\x1b\\[\\d+m/g, '');
}`;

/** Builds on request, and reloads the app when a source file changes. */
export const liveBundles: Bundles = {
  async routes(server) {
    const metro = await createConnectMiddleware(createMetroConfig(), {
      waitForBundler: true,
      watch: true,
    });
    server.addHook('onClose', () => metro.end());

    let editedMs = Date.now();
    const watcher = metro.metroServer.getBundler().getBundler().getWatcher();
    watcher.on('change', () => (editedMs = Date.now()));
    server.get('/dev/edited', async () => editedMs);

    for (const route of [APP_ROUTE, `/${APP_ENTRY}.map`]) {
      server.get(route, (request, reply) => {
        reply.hijack();
        metro.metroServer.processRequest(request.raw, reply.raw, () =>
          reply.raw.destroy(),
        );
      });
    }
    for (const {file, type, build} of SIDE_BUNDLES) {
      server.get(`/bundles/${file}`, async (_request, reply) =>
        reply.type(type).send(await build()),
      );
    }
  },
  appScripts: `<script>${RELOAD_ON_EDIT}</script>
<script src="${LIVE_APP_PATH}" onerror="showBuildError(this)"></script>`,
};

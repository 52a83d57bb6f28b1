import {createServer} from 'node:http';
import proxy from '@fastify/http-proxy';
import fastify from 'fastify';
import {listen} from '../partners/listen';
import {startStack, type Stack, type StackOptions} from '../stack/start-stack';
import type {Bundles} from './bundles';
import {loadSampleProducts} from './load-sample-products';
import {ownOriginOnly} from './own-origin-only';
import {pages} from './pages';
import {panelRoutes} from './panel-routes';
import {staticFiles} from './static-files';

interface PreviewOptions extends StackOptions {
  bundles: Bundles;
  /** A free port unless given. */
  port?: number;
}

/** The app in a browser, with a stack of its own behind it. */
export async function startPreview(options: PreviewOptions) {
  const {bundles, port, host = '127.0.0.1', ...stackOptions} = options;
  // It listens first, because the sign-in partner must know the address to send members back to.
  const http = createServer();
  const listening = await listen(http, {host, port});
  const {url} = listening;
  // Metro's first walk through node_modules can outlast any fixed wait.
  const server = fastify({pluginTimeout: 0});
  let stack: Stack | undefined;

  async function stop() {
    await listening.stop();
    await server.close();
    await stack?.stop();
  }

  async function assemble() {
    const redirectUris = [`${url}/signed-in`];
    stack = await startStack({...stackOptions, host, redirectUris});
    await loadSampleProducts(stack);
    await server
      .addHook('onRequest', ownOriginOnly(url))
      .register(pages, {appScripts: bundles.appScripts})
      .register(bundles.routes)
      .register(staticFiles)
      .register(panelRoutes, {stack})
      .register(proxy, {prefix: '/api', upstream: stack.url})
      .ready();
    return {url, stack, stop};
  }

  const assembling = assemble();
  http.on('request', (request, response) =>
    assembling.then(
      () => server.routing(request, response),
      () => response.destroy(),
    ),
  );
  return assembling.catch(async error => {
    await stop();
    throw error;
  });
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

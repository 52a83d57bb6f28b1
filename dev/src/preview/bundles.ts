import fastifyStatic from '@fastify/static';
import type {FastifyPluginAsync} from 'fastify';

/** Where the pages' scripts and styles come from. */
export interface Bundles {
  /** Serves /bundles. */
  routes: FastifyPluginAsync;
  /** The tags that start the app. */
  appScripts: string;
}

/** The files that `buildPreview` wrote to that folder. */
export const builtBundles = (folder: string): Bundles => ({
  async routes(server) {
    await server.register(fastifyStatic, {root: folder, prefix: '/bundles'});
  },
  appScripts: '<script src="/bundles/app.js"></script>',
});

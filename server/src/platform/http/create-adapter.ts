import {randomUUID} from 'node:crypto';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {FastifyAdapter} from '@nestjs/platform-fastify';
import {ApiError} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {FastifyInstance, FastifyServerOptions} from 'fastify';
import type {Log} from '../logging/log';
import type {Settings} from '../settings/settings';
import {sendError, sendParserError} from './send-error';

/** Logs the route's pattern, never its address: that holds barcodes and search words. */
function logRequests(fastify: FastifyInstance, log: Log): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    log.info({
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

function serveHealthOnly(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.url?.startsWith('/health')) {
      done();
    } else {
      // Not a 404, which would make a misrouted phone give up on its entry.
      sendError(
        reply,
        new ApiError('server_fault', 'This process runs jobs only'),
      );
    }
  });
}

/** A kept-alive connection that is busy when the server closes would otherwise hold it open for a minute. */
function closeConnectionsOnceIdle(fastify: FastifyInstance): void {
  fastify.addHook('preClose', done => {
    const timer = setInterval(() => fastify.server.closeIdleConnections(), 100);
    fastify.server.once('close', () => clearInterval(timer));
    done();
  });
}

export async function createAdapter(
  settings: Settings,
  log: Log,
): Promise<FastifyAdapter> {
  const options: FastifyServerOptions = {
    bodyLimit: LIMITS.jsonBytes,
    // Long enough for the largest photo on a weak mobile connection.
    requestTimeout: 300_000,
    trustProxy: settings.trustedProxies,
    genReqId: () => randomUUID(),
    return503OnClosing: false,
    clientErrorHandler: sendParserError,
    frameworkErrors: (_error, _request, reply) =>
      sendError(
        reply,
        new ApiError('invalid_input', 'The address is malformed or too long'),
      ),
  };
  const adapter = new FastifyAdapter({...options, skipMiddie: true});
  const fastify = adapter.getInstance<FastifyInstance>();

  fastify.decorateRequest('caller');
  fastify.register(helmet);
  // It acts only on routes that are added after it has loaded.
  await fastify.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // Up to a page of matches, which takes a millisecond. A zlib stream for each would hold far more memory.
    syncThreshold: 262_144,
  });
  fastify.register(multipart, {
    limits: {fileSize: LIMITS.photoBytes, files: 1},
  });
  // The phone's own HTTP cache would keep a member's book after signing out.
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  logRequests(fastify, log);
  closeConnectionsOnceIdle(fastify);
  if (!settings.runsApi) {
    serveHealthOnly(fastify);
  }
  return adapter;
}

import type {onRequestAsyncHookHandler} from 'fastify';

/** The mailbox holds sign-in codes, so no page of another origin may call this server. */
export function ownOriginOnly(origin: string): onRequestAsyncHookHandler {
  const {host} = new URL(origin);
  return async ({headers, method, url}, reply) => {
    // Under another name (localhost, or a rebound domain) the partner would refuse the sign-in anyway.
    if (headers.host !== host) {
      return reply.redirect(`${origin}${url === '/app' ? url : '/'}`);
    }
    const isPage = method === 'GET' && /^\/(app|signed-in)?(\?|$)/.test(url);
    const isOwn =
      (headers.origin ?? origin) === origin &&
      /^(same-origin|none)$/.test(`${headers['sec-fetch-site'] ?? 'none'}`);
    if (!isPage && !isOwn) {
      return reply.code(403).send('Only the preview itself may call this.');
    }
    reply.header('content-security-policy', "frame-ancestors 'self'");
  };
}

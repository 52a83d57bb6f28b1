import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {z} from 'zod';
import type {FaultSwitch} from './fault-switch';

type Reply = [status: number, body: object];
type Route = (body: unknown, request: IncomingMessage) => Reply;

/** A route that keeps the first body that comes under each Idempotency-Key. */
export function recordOnce<Body extends object>(
  schema: z.ZodType<Body>,
  records: (Body & {key: string})[],
): Route {
  const keys = new Set<string>();
  return (sent, {headers}) => {
    const key = z.string().min(1).parse(headers['idempotency-key']);
    const body = schema.parse(sent);
    if (keys.has(key)) {
      return [200, {}];
    }
    keys.add(key);
    records.push({...body, key});
    return [201, {}];
  };
}

/** Serves JSON posts under a bearer key, as badly as the switch says. */
export function jsonPartner(
  faults: FaultSwitch,
  apiKey: string,
  routes: Record<string, Route>,
) {
  async function answer(request: IncomingMessage): Promise<Reply> {
    const route = request.method === 'POST' && routes[request.url ?? ''];
    if (!route) {
      return [404, {}];
    }
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      return [401, {}];
    }
    try {
      return route(await json(request), request);
    } catch {
      return [400, {}];
    }
  }

  return async (request: IncomingMessage, response: ServerResponse) => {
    const mode = faults.admit();
    if (mode === 'down') {
      response.destroy();
      return;
    }
    const [status, body] =
      mode === 'refusing' ? [403, {}] : await answer(request);
    if (mode === 'reply-lost') {
      response.destroy();
      return;
    }
    if (mode === 'slow') {
      await faults.dawdle();
    }
    response
      .writeHead(status, {'content-type': 'application/json'})
      .end(JSON.stringify(body));
  };
}

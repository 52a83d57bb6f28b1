import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {listen, type Listening} from '../partners/listen';

/** The few S3 calls that the server makes, in memory. It looks at the access key, but not at the signature. */
export function startS3StandIn(accessKeyId: string): Promise<Listening> {
  const buckets = new Map<string, Map<string, Buffer>>();
  const server = createServer(async (request, response) => {
    const {method, url = '', headers} = request;
    const [, name = '', key = ''] = /^\/([^/?]*)\/?([^?]*)/.exec(url) ?? [];
    const body = await buffer(request);
    const objects = buckets.get(name);
    const refuse = (status: number, code: string) =>
      response.writeHead(status).end(`<Error><Code>${code}</Code></Error>`);

    if (!headers.authorization?.includes(`Credential=${accessKeyId}/`)) {
      refuse(403, 'InvalidAccessKeyId');
    } else if (method === 'PUT' && !key) {
      buckets.set(name, objects ?? new Map());
      response.end();
    } else if (!objects) {
      refuse(404, 'NoSuchBucket');
    } else if (method === 'PUT') {
      objects.set(key, body);
      response.end();
    } else if (method === 'DELETE') {
      objects.delete(key);
      response.writeHead(204).end();
    } else if (key && !objects.has(key)) {
      refuse(404, 'NoSuchKey');
    } else {
      response.end(objects.get(key));
    }
  });
  return listen(server, {host: '127.0.0.1'});
}

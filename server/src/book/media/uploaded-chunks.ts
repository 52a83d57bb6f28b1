import {finished, PassThrough} from 'node:stream';
import {ApiError, invalidField} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {FastifyRequest} from 'fastify';

const malformed = (): never => {
  throw invalidField(
    'file',
    'Must be the only part of a whole multipart/form-data body',
  );
};

export async function* uploadedChunks(
  request: FastifyRequest,
): AsyncGenerator<Buffer> {
  // The parser would wait for ever on a caller who has hung up already.
  if (request.raw.destroyed) {
    return malformed();
  }
  // Text fields would be held in memory. The parser's own size error misses a limit that falls between two chunks.
  const part = await request
    .file({limits: {fields: 0}, throwFileSizeLimit: false})
    .catch(malformed);
  if (part?.fieldname !== 'file') {
    return malformed();
  }
  const {file} = part;
  const chunks = file.pipe(new PassThrough());
  file.once('limit', () => chunks.destroy());
  finished(file, error => error && chunks.destroy());
  try {
    yield* chunks;
  } catch {
    if (!file.truncated) {
      malformed();
    }
    throw new ApiError(
      'photo_too_large',
      `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB`,
    );
  } finally {
    // The rest is read and dropped, since a phone looks at the answer only when it has sent everything.
    file.unpipe().resume();
  }
}

import {once} from 'node:events';
import {ApiError, invalidField} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {FastifyRequest} from 'fastify';

const malformed = (): never => {
  throw invalidField(
    'file',
    'Must be the only part of a whole multipart/form-data body',
  );
};

export async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  // Text fields would be held in memory. The parser's own size error misses a limit that falls between two chunks.
  const part = await request
    .file({limits: {fields: 0}, throwFileSizeLimit: false})
    .catch(malformed);
  if (part?.fieldname !== 'file') {
    return malformed();
  }
  const bytes = part.toBuffer();
  await Promise.race([bytes, once(part.file, 'limit')]).catch(malformed);
  if (part.file.truncated) {
    throw new ApiError(
      'photo_too_large',
      `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB`,
    );
  }
  return bytes;
}

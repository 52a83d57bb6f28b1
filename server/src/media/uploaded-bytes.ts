import {LIMITS} from '@tsumoreshi/core/limits';
import type {FastifyError, FastifyRequest} from 'fastify';
import {invalidField} from '../book/refusals';
import {ApiError} from '../common/api-error';

export async function uploadedBytes(request: FastifyRequest): Promise<Buffer> {
  try {
    // Text fields would be held in memory, and we read none.
    const part = await request.file({limits: {fields: 0}});
    if (part?.fieldname === 'file') {
      return await part.toBuffer();
    }
  } catch (error) {
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') {
      throw new ApiError(
        'photo_too_large',
        `A photo can be at most ${LIMITS.photoBytes / 2 ** 20} MB`,
      );
    }
    // Whatever else the parser throws, the body was malformed or cut short.
  }
  throw invalidField(
    'file',
    'Must be the only part of a multipart/form-data body',
  );
}

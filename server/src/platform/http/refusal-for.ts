import {HttpException} from '@nestjs/common';
import {ApiError, invalidInput} from '@tsumoreshi/core/api/api-error';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {FastifyError} from 'fastify';
import {ZodValidationException} from 'nestjs-zod';
import type {ZodError} from 'zod';

/** What to tell the caller when an error is their request's fault. Null when it is ours. */
export function refusalFor(error: unknown): ApiError | null {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ZodValidationException) {
    return invalidInput(error.getZodError() as ZodError);
  }
  const {statusCode = 500, message}: FastifyError = Object(error);
  const status =
    error instanceof HttpException ? error.getStatus() : statusCode;
  switch (status) {
    case 404:
      return new ApiError('not_found', 'There is no such route');
    case 413:
      return new ApiError(
        'body_too_large',
        `A JSON body can be at most ${LIMITS.jsonBytes / 2 ** 20} MB`,
      );
    case 415:
      return new ApiError(
        'invalid_input',
        'The Content-Type must be application/json, or multipart/form-data for a photo',
      );
    default:
      return status < 500 ? new ApiError('invalid_input', message) : null;
  }
}

import {Refusal} from '@tsumoreshi/app/src/middleware/backend-errors';
import {ApiError, validated} from '@tsumoreshi/core/api/api-error';
import {
  ERROR_STATUS,
  type ErrorBody,
  type ErrorCode,
} from '@tsumoreshi/core/api/errors';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';

export function refuse(
  code: ErrorCode,
  reason = code.replace(/_/g, ' '),
  fields: ErrorBody['fields'] = [],
): never {
  throw new Refusal(ERROR_STATUS[code], {
    code,
    reason,
    fields,
    requestId: uuid(),
  });
}

/** For `catch`: what a write rule refuses reaches the caller as it would over HTTP. */
export function asRefusal(error: unknown): never {
  if (error instanceof ApiError) {
    refuse(error.code, error.reason, error.fields);
  }
  throw error;
}

/** Reads a request as it would arrive in JSON, which has no `undefined`. */
export const checked = <Value>(
  schema: z.ZodType<Value>,
  input: object,
): Value => validated(schema, JSON.parse(JSON.stringify(input)));

import {Refusal} from '@tsumoreshi/app/src/middleware/backend-errors';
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

export function checked<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const fields = result.error.issues.map(({path, message}) => ({
    path: path.join('.'),
    message,
  }));
  return refuse(
    'invalid_input',
    fields.map(({path, message}) => `${path}: ${message}`).join('; '),
    fields,
  );
}

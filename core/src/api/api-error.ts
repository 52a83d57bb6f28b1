import type {z} from 'zod';
import type {ErrorBody, ErrorCode} from './errors';

const FIELDS_NAMED = 20;

/** A refusal that the caller is meant to read. Its code decides the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly reason: string,
    readonly fields: ErrorBody['fields'] = [],
  ) {
    super(code);
  }
}

/** Also for another book's record, so that its existence is not given away. */
export const notFound = (record: string): ApiError =>
  new ApiError('not_found', `There is no such ${record}`);

export const alreadyDeleted = (record: string): ApiError =>
  new ApiError('entry_deleted', `This ${record} has been deleted`);

export const invalidField = (path: string, message: string): ApiError =>
  new ApiError('invalid_input', `${path}: ${message}`, [{path, message}]);

export function invalidInput({issues}: z.ZodError): ApiError {
  const fields = issues
    .slice(0, FIELDS_NAMED)
    .map(({path, message}) => ({path: path.join('.'), message}));
  const reason = fields
    .slice(0, 3)
    .map(({path, message}) => (path ? `${path}: ${message}` : message))
    .join('; ');
  return new ApiError('invalid_input', reason, fields);
}

/** Refuses with `invalid_input` what the schema does not accept. */
export function validated<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw invalidInput(result.error);
  }
  return result.data;
}

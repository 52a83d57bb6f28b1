import type {ErrorBody, ErrorCode} from '@tsumoreshi/core/api/errors';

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

import type {ErrorBody, ErrorCode} from '@tsumoreshi/core/api/errors';

/** The server answered, in its own error shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    // The code alone: a reason can quote what the member typed, and messages reach crash reports.
    super(body.code);
  }
}

/** No answer that we can read: offline, timed out, or a proxy's page. The call may still have been carried out. */
export class Unreachable extends Error {}

export const isRefusal = (error: unknown, code: ErrorCode): error is Refusal =>
  error instanceof Refusal && error.body.code === code;

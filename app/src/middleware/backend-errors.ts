import type {ErrorBody, ErrorCode} from '@tsumoreshi/core/api/errors';

/** The server answered, in its own error shape. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
    /** How long the server asked to be left alone. */
    readonly retryAfterMs = 0,
  ) {
    // The code alone: a reason can quote what the member typed, and messages reach crash reports.
    super(body.code);
  }
}

/** No answer that we can read: offline, timed out, or a proxy's page. The call may still have been carried out. */
export class Unreachable extends Error {}

/** The phone itself has no connection. Only this may be called offline on a screen. */
export class Offline extends Unreachable {}

export const isRefusal = (error: unknown, code: ErrorCode): error is Refusal =>
  error instanceof Refusal && error.body.code === code;

const WORTH_REPEATING = [401, 408, 429];

/** The server judged the request itself, so sending it again would change nothing. A closed book is no fault of the request. */
export const isFinalRefusal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status < 500 &&
  error.body.code !== 'book_not_found' &&
  !WORTH_REPEATING.includes(error.status);

/** For `catch`, where those refusals are an answer and no fault. */
export const nullIf =
  (...codes: ErrorCode[]) =>
  (error: unknown): null => {
    if (codes.some(code => isRefusal(error, code))) {
      return null;
    }
    throw error;
  };

/** After reading or deleting a record that may be gone already. */
export const nullIfGone = nullIf('not_found', 'entry_deleted');

/** Likewise, where an entry in the member's other book counts as gone. */
export const nullIfGoneOrMoved = nullIf(
  'not_found',
  'entry_deleted',
  'entry_moved',
);

import type {ErrorCode} from '@tsumoreshi/core/api/errors';

/** Something that the phone refuses by itself, in the words that the server's refusal would get. */
export class LocalFault extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

import {ApiError} from '@tsumoreshi/core/api/api-error';
import type {FastifyRequest} from 'fastify';

/** Whom a token speaks for. */
export interface Caller {
  memberId: string;
  sessionId: string;
}

/** `caller` is set once the access token has been accepted. */
export type CallerRequest = FastifyRequest & {caller?: Caller};

/** Provided by whatever keeps the sessions. */
export abstract class SessionCheck {
  abstract isOpen(caller: Caller): Promise<boolean>;
}

export const notSignedIn = (): ApiError =>
  new ApiError(
    'unauthorised',
    'The access token is missing, expired or no longer valid',
  );

export function callerOf({caller}: CallerRequest): Caller {
  if (!caller) {
    throw notSignedIn();
  }
  return caller;
}

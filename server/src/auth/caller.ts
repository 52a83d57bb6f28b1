import type {FastifyRequest} from 'fastify';
import {ApiError} from '../common/api-error';

/** Whom a token speaks for. */
export interface Caller {
  memberId: string;
  sessionId: string;
}

/** `caller` is set once the access token has been accepted. */
export type CallerRequest = FastifyRequest & {caller?: Caller};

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

import {createHash} from 'node:crypto';
import {callerOf} from '../platform/http/caller';
import type {RateLimitKey} from '../platform/rate-limits/rate-limit-keys';
import {findMember} from './find-member';

/** A member who deletes the account and signs in again has a new id, but the same partner account. */
export const byPartnerAccount: RateLimitKey = async (request, manager) => {
  const {authUserId} = await findMember(manager, callerOf(request).memberId);
  return createHash('sha256').update(authUserId).digest('hex');
};

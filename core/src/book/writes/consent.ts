import {v4 as uuid} from 'uuid';
import type {Repeatable} from '../../api/fields';
import type {ProfileChange} from '../../api/profile';

interface Consent {
  reviewSharing: boolean;
  lastWithdrawal: string | null;
}

/** A withdrawal wins over a consent that was given without knowing of it, whichever arrives first. */
export function consentAfter(
  {reviewSharing, lastWithdrawal}: Consent,
  change: Repeatable<ProfileChange>,
): Consent {
  if (change.reviewSharing === false) {
    return {reviewSharing: false, lastWithdrawal: change.operationId ?? uuid()};
  }
  const isStale =
    lastWithdrawal !== null &&
    change.knownWithdrawals?.includes(lastWithdrawal) === false;
  const isGiven = change.reviewSharing === true && !isStale;
  return {reviewSharing: reviewSharing || isGiven, lastWithdrawal};
}

import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {useMemo} from 'react';
import {useSync} from '../context/sync.context';
import {useOutbox} from './use-outbox';

type RegistrationState =
  | {status: 'queued'}
  | {status: 'failed'; failure: ErrorBody}
  /** `points` is null for a manual entry, and for a receipt that was accepted before this launch. */
  | {status: 'registered'; points: PointOutcome | null};

/** Follows an entry that has been added, from queued to its points outcome or its failure. */
export function useRegistration(entryId: string): RegistrationState {
  const {pointsOf} = useSync();
  const unsent = useOutbox(({entries}) => {
    const operation = entries.get(entryId);
    return operation?.state === 'accepted' ? undefined : operation;
  });
  return useMemo(() => {
    if (unsent?.failure) {
      return {status: 'failed', failure: unsent.failure};
    }
    return unsent
      ? {status: 'queued'}
      : {status: 'registered', points: pointsOf(entryId)};
  }, [pointsOf, entryId, unsent]);
}

import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import {useSync} from '../context/sync.context';
import {useOutbox} from './use-outbox';

type Registration =
  | {status: 'queued'; points: null}
  | {status: 'failed'; points: null; failure: ErrorBody}
  /** `points` is null for a manual entry, and for a receipt that was accepted before this launch. */
  | {status: 'registered'; points: PointOutcome | null};

/** Follows entries that have been added, each from queued to its points outcome or its failure. */
export function useRegistrations(): (entryId: string) => Registration {
  const {pointsOf} = useSync();
  const operations = useOutbox(({entries}) => entries);
  return entryId => {
    const operation = operations.get(entryId);
    if (!operation || operation.state === 'accepted') {
      return {status: 'registered', points: pointsOf(entryId)};
    }
    return operation.failure
      ? {status: 'failed', points: null, failure: operation.failure}
      : {status: 'queued', points: null};
  };
}

import type {Registration} from '@tsumoreshi/core/api/entries';
import type {ErrorBody} from '@tsumoreshi/core/api/errors';
import type {PointOutcome} from '@tsumoreshi/core/api/points';
import type {Pending} from './pending';

export type RegistrationState =
  | {status: 'queued'}
  | {status: 'failed'; failure: ErrorBody}
  /** `points` is null for a manual entry, and for a receipt that was accepted before this launch. */
  | {status: 'registered'; points: PointOutcome | null};

export type Registrations = ReturnType<typeof createRegistrations>;

/** What the server has answered to this phone's own writes since launch. */
export function createRegistrations() {
  const answers = new Map<
    string,
    {version: number; points: PointOutcome | null}
  >();

  return {
    note({entry, points}: Registration) {
      answers.set(entry.id, {
        version: entry.version,
        points: points ?? answers.get(entry.id)?.points ?? null,
      });
    },

    versionOf: (id: string) => answers.get(id)?.version,

    stateOf(id: string, pending?: Pending): RegistrationState {
      if (pending?.failure) {
        return {status: 'failed', failure: pending.failure};
      }
      return pending
        ? {status: 'queued'}
        : {status: 'registered', points: answers.get(id)?.points ?? null};
    },
  };
}

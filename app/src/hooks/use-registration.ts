import {useMemo} from 'react';
import {useSync} from '../context/sync.context';
import type {RegistrationState} from '../sync/registrations';
import {usePending} from './use-outbox';

/** Follows an entry that has been added, from queued to its points outcome or its failure. */
export function useRegistration(entryId: string): RegistrationState {
  const {registrations} = useSync();
  const pending = usePending(entryId);
  return useMemo(
    () => registrations.stateOf(entryId, pending),
    [registrations, entryId, pending],
  );
}

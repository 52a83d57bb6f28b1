import type {Period} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useEntriesByPeriod, type PeriodEntries} from '../../hooks/use-entries';
import type {BookEntry} from '../../models/book-entry';

export type PeriodState = PeriodEntries['state'];

/** Its state is `loading` until every period has arrived or failed. */
export interface Span extends Omit<PeriodEntries, 'entries'> {
  periods: readonly Period[];
  /** One for each period. */
  states: PeriodState[];
  /** The entries of the periods that are wholly on the phone. */
  known: BookEntry[];
}

/** Several periods, fetched where the phone lacks them. `periods` must not be new at each render. */
export function useSpan(periods: readonly Period[]): Span {
  const loaded = useEntriesByPeriod(periods);
  return useMemo(() => {
    const {error, refetch} = loaded[0] as PeriodEntries;
    const states = loaded.map(({state}) => state);
    return {
      periods,
      states,
      state:
        (['loading', 'unavailable'] as const).find(state =>
          states.includes(state),
        ) ?? 'ready',
      known: loaded.flatMap(({state, entries}) =>
        state === 'ready' ? entries : [],
      ),
      error,
      refetch,
    };
  }, [loaded, periods]);
}

/** A span's entries, with those of the one before it only if all of them are known. */
export function useWithEarlier({known}: Span, earlier: Span): BookEntry[] {
  const before = earlier.state === 'ready' ? earlier.known : null;
  return useMemo(() => [...(before ?? []), ...known], [before, known]);
}

import type {Kind} from '@tsumoreshi/core/api/fields';
import {totalOfKind} from '@tsumoreshi/core/book/totals';
import {shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import type {PeriodEntries} from '../../../hooks/use-entries';

const PERIODS = 6;

export interface TrendBar {
  period: Period;
  state: PeriodEntries['state'];
  /** Null until the whole period is known. */
  yen: number | null;
}

/** Oldest first, ending with that period. */
export const trendPeriods = (last: Period): Period[] =>
  Array.from({length: PERIODS}, (_, at) => shiftPeriod(last, at + 1 - PERIODS));

export const trendBars = (
  periods: readonly Period[],
  loaded: readonly Pick<PeriodEntries, 'entries' | 'state'>[],
  kind: Kind,
): TrendBar[] =>
  periods.map((period, at) => {
    const {entries = [], state = 'loading'} = loaded[at] ?? {};
    return {
      period,
      state,
      yen: state === 'ready' ? totalOfKind(entries, kind) : null,
    };
  });

import {shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {periodsUpTo} from '@tsumoreshi/core/reports/spans';
import {useMemo, useState} from 'react';

const PERIODS = 12;

/** Twelve periods that hold the one on show. They stay put until it leaves them, so a tapped bar does not move. */
export function useTwelvePeriods(shown: Period): Period[] {
  const [last, setLast] = useState(shown);
  const latest = shiftPeriod(shown, PERIODS - 1);
  if (last.from < shown.from) {
    setLast(shown);
  } else if (last.from > latest.from) {
    setLast(latest);
  }
  return useMemo(() => periodsUpTo(last, PERIODS), [last]);
}

import type {Period} from '@tsumoreshi/core/periods';
import {comparisonOf} from '@tsumoreshi/core/reports/comparison';
import {periodsUpTo} from '@tsumoreshi/core/reports/spans';
import {useMemo} from 'react';
import {useToday} from '../../hooks/use-today';
import {useSpan} from './use-span';

/** The two that are compared, and one more to tell whether the book was already being kept. */
const PERIODS = 3;

/** A period against the one before. Null also until both are on the phone. */
export function useComparison(period: Period) {
  const today = useToday();
  const {known} = useSpan(
    useMemo(() => periodsUpTo(period, PERIODS), [period]),
  );
  return useMemo(
    () => comparisonOf(known, period, today),
    [known, period, today],
  );
}

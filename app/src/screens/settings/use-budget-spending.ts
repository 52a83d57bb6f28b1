import {
  suggestedBudgetYen,
  SUGGESTION_PERIODS,
} from '@tsumoreshi/core/book/budget-suggestion';
import {totalOfKind} from '@tsumoreshi/core/book/totals';
import {yenByCategory} from '@tsumoreshi/core/book/yen-by-category';
import {shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {useMemo} from 'react';
import {useBook} from '../../context/book.context';
import {useCurrentPeriod} from '../../hooks/use-current-period';
import {useEntriesByPeriod} from '../../hooks/use-entries';

/** Each period's entries, and what they count against each budget by its category. Undefined until all are at hand. */
export function useBudgetSpending(periods: readonly Period[]) {
  const {categoryOf} = useBook();
  const loaded = useEntriesByPeriod(periods);
  return useMemo(
    () =>
      loaded.every(({state}) => state === 'ready')
        ? loaded.map(({entries}) => ({
            entries,
            spent: new Map<string | null, number>([
              [null, totalOfKind(entries, 'expense')],
              ...yenByCategory(entries, 'expense', categoryOf),
            ]),
          }))
        : undefined,
    [loaded, categoryOf],
  );
}

/** From the last finished periods before that one. Those in which the book was not kept are left out. */
export function useBudgetSuggestion(categoryId: string | null, period: Period) {
  const present = useCurrentPeriod();
  const after = period.from < present.from ? period : present;
  const spending = useBudgetSpending(
    Array.from({length: SUGGESTION_PERIODS}, (_, at) =>
      shiftPeriod(after, -1 - at),
    ),
  );
  const kept = (spending ?? []).filter(({spent}) => spent.get(null) !== 0);
  const yen = suggestedBudgetYen(
    kept.map(({spent}) => spent.get(categoryId) ?? 0),
  );
  return yen === null ? null : {yen, periods: kept.length};
}

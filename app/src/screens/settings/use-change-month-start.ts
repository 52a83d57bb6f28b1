import {useMutation} from '@tanstack/react-query';
import {budgetKeyText, budgetsCarriedBack} from '@tsumoreshi/core/book/budgets';
import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
import {useSync} from '../../context/sync.context';
import {useAllBudgets} from '../../hooks/use-budgets';
import {useCurrentPeriod} from '../../hooks/use-current-period';
import {useToday} from '../../hooks/use-today';
import {ONLY} from '../../sync/settings/setting-kinds';

/** Changes the month start day, and keeps the present budgets in force. */
export function useChangeMonthStart() {
  const {settings} = useSync().book;
  const budgets = useAllBudgets().data ?? [];
  const was = periodMonth(useCurrentPeriod());
  const today = useToday();
  return useMutation({
    async mutationFn(monthStartDay: number) {
      const month = periodMonth(periodContaining(today, monthStartDay));
      for (const budget of budgetsCarriedBack(budgets, was, month)) {
        await settings.save('budget', budgetKeyText(budget), budget);
      }
      await settings.save('book', ONLY, {monthStartDay});
    },
  });
}

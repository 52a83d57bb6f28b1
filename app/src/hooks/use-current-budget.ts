import {useBudgets} from './use-budgets';
import {useCurrentPeriod} from './use-current-period';
import {useEntries} from './use-entries';
import {useToday} from './use-today';

/** Today's period, as Home and a receipt's result show it. `standing` is whole only once `loaded` is ready. */
export function useCurrentBudget() {
  const today = useToday();
  const period = useCurrentPeriod();
  const loaded = useEntries(period);
  const budgets = useBudgets(period).data;
  return {
    loaded,
    standing: {period, today, entries: loaded.entries, budgets},
  };
}

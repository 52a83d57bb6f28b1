import {categoryBudgetUse} from '@tsumoreshi/core/book/budget-status';
import {yenByCategory} from '@tsumoreshi/core/book/yen-by-category';
import {formatYen} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import {breakdownOf} from '@tsumoreshi/core/reports/breakdown';
import {byCategory} from '@tsumoreshi/core/reports/groupings';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {CategoryTile} from '../../../components/category-tile';
import {useBook, type ShownCategory} from '../../../context/book.context';
import {useBudgets} from '../../../hooks/use-budgets';
import type {BookEntry} from '../../../models/book-entry';
import {useComparison} from '../use-comparison';
import {BudgetResult} from './budget-result';
import {Change} from './change';
import {ComparedWith} from './compared-with';
import {SpecialNote} from './special-note';

interface Props {
  category: ShownCategory;
  period: Period;
  /** All of the period's. */
  entries: BookEntry[];
}

/** A category's total in a period, against the period before and against its budget. */
export function CategorySummary({category, period, entries}: Props) {
  const {id, kind} = category;
  const comparison = useComparison(period);
  const book = useBook();
  const {yen = 0, changeYen = comparison && 0} =
    breakdownOf(
      entries,
      byCategory(book, kind, 'period'),
      comparison,
    ).legend.find(({group}) => group.id === id) ?? {};
  const specialYen =
    yenByCategory(entries, kind, book.categoryOf, 'special').get(id) ?? 0;
  const budget = useBudgets(period).data?.find(
    ({categoryId}) => categoryId === id,
  );

  return (
    <Card hero className="gap-2 p-4">
      <View accessible className="flex-row flex-wrap items-center gap-x-3">
        <CategoryTile category={category} size={44} />
        <AppText variant="figure" className="grow">
          {formatYen(yen)}
        </AppText>
        <Change yen={changeYen} measure={kind} variant="strong" />
      </View>
      <ComparedWith comparison={comparison} />
      <SpecialNote kind={kind} yen={specialYen} counted="apart" />
      {budget && (
        <BudgetResult
          use={categoryBudgetUse(
            id,
            {spentYen: yen, budgetYen: budget.amountYen},
            entries,
          )}
        />
      )}
    </Card>
  );
}

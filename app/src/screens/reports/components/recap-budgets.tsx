import {categoryBudgetUse} from '@tsumoreshi/core/book/budget-status';
import type {Period} from '@tsumoreshi/core/periods';
import type {GroupFigure} from '@tsumoreshi/core/reports/breakdown';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {CategoryTile} from '../../../components/category-tile';
import {IconTile} from '../../../components/icon';
import {useBook, type ShownCategory} from '../../../context/book.context';
import {useBudgets} from '../../../hooks/use-budgets';
import {useEntries} from '../../../hooks/use-entries';
import {BudgetResult} from './budget-result';

const VERDICTS = {
  within: {name: 'checkmark', tone: 'success'},
  over: {name: 'alert', tone: 'danger'},
} as const;

interface Props {
  period: Period;
  spentYen: number;
  spending: GroupFigure<ShownCategory>[];
}

/** How a period ended against the budgets that it had, if it had any. */
export function RecapBudgets({period, spentYen, spending}: Props) {
  const {t} = useTranslation();
  const {categories} = useBook();
  const {entries} = useEntries(period);
  const budgets = new Map(
    useBudgets(period).data?.map(one => [one.categoryId, one.amountYen]),
  );
  const overallYen = budgets.get(null);
  const verdict = overallYen && spentYen > overallYen ? 'over' : 'within';

  function renderCategory(category: ShownCategory) {
    const budgetYen = budgets.get(category.id);
    const yen = spending.find(({group}) => group === category)?.yen ?? 0;
    return (
      !!budgetYen && (
        <View key={category.id} className="flex-row items-center gap-3">
          <CategoryTile category={category} size={36} />
          <View className="flex-1 gap-1">
            <AppText variant="action">{category.label}</AppText>
            <BudgetResult
              thin
              use={categoryBudgetUse(
                category.id,
                {spentYen: yen, budgetYen},
                entries,
              )}
            />
          </View>
        </View>
      )
    );
  }

  return (
    budgets.size > 0 && (
      <Card hero className="gap-3 p-4">
        {!!overallYen && (
          <View className="items-center gap-2">
            <IconTile round size={48} {...VERDICTS[verdict]} />
            <AppText variant="figure">{t(`reports.recap.${verdict}`)}</AppText>
            <BudgetResult use={{spentYen, budgetYen: overallYen}} />
          </View>
        )}
        {categories.map(renderCategory)}
      </Card>
    )
  );
}

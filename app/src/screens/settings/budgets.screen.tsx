import {categoryBudgetUse} from '@tsumoreshi/core/book/budget-status';
import type {PeriodBudget} from '@tsumoreshi/core/book/budgets';
import {formatYen, sumOf} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CategoryTile} from '../../components/category-tile';
import {IconTile} from '../../components/icon';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useBook} from '../../context/book.context';
import {useBudgets} from '../../hooks/use-budgets';
import {usePeriodChoice} from '../../hooks/use-period-choice';
import {PeriodStepper} from '../history/components/period-stepper';
import {BudgetModal, type BudgetTarget} from './budget.modal';
import {BudgetRow} from './components/budget-row';
import {useBudgetSpending} from './use-budget-spending';

function BudgetList({
  period,
  budgets,
}: {
  period: Period;
  budgets: PeriodBudget[];
}) {
  const {t} = useTranslation();
  const {categories} = useBook();
  const spending = useBudgetSpending([period])?.[0];
  const [editing, setEditing] = useState<BudgetTarget | null>(null);

  const budgetOf = (categoryId: string | null) =>
    budgets.find(budget => budget.categoryId === categoryId);

  function rowFor(categoryId: string | null, title: string) {
    const budget = budgetOf(categoryId);
    const spentYen = spending?.spent.get(categoryId) ?? 0;
    const use = budget && spending && {spentYen, budgetYen: budget.amountYen};
    return {
      title,
      budget,
      spentYen,
      use:
        use && categoryId
          ? categoryBudgetUse(categoryId, use, spending.entries)
          : use,
      onPress: () => setEditing({title, categoryId, period, budget}),
    };
  }

  const overallYen = budgetOf(null)?.amountYen ?? Infinity;
  const sharedOutYen = sumOf(budgets, budget =>
    budget.categoryId === null ? 0 : budget.amountYen,
  );

  return (
    <>
      <RowGroup>
        <BudgetRow
          tile={<IconTile name="wallet-outline" />}
          {...rowFor(null, t('settings.budgets.overall'))}
        />
      </RowGroup>
      {sharedOutYen > overallYen && (
        <Notice
          status="warning"
          message={t('settings.budgets.exceeds', {
            yen: formatYen(sharedOutYen),
          })}
        />
      )}
      <RowGroup title={t('settings.budgets.byCategory')}>
        {categories
          .filter(
            ({id, kind, hidden}) =>
              kind === 'expense' && (!hidden || budgetOf(id)),
          )
          .map(category => (
            <BudgetRow
              key={category.id}
              tile={<CategoryTile category={category} />}
              {...rowFor(category.id, category.label)}
            />
          ))}
      </RowGroup>
      {editing && <BudgetModal {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}

export function BudgetsScreen() {
  const {t} = useTranslation();
  const choice = usePeriodChoice();
  const {period} = choice;
  return (
    <Screen back title={t('settings.budgets.title')}>
      <PeriodStepper {...choice} />
      <Loaded query={useBudgets(period)}>
        {budgets => <BudgetList period={period} budgets={budgets} />}
      </Loaded>
    </Screen>
  );
}

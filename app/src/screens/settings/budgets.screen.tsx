import type {Budget} from '@tsumoreshi/core/api/budgets';
import {totalOfKind} from '@tsumoreshi/core/book/totals';
import {formatYen, sumOf} from '@tsumoreshi/core/money';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/app-text';
import {CategoryTile} from '../../components/category-tile';
import {IconTile} from '../../components/icon';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {RowGroup} from '../../components/row-group';
import {Screen} from '../../components/screen';
import {useBook} from '../../context/book.context';
import {useBudgets} from '../../hooks/use-budgets';
import {useCurrentPeriod} from '../../hooks/use-current-period';
import {useDateText} from '../../hooks/use-date-text';
import {useEntries} from '../../hooks/use-entries';
import {yenByCategory} from '../../utils/yen-by-category';
import {BudgetModal, type BudgetTarget} from './budget.modal';
import {BudgetRow} from './components/budget-row';

function BudgetList({budgets}: {budgets: Budget[]}) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const {categories, categoryOf} = useBook();
  const period = useCurrentPeriod();
  const {entries, state} = useEntries(period);
  const [editing, setEditing] = useState<BudgetTarget | null>(null);

  const budgetOf = (categoryId: string | null) =>
    budgets.find(budget => budget.categoryId === categoryId);
  const spent = new Map<string | null, number>([
    [null, totalOfKind(entries, 'expense')],
    ...yenByCategory(entries, 'expense', categoryOf),
  ]);
  const rowFor = (categoryId: string | null, title: string) => ({
    title,
    budgetYen: budgetOf(categoryId)?.amountYen,
    spentYen: state === 'ready' ? (spent.get(categoryId) ?? 0) : undefined,
    onPress: () =>
      setEditing({title, categoryId, budget: budgetOf(categoryId)}),
  });
  const overallYen = budgetOf(null)?.amountYen ?? Infinity;
  const sharedOutYen = sumOf(budgets, budget =>
    budget.categoryId === null ? 0 : budget.amountYen,
  );

  return (
    <>
      <AppText tone="muted">
        {t('settings.budgets.intro', {period: dateText.period(period)})}
      </AppText>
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
  return (
    <Screen back title={t('settings.budgets.title')}>
      <Loaded query={useBudgets(useCurrentPeriod())}>
        {budgets => <BudgetList budgets={budgets} />}
      </Loaded>
    </Screen>
  );
}

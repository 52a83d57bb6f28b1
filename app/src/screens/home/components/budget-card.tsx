import {
  allowancePerDay,
  daysLeft,
  type BudgetUse,
} from '@tsumoreshi/core/book/budget-status';
import type {PeriodBudget} from '@tsumoreshi/core/book/budgets';
import {totalsOf} from '@tsumoreshi/core/book/totals';
import type {Day} from '@tsumoreshi/core/dates';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';
import type {Period} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {
  BudgetBar,
  budgetLook,
  remainderText,
} from '../../../components/budget-bar';
import {Button} from '../../../components/button';
import {Card} from '../../../components/card';
import {Figures} from '../../../components/figures';
import {SpecialTotals} from '../../../components/special-totals';
import {useDateText} from '../../../hooks/use-date-text';
import {useStillDueYen} from '../../../hooks/use-recurring';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import {SetAside} from './set-aside';

function Remainder({
  use,
  days,
  dueYen,
}: {
  use: BudgetUse;
  days: number;
  dueYen: number;
}) {
  const {t} = useTranslation();
  const {status, icon} = budgetLook(use);
  const leftYen = use.budgetYen - use.spentYen;
  // Rounded away from each colour's edge, so that the figure never contradicts the bar.
  const percent = (leftYen < 0 ? Math.ceil : Math.floor)(
    (Math.max(use.spentYen, 0) * 100) / use.budgetYen,
  );
  return (
    <>
      <AppText
        variant="hero"
        tone={leftYen < 0 ? 'danger' : 'ink'}
        className="text-center">
        {remainderText(use, t)}
      </AppText>
      <BudgetBar label={t('home.budget.bar')} use={use} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1 pb-1">
        <Badge
          status={status}
          icon={icon}
          label={t('home.budget.used', {percent: groupDigits(percent)})}
        />
        <AppText variant="note" tone="muted">
          {t(leftYen > dueYen ? 'home.budget.perDay' : 'home.budget.daysLeft', {
            count: days,
            yen: formatYen(allowancePerDay(leftYen - dueYen, days)),
          })}
        </AppText>
      </View>
      {dueYen > 0 && <SetAside dueYen={dueYen} leftYen={leftYen} />}
    </>
  );
}

interface Props {
  period: Period;
  today: Day;
  entries: readonly BookEntry[];
  /** Undefined while it is not known whether there is a budget. */
  budgets: PeriodBudget[] | undefined;
}

export function BudgetCard({period, today, entries, budgets}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dateText = useDateText();
  const dueYen = useStillDueYen(period, entries).data ?? 0;
  const totals = totalsOf(entries);
  const budgetYen = budgets?.find(
    budget => budget.categoryId === null,
  )?.amountYen;
  const income = {
    label: t('common.income'),
    value: formatYen(totals.incomeYen),
    tone: 'success',
  } as const;

  return (
    <Card hero testID="period-totals" className="gap-2 p-4">
      <AppText variant="action" tone="muted" className="text-center">
        {budgetYen === undefined
          ? t('home.budget.spentIn', {period: dateText.period(period)})
          : dateText.period(period)}
      </AppText>
      {budgetYen === undefined ? (
        <>
          <AppText variant="hero" className="pb-1 text-center">
            {formatYen(totals.expenseYen)}
          </AppText>
          <Figures
            figures={[
              income,
              {
                label: t('common.balance'),
                value: formatYen(totals.incomeYen - totals.expenseYen),
              },
            ]}
          />
          {budgets && (
            <Button
              small
              variant="quiet"
              icon="speedometer-outline"
              label={t('home.budget.set')}
              className="-mb-2"
              onPress={() => navigation.navigate('Budgets')}
            />
          )}
        </>
      ) : (
        <>
          <Remainder
            use={{spentYen: totals.expenseYen, budgetYen}}
            days={daysLeft(period, today)}
            dueYen={dueYen}
          />
          <Figures
            figures={[
              {
                label: t('home.budget.spent'),
                value: formatYen(totals.expenseYen),
              },
              {label: t('home.budget.budget'), value: formatYen(budgetYen)},
              income,
            ]}
          />
        </>
      )}
      <SpecialTotals entries={entries} />
    </Card>
  );
}

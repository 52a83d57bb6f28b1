import type {BudgetUse} from '@tsumoreshi/core/book/budget-status';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {
  BudgetBar,
  budgetLook,
  remainderText,
} from '../../../components/budget-bar';

/** A budget's bar, with its amount and what is left of it. */
export function BudgetResult({use, thin}: {use: BudgetUse; thin?: boolean}) {
  const {t} = useTranslation();
  return (
    <View className="w-full gap-1">
      <BudgetBar label={t('home.budget.bar')} use={use} thin={thin} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="note" tone="muted">
          {t('reports.budget', {yen: formatYen(use.budgetYen)})}
        </AppText>
        <AppText variant="action" tone={budgetLook(use).tone}>
          {remainderText(use, t)}
        </AppText>
      </View>
    </View>
  );
}

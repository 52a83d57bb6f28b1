import type {BudgetUse} from '@tsumoreshi/core/book/budget-status';
import type {PeriodBudget} from '@tsumoreshi/core/book/budgets';
import {formatYen} from '@tsumoreshi/core/money';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {BudgetBar, remainderText} from '../../../components/budget-bar';
import {ListRow} from '../../../components/list-card';
import {useDateText} from '../../../hooks/use-date-text';

interface Props {
  tile: ReactNode;
  title: string;
  budget: PeriodBudget | undefined;
  spentYen: number;
  /** Undefined without a budget, and while the period's entries are not at hand. */
  use: BudgetUse | undefined;
  onPress: () => void;
}

export function BudgetRow({
  tile,
  title,
  budget,
  spentYen,
  use,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const {monthName} = useDateText();
  const spentText = spentYen
    ? t('settings.budgets.spent', {yen: formatYen(spentYen)})
    : undefined;
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      <ListRow
        tile={tile}
        title={title}
        subtitle={use ? remainderText(use, t) : spentText}
        trailing={
          budget ? (
            <View className="items-end gap-0.5">
              <AppText variant="strong">{formatYen(budget.amountYen)}</AppText>
              {budget.once && (
                <Badge
                  label={t('settings.budgets.spans.once', {
                    month: monthName(budget.month),
                  })}
                />
              )}
            </View>
          ) : (
            <AppText variant="action" tone="link">
              {t('settings.budgets.set')}
            </AppText>
          )
        }
      />
      {use && (
        <View className="px-3 pb-3">
          <BudgetBar thin label={title} use={use} />
        </View>
      )}
    </Pressable>
  );
}

import type {ImportPlan} from '@tsumoreshi/core/csv/plan';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Figures} from '../../../components/figures';
import {useDateText} from '../../../hooks/use-date-text';

export function PlanFigures({plan}: {plan: ImportPlan}) {
  const {t} = useTranslation();
  const {full} = useDateText();
  const {range} = plan;
  return (
    <>
      <View className="w-full">
        <AppText variant="hero" className="text-center">
          {t('transfer.entries', {count: plan.fileEntries.length})}
        </AppText>
        {range && (
          <AppText variant="note" tone="muted" className="text-center">
            {range.from === range.to
              ? full(range.from)
              : t('common.dates.range', {
                  from: full(range.from),
                  to: full(range.to),
                })}
          </AppText>
        )}
      </View>
      <Figures
        figures={[
          {label: t('common.spending'), value: formatYen(plan.expenseYen)},
          {
            label: t('common.income'),
            value: formatYen(plan.incomeYen),
            tone: 'success',
          },
        ]}
      />
      {plan.excluded > 0 && (
        <AppText variant="note" tone="muted" className="text-center">
          {t('transfer.import.excluded', {count: plan.excluded})}
        </AppText>
      )}
    </>
  );
}

import {positiveYen, typedNumber} from '@tsumoreshi/core/api/fields';
import {
  nextChangeMonth,
  type PeriodBudget,
} from '@tsumoreshi/core/book/budgets';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';
import {periodMonth, type Period} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {Segments} from '../../components/segments';
import {Sheet} from '../../components/sheet';
import {YenField} from '../../components/text-field';
import {
  useAllBudgets,
  useClearBudget,
  useSetBudget,
} from '../../hooks/use-budgets';
import {useDateText} from '../../hooks/use-date-text';
import {useSchemaForm} from '../../hooks/use-schema-form';
import {useBudgetSuggestion} from './use-budget-spending';

export interface BudgetTarget {
  title: string;
  categoryId: string | null;
  period: Period;
  budget: PeriodBudget | undefined;
}

const schema = z.object({amountYen: typedNumber(positiveYen)});

const SPANS = ['onward', 'once'] as const;

export function BudgetModal({
  title,
  categoryId,
  period,
  budget,
  onClose,
}: BudgetTarget & {onClose: () => void}) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const form = useSchemaForm(schema, {
    amountYen: budget ? groupDigits(budget.amountYen) : '',
  });
  const [once, setOnce] = useState(budget?.once ?? false);
  const suggestion = useBudgetSuggestion(categoryId, period);
  const setBudget = useSetBudget();
  const clearBudget = useClearBudget();

  const month = periodMonth(period);
  const named = {month: dateText.monthName(month)};
  const span = once ? 'once' : 'onward';
  const changesIn = nextChangeMonth(
    useAllBudgets().data ?? [],
    categoryId,
    month,
  );
  const setTo = (amountYen: number | null) =>
    setBudget.mutate(
      {categoryId, month, once, amountYen},
      {onSuccess: onClose},
    );
  const save = form.handleSubmit(({amountYen}) =>
    amountYen === budget?.amountYen && once === budget.once
      ? onClose()
      : setTo(amountYen),
  );

  return (
    <Sheet
      icon="speedometer-outline"
      title={title}
      error={setBudget.error ?? clearBudget.error}
      unsaved={form.formState.isDirty}
      confirm={{
        label: t('common.save'),
        busy: setBudget.isPending,
        onPress: save,
      }}
      onClose={onClose}>
      <YenField
        control={form.control}
        name="amountYen"
        label={t('settings.budgets.amount')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      {suggestion && (
        <Button
          small
          variant="quiet"
          icon="bulb-outline"
          label={t('settings.budgets.suggestion', {
            count: suggestion.periods,
            yen: formatYen(suggestion.yen),
          })}
          className="-mt-2 bg-link/10"
          onPress={() =>
            form.setValue('amountYen', groupDigits(suggestion.yen), {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
      <View className="gap-1.5">
        <Segments
          label={t('settings.budgets.span')}
          options={SPANS.map(value => ({
            value,
            label: t(`settings.budgets.spans.${value}`, named),
          }))}
          value={span}
          onChange={chosen => setOnce(chosen === 'once')}
        />
        <AppText variant="note" tone="muted" aria-live="polite">
          {changesIn && !once
            ? t('settings.budgets.changesIn', {
                month: dateText.month(changesIn),
              })
            : t(`settings.budgets.spanNotes.${span}`)}
        </AppText>
      </View>
      {budget?.once && once && (
        <Button
          small
          variant="quiet"
          icon="arrow-undo-outline"
          label={t('settings.budgets.backToUsual')}
          busy={clearBudget.isPending}
          onPress={() => clearBudget.mutate(budget, {onSuccess: onClose})}
        />
      )}
      {budget && !once && (
        <Button
          small
          variant="quietDanger"
          icon="trash-outline"
          label={t('settings.budgets.remove')}
          onPress={() => setTo(null)}
        />
      )}
    </Sheet>
  );
}

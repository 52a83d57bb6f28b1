import type {Budget} from '@tsumoreshi/core/api/budgets';
import {positiveYen, typedNumber} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {Sheet} from '../../components/sheet';
import {FormField} from '../../components/text-field';
import {useDeleteBudget, useSetBudget} from '../../hooks/use-budgets';
import {useSchemaForm} from '../../hooks/use-schema-form';

export interface BudgetTarget {
  title: string;
  categoryId: string | null;
  budget: Budget | undefined;
}

const schema = z.object({amountYen: typedNumber(positiveYen)});

export function BudgetModal({
  title,
  categoryId,
  budget,
  onClose,
}: BudgetTarget & {onClose: () => void}) {
  const {t} = useTranslation();
  const form = useSchemaForm(schema, {
    amountYen: String(budget?.amountYen ?? ''),
  });
  const setBudget = useSetBudget();
  const deleteBudget = useDeleteBudget();
  const save = form.handleSubmit(({amountYen}) =>
    setBudget.mutate({categoryId, amountYen}, {onSuccess: onClose}),
  );

  return (
    <Sheet
      icon="speedometer-outline"
      title={title}
      error={setBudget.error ?? deleteBudget.error}
      unsaved={form.formState.isDirty}
      confirm={{
        label: t('common.save'),
        busy: setBudget.isPending,
        onPress: save,
      }}
      onClose={onClose}>
      <FormField
        control={form.control}
        name="amountYen"
        label={t('settings.budgets.amount')}
        leading={
          <AppText variant="row" tone="muted">
            ¥
          </AppText>
        }
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
      {budget && (
        <Button
          small
          variant="quietDanger"
          icon="trash-outline"
          label={t('settings.budgets.remove')}
          busy={deleteBudget.isPending}
          onPress={() => deleteBudget.mutate(budget, {onSuccess: onClose})}
        />
      )}
    </Sheet>
  );
}

import {recurringFields} from '@tsumoreshi/core/api/recurring';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {AppText} from '../../components/app-text';
import {Button} from '../../components/button';
import {CategoryField} from '../../components/category-picker';
import {DiscardGuard} from '../../components/discard-guard';
import {KindSegments} from '../../components/kind-segments';
import {ErrorNotice} from '../../components/notice';
import {OptionField} from '../../components/option-field';
import {PayerField} from '../../components/payer-field';
import {PaymentField} from '../../components/payment-field';
import {Screen} from '../../components/screen';
import {FormField, YenField} from '../../components/text-field';
import {useToast} from '../../context/toast.context';
import {useSaveRecurring} from '../../hooks/use-recurring';
import type {ScreenProps} from '../../models/routes';
import {DayField} from './components/day-field';
import {MonthField} from './components/month-field';
import {PeriodNotice} from './components/period-notice';
import {SavingNotice} from './components/saving-notice';
import {DeleteRecurringModal} from './delete-recurring.modal';
import {useRecurringForm} from './use-recurring-form';

export function RecurringEditorScreen({
  navigation,
  route,
}: ScreenProps<'RecurringEditor'>) {
  const {t} = useTranslation();
  const toast = useToast();
  const {rule} = route.params;
  // Made once, so that a double tap adds no second rule.
  const [id] = useState(() => rule?.id ?? uuid());
  const {
    form,
    setKind,
    setCategory,
    setPayment,
    setPayer,
    setDay,
    setOnHoliday,
    setStart,
    setEnd,
  } = useRecurringForm(rule);
  const {control, formState} = form;
  const values = form.watch();
  const save = useSaveRecurring(rule);
  const [deleting, setDeleting] = useState(false);
  const [farewell, setFarewell] = useState<string | null>(null);

  // In an effect, so that the discard guard has stood down first.
  useEffect(() => {
    if (farewell) {
      toast({message: farewell});
      navigation.goBack();
    }
  }, [farewell, navigation, toast]);

  const submit = form.handleSubmit(change =>
    save.mutate(
      {...change, id},
      {onSuccess: () => setFarewell(t('common.saved'))},
    ),
  );

  return (
    <Screen
      back
      book={{isDestination: !rule}}
      title={t(`transfer.recurring.${rule ? 'editTitle' : 'addTitle'}`)}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <SavingNotice schedule={values} saved={rule} />
          <Button
            label={t('common.save')}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }>
      <KindSegments value={values.kind} onChange={setKind} />
      <YenField
        control={control}
        name="amountYen"
        label={t('common.amount')}
        placeholder="0"
      />
      <FormField
        control={control}
        name="storeName"
        label={t('transfer.recurring.name')}
        placeholder={t(`transfer.recurring.examples.${values.kind}`)}
      />
      <CategoryField
        kind={values.kind}
        value={values.categoryId}
        onChange={setCategory}
      />
      <DayField value={values.dayOfMonth} onChange={setDay} />
      <OptionField
        icon="calendar-outline"
        label={t('transfer.recurring.onHoliday')}
        options={recurringFields.shape.onHoliday.options.map(value => ({
          value,
          label: t(`transfer.recurring.holidayMoves.${value}`),
        }))}
        value={values.onHoliday}
        onChange={setOnHoliday}
      />
      <PeriodNotice schedule={values} />
      <View className="flex-row gap-2">
        <MonthField
          label={t('transfer.recurring.start')}
          value={values.startMonth}
          onChange={setStart}
          className="flex-1"
        />
        <MonthField
          label={t('transfer.recurring.end')}
          value={values.endMonth}
          error={formState.errors.endMonth?.message}
          onChange={setEnd}
          onClear={() => setEnd(null)}
          className="flex-1"
        />
      </View>
      <PaymentField
        kind={values.kind}
        value={values.payment}
        onChange={setPayment}
      />
      <PayerField
        kind={values.kind}
        value={values.payerId}
        onChange={setPayer}
      />
      <FormField control={control} name="memo" label={t('common.memo')} />
      {rule && (
        <View className="gap-2">
          <AppText variant="note" tone="muted">
            {t('transfer.recurring.pastStay')}
          </AppText>
          <Button
            variant="quietDanger"
            icon="trash-outline"
            label={t('transfer.recurring.remove')}
            onPress={() => setDeleting(true)}
          />
        </View>
      )}
      {deleting && !farewell && (
        <DeleteRecurringModal
          id={id}
          onDeleted={() => setFarewell(t('transfer.recurring.removed'))}
          onClose={() => setDeleting(false)}
        />
      )}
      <DiscardGuard unsaved={formState.isDirty && !farewell} />
    </Screen>
  );
}

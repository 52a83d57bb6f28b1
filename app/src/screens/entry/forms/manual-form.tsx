import {
  manualFormSchema,
  REST_NAMES,
  restYen,
} from '@tsumoreshi/core/editing/manual-entry';
import {formatYen} from '@tsumoreshi/core/money';
import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/button';
import {DateField} from '../../../components/date-field';
import {DiscardGuard} from '../../../components/discard-guard';
import {ErrorNotice, Notice} from '../../../components/notice';
import {PayerField} from '../../../components/payer-field';
import {Screen} from '../../../components/screen';
import {Segments} from '../../../components/segments';
import {FormField} from '../../../components/text-field';
import {useLanguage} from '../../../context/language.context';
import {TwinStrip} from '../components/twin-notice';
import {LineEditor} from '../lines/line-editor';
import {AmountPad} from './amount-pad';
import {BookingFields} from './booking-fields';
import {CategoryGrid} from './category-grid';
import {Suggestions} from './suggestions';
import {useManualForm, type ManualStart} from './use-manual-form';
import type {Saving} from './use-saving';

interface Props {
  title: string;
  start: ManualStart;
  saveLabel: string;
  saving: Saving;
  notice?: ReactNode;
  /** Only for a new entry. It hears, before each save, whether another entry is to follow. */
  onAdding?: (another: boolean) => void;
}

export function ManualForm({
  title,
  start,
  saveLabel,
  saving,
  notice,
  onAdding,
}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const form = useManualForm(start, saving.save);
  const {control, kind, lines, categoryId, raisedToYen} = form;
  const types = manualFormSchema.shape.type.options.map(value => ({
    value,
    label: t(`common.${value}`),
  }));
  const raised = raisedToYen
    ? t('entry.manual.raised', {yen: formatYen(raisedToYen)})
    : undefined;
  const rest = restYen(form.amountYen, lines);

  function save(another: boolean) {
    onAdding?.(another);
    void form.submit();
  }

  return (
    <Screen
      back
      title={title}
      book={onAdding && {isDestination: true, carry: form.carry}}
      scrolls={false}
      footer={
        <>
          {!!form.error && <Notice status="danger" message={form.error} />}
          <ErrorNotice error={saving.error} />
          {onAdding && form.twin && <TwinStrip twin={form.twin} />}
          <View className="flex-row gap-2">
            {onAdding && (
              <Button
                small
                variant="outline"
                label={t('forms.manual.saveAndAdd')}
                disabled={saving.busy}
                className="flex-1"
                onPress={() => save(true)}
              />
            )}
            <Button
              icon="checkmark"
              label={saveLabel}
              busy={saving.busy}
              className="flex-1"
              onPress={() => save(false)}
            />
          </View>
        </>
      }>
      <LineEditor
        ref={form.editor}
        title={t('entry.lines.optional')}
        kind={kind}
        categoryId={categoryId}
        lines={lines}
        onChange={form.setLines}
        above={
          <>
            {notice}
            <Controller
              control={control}
              name="type"
              render={({field}) => (
                <Segments
                  label={t('common.type')}
                  options={types}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <View className="flex-row gap-2">
              <FormField
                control={control}
                name="storeName"
                label={t(
                  kind === 'income' ? 'entry.manual.payer' : 'common.store',
                )}
                autoComplete="off"
                className="flex-1"
              />
              <Controller
                control={control}
                name="date"
                render={({field, fieldState}) => (
                  <DateField
                    brief
                    label={t('common.date')}
                    value={field.value}
                    error={fieldState.error?.message}
                    className="w-[152px]"
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            <Suggestions
              {...form.suggestions}
              kind={kind}
              onShop={form.chooseShop}
              onPurchase={form.choosePurchase}
            />
            <AmountPad
              control={control}
              warning={raised}
              hint={
                form.type === 'refund' ? t('entry.refund.effect') : undefined
              }
              onTyped={form.noteTyped}
            />
            <CategoryGrid
              kind={kind}
              value={categoryId}
              onChange={form.chooseCategory}
            />
            <FormField
              control={control}
              name="memo"
              label={t('common.memo')}
              autoComplete="off"
            />
            <Controller
              control={control}
              name="counting"
              render={({field}) => (
                <BookingFields
                  kind={kind}
                  payment={form.payment}
                  counting={field.value}
                  onPayment={form.choosePayment}
                  onCounting={field.onChange}
                />
              )}
            />
            <PayerField
              kind={kind}
              value={form.payerId}
              onChange={form.choosePayer}
            />
          </>
        }
        below={
          <>
            {!!raised && <Notice status="warning" message={raised} />}
            {rest > 0 && (
              <Notice
                message={t('entry.manual.rest', {
                  yen: formatYen(rest),
                  name: REST_NAMES[language],
                  category: form.category.label,
                })}
              />
            )}
          </>
        }
      />
      <DiscardGuard unsaved={form.unsaved && !saving.done} />
    </Screen>
  );
}

import {
  manualFormSchema,
  REST_NAMES,
  restYen,
} from '@tsumoreshi/core/editing/manual-entry';
import {formatYen} from '@tsumoreshi/core/money';
import type {ReactNode} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {DateField} from '../../../components/date-field';
import {DiscardGuard} from '../../../components/discard-guard';
import {Field} from '../../../components/field';
import {ErrorNotice, Notice} from '../../../components/notice';
import {Screen} from '../../../components/screen';
import {Segments} from '../../../components/segments';
import {FormField} from '../../../components/text-field';
import {useLanguage} from '../../../context/language.context';
import {LineEditor} from '../lines/line-editor';
import {AmountPad} from './amount-pad';
import {CategoryGrid} from './category-grid';
import {useManualForm, type ManualStart} from './use-manual-form';
import type {Saving} from './use-saving';

interface Props {
  title: string;
  start: ManualStart;
  saveLabel: string;
  saving: Saving;
  notice?: ReactNode;
}

export function ManualForm({title, start, saveLabel, saving, notice}: Props) {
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

  return (
    <Screen
      back
      title={title}
      scrolls={false}
      footer={
        <>
          {!!form.error && <Notice status="danger" message={form.error} />}
          <ErrorNotice error={saving.error} />
          <Button
            icon="checkmark"
            label={saveLabel}
            busy={saving.busy}
            onPress={form.submit}
          />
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
                  label={t('entry.manual.type')}
                  options={types}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <AmountPad
              control={control}
              warning={raised}
              hint={
                form.type === 'refund' ? t('entry.refund.effect') : undefined
              }
              onTyped={form.noteTyped}
            />
            <Field label={t('common.category')}>
              <CategoryGrid
                kind={kind}
                value={categoryId}
                onChange={form.chooseCategory}
              />
            </Field>
            <Controller
              control={control}
              name="date"
              render={({field, fieldState}) => (
                <DateField
                  label={t('common.date')}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <FormField
              control={control}
              name="storeName"
              label={t(
                kind === 'income' ? 'entry.manual.payer' : 'common.store',
              )}
              autoComplete="off"
            />
            <FormField
              control={control}
              name="memo"
              label={t('common.memo')}
              autoComplete="off"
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

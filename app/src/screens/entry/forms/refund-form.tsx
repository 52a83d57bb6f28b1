import type {Line} from '@tsumoreshi/core/api/lines';
import {contentOf} from '@tsumoreshi/core/book/merge';
import {linesYen} from '@tsumoreshi/core/editing/lines';
import {
  earlierRefunds,
  refundFormSchema,
  refundOf,
  returnableItems,
} from '@tsumoreshi/core/editing/refund';
import {
  formatYen,
  groupDigits,
  parseWhole,
  sumOf,
} from '@tsumoreshi/core/money';
import {useMemo, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {v4 as uuid} from 'uuid';
import {DateField} from '../../../components/date-field';
import {DiscardGuard} from '../../../components/discard-guard';
import {EntryRow} from '../../../components/entry-row';
import {ErrorNotice} from '../../../components/notice';
import {RowGroup} from '../../../components/row-group';
import {Screen} from '../../../components/screen';
import {SectionHeading} from '../../../components/section-heading';
import {FormField, YenField} from '../../../components/text-field';
import {useToast} from '../../../context/toast.context';
import {useDateText} from '../../../hooks/use-date-text';
import {useEntryActions} from '../../../hooks/use-entry-actions';
import {useRecentEntries} from '../../../hooks/use-habits';
import {useSchemaForm} from '../../../hooks/use-schema-form';
import {useToday} from '../../../hooks/use-today';
import {useTwins} from '../../../hooks/use-twins';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import {TwinNotice} from '../components/twin-notice';
import {LineList} from '../lines/line-list';
import type {LinePlace} from '../lines/line-parts';
import {ReturnableLine} from '../lines/returnable-line';
import {LinesTotal, TotalBar} from '../lines/total-bar';
import {useSaving} from './use-saving';

/** Records money that came back on a purchase as an entry of its own. The purchase is left as it is. */
export function RefundForm({purchase}: {purchase: BookEntry}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const actions = useEntryActions();
  const dateText = useDateText();
  const toast = useToast();
  const [id] = useState(() => uuid());
  const items = useMemo(() => returnableItems(purchase), [purchase]);
  const [returnedIds, setReturnedIds] = useState<string[]>([]);
  const {control, formState, handleSubmit, setValue} = useSchemaForm(
    refundFormSchema(purchase.totalYen),
    {amount: groupDigits(purchase.totalYen), date: useToday(), memo: ''},
  );
  const date = useController({control, name: 'date'});
  const totalYen = parseWhole(useWatch({control, name: 'amount'})) ?? 0;
  const [twin] = useTwins(id, {
    ...contentOf(purchase),
    refund: true,
    date: date.field.value,
    totalYen,
  });
  const earlier = earlierRefunds(purchase, useRecentEntries()).filter(
    refund => refund.id !== id,
  );
  const overYen =
    sumOf(earlier, refund => refund.totalYen) + totalYen - purchase.totalYen;
  const itemsWith = (ids: string[]) =>
    items.filter(item => ids.includes(item.id));

  const saving = useSaving(
    content => actions.add({id, content}),
    () => {
      toast({message: t('entry.refund.saved')});
      navigation.replace('EntryDetail', {entryId: id});
    },
  );
  const submit = handleSubmit(checked =>
    saving.save(refundOf(purchase, checked, itemsWith(returnedIds), uuid)),
  );

  function toggle(lineId: string) {
    const ids = returnedIds.includes(lineId)
      ? returnedIds.filter(other => other !== lineId)
      : [...returnedIds, lineId];
    setReturnedIds(ids);
    setValue(
      'amount',
      groupDigits(linesYen(itemsWith(ids)) || purchase.totalYen),
      {
        shouldDirty: true,
        shouldValidate: true,
      },
    );
  }

  const rowOf = (line: Line, place: LinePlace) => (
    <ReturnableLine
      line={line}
      returned={returnedIds.includes(line.id)}
      onToggle={() => toggle(line.id)}
      {...place}
    />
  );

  const entryRowOf = (entry: BookEntry) => (
    <EntryRow
      key={entry.id}
      entry={entry}
      dateText={dateText.short(entry.date)}
    />
  );

  return (
    <Screen
      back
      book={{isDestination: true}}
      title={t('entry.refund.title')}
      scrolls={false}
      footer={
        <>
          <ErrorNotice error={saving.error} />
          <TotalBar
            action={{
              label: t('common.save'),
              busy: saving.busy,
              onPress: submit,
            }}>
            <LinesTotal refund yen={totalYen} />
          </TotalBar>
        </>
      }>
      <LineList
        lines={items.length > 1 ? items : []}
        rowOf={rowOf}
        above={
          <>
            <RowGroup title={t('entry.refund.purchase')}>
              {entryRowOf(purchase)}
            </RowGroup>
            {earlier.length > 0 && (
              <RowGroup title={t('entry.refund.earlier')}>
                {earlier.map(entryRowOf)}
              </RowGroup>
            )}
            <YenField
              selectTextOnFocus
              control={control}
              name="amount"
              label={t('entry.refund.amount')}
              hint={t('entry.refund.effect')}
              warning={
                earlier.length > 0 && overYen > 0
                  ? t('entry.refund.over', {yen: formatYen(overYen)})
                  : undefined
              }
            />
            <DateField
              label={t('entry.refund.date')}
              value={date.field.value}
              error={date.fieldState.error?.message}
              onChange={date.field.onChange}
            />
            {twin && <TwinNotice twin={twin} />}
            {items.length > 1 && (
              <View className="pb-1 pt-2">
                <SectionHeading title={t('entry.refund.items')} />
              </View>
            )}
          </>
        }
        below={
          <FormField
            control={control}
            name="memo"
            label={t('common.memo')}
            autoComplete="off"
            className="pt-2"
          />
        }
      />
      <DiscardGuard unsaved={formState.isDirty && !saving.done} />
    </Screen>
  );
}

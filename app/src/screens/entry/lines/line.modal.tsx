import type {Kind} from '@tsumoreshi/core/api/fields';
import {lineSchema, type Line} from '@tsumoreshi/core/api/lines';
import {
  editedLine,
  lineFormSchema,
  typedLineOf,
} from '@tsumoreshi/core/editing/line-form';
import {isNameDoubted, type Scan} from '@tsumoreshi/core/editing/lines';
import {formatYen, parseWhole} from '@tsumoreshi/core/money';
import type {DraftLine} from '@tsumoreshi/core/receipt/draft';
import {useLayoutEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {Field} from '../../../components/field';
import {Notice} from '../../../components/notice';
import {Sheet} from '../../../components/sheet';
import {FormField} from '../../../components/text-field';
import {AS_TYPED, useSchemaForm} from '../../../hooks/use-schema-form';
import {BarcodeScannerModal} from '../lens/barcode-scanner.modal';
import {PaperCrop} from '../photo/paper-crop';
import {Chips, LineChoices} from './line-choices';
import {QuantityField} from './quantity-field';

interface Props {
  line: DraftLine;
  /** All of the entry's lines. A line that is not among them is being added. */
  lines: readonly DraftLine[];
  kind: Kind;
  /** With this line's own. */
  doubtsLeft: number;
  onDone: (line: DraftLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** It stays open from one line to the next, and so does the keyboard. */
export function LineModal({
  line,
  lines,
  kind,
  doubtsLeft,
  onDone,
  onRemove,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const form = useSchemaForm(lineFormSchema, typedLineOf(line));
  const {control, formState, getValues, setValue, clearErrors, reset} = form;
  const [role, price, quantity, barcode] = useWatch({
    control,
    name: ['role', 'price', 'quantity', 'barcode'],
  });
  const [scanning, setScanning] = useState(false);
  const others = lines.filter(({id}) => id !== line.id);
  const isNew = others.length === lines.length;
  const submit = form.handleSubmit(checked =>
    onDone(editedLine(line, checked)),
  );
  const {doubt} = line;
  const doubtText = doubt ? t(`entry.doubts.line.${doubt}`) : undefined;
  const nameDoubted = isNameDoubted(line);
  const priceDoubted = !!doubt && !nameDoubted && doubt !== 'maybe_extra';

  // The fields are made again once they hold the next line, so that the doubted one takes the focus.
  const [filledId, setFilledId] = useState(line.id);
  useLayoutEffect(() => {
    if (filledId !== line.id) {
      reset(typedLineOf(line));
      setFilledId(line.id);
    }
  }, [filledId, line, reset]);

  const isCounted = (as: Line['role']) =>
    as === 'item' || (as === line.role && line.quantity > 1);
  const standardName = (as: Line['role']) =>
    as === 'item' ? '' : t(`entry.lines.roles.${as}`);
  const count = parseWhole(quantity) ?? 0;
  const yen = count * (parseWhole(price) ?? 0);

  function rename(name: string) {
    setValue('name', name, AS_TYPED);
    clearErrors('name');
  }

  function changeRole(next: Line['role']) {
    if (getValues('name') === standardName(role)) {
      rename(standardName(next));
    }
    // The line keeps its amount when its stepper goes.
    if (!isCounted(next) && count !== 1) {
      setValue('price', yen ? String(yen) : price);
      setValue('quantity', '1');
    }
    setValue('role', next, AS_TYPED);
  }

  function takeScan(scan: Scan) {
    setValue('barcode', scan.barcode, AS_TYPED);
    if (scan.name !== null) {
      rename(scan.name);
      setValue('lookedUpName', scan.name);
      setScanning(false);
    }
  }

  const roles = (
    <Chips
      label={t('entry.lines.role')}
      options={lineSchema.shape.role.options.map(value => ({
        value,
        label: t(`entry.lines.roles.${value}`),
      }))}
      value={role}
      onChange={changeRole}
    />
  );

  return (
    <Sheet
      icon={isNew ? 'add' : 'create-outline'}
      title={
        doubtsLeft > 0
          ? t('forms.paper.left', {count: doubtsLeft})
          : t(isNew ? 'entry.lines.add' : 'entry.lines.edit')
      }
      actions={
        !isNew && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('forms.paper.removeLine')}
            className="-mx-2"
            onPress={onRemove}
          />
        )
      }
      pinned={line.frame && <PaperCrop frame={line.frame} />}
      confirm={{
        label:
          doubtsLeft > 1
            ? t('forms.paper.next')
            : t(isNew ? 'common.add' : 'common.done'),
        onPress: submit,
      }}
      unsaved={formState.isDirty}
      onClose={onClose}>
      {doubt === 'maybe_extra' && (
        <Notice status="warning" message={t(`entry.doubts.line.${doubt}`)} />
      )}
      {isNew && roles}
      <FormField
        key={filledId}
        selectTextOnFocus={doubt === 'name_missing'}
        control={control}
        name="name"
        label={t(
          role === 'item' && kind === 'expense'
            ? 'entry.lines.productName'
            : 'entry.lines.name',
        )}
        warning={nameDoubted ? doubtText : undefined}
        autoFocus={isNew || nameDoubted}
        autoComplete="off"
        onSubmitEditing={submit}
        trailing={
          role === 'item' && (
            <IconButton
              icon="barcode-outline"
              label={t('entry.barcode.scan')}
              className="-mr-2"
              onPress={() => setScanning(true)}
            />
          )
        }
      />
      {role === 'item' && !!barcode && (
        <View className="-my-3 flex-row items-center pr-1.5">
          <AppText variant="note" tone="muted" className="flex-1">
            {t('entry.barcode.code', {code: barcode})}
          </AppText>
          <IconButton
            icon="close-outline"
            tone="muted"
            label={t('entry.barcode.forget')}
            onPress={() => setValue('barcode', null, AS_TYPED)}
          />
        </View>
      )}
      <View className="flex-row gap-3">
        <FormField
          key={filledId}
          selectTextOnFocus
          control={control}
          name="price"
          label={t(isCounted(role) ? 'entry.lines.unitPrice' : 'common.amount')}
          hint={
            count > 1 && yen
              ? t('entry.lines.comesTo', {yen: formatYen(yen)})
              : undefined
          }
          warning={priceDoubted ? doubtText : undefined}
          autoFocus={priceDoubted}
          inputMode="numeric"
          autoComplete="off"
          className="flex-1"
          onSubmitEditing={submit}
          leading={
            <AppText variant="strong" tone="muted">
              {role === 'discount' ? '-¥' : '¥'}
            </AppText>
          }
        />
        {isCounted(role) && <QuantityField control={control} />}
      </View>
      <LineChoices
        control={control}
        line={line}
        others={others}
        role={role}
        kind={kind}
      />
      {!isNew && <Field label={t('entry.lines.role')}>{roles}</Field>}
      {scanning && (
        <BarcodeScannerModal
          lineName={getValues('name')}
          onScan={takeScan}
          onEditName={() => setScanning(false)}
          onClose={() => setScanning(false)}
        />
      )}
    </Sheet>
  );
}

import type {LinesChange} from '@tsumoreshi/core/editing/lines';
import type {ReceiptFields} from '@tsumoreshi/core/editing/receipt-content';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {ReceiptDraft} from '@tsumoreshi/core/receipt/draft';
import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../../../components/date-field';
import {Notice} from '../../../components/notice';
import {PayerField} from '../../../components/payer-field';
import {RowGroup} from '../../../components/row-group';
import {SwitchRow} from '../../../components/switch-row';
import {TextField} from '../../../components/text-field';
import {useToday} from '../../../hooks/use-today';
import {LineEditor} from '../lines/line-editor';
import {PaperCrop} from '../photo/paper-crop';
import {BookingFields} from './booking-fields';
import type {ReceiptCheck} from './use-receipt-check';

type Fields = ReceiptFields &
  Partial<Pick<ReceiptDraft, 'storeDoubt' | 'dateDoubt' | 'frames'>>;

export type FieldsChange = (current: Fields) => Partial<Fields>;

interface Props {
  fields: Fields;
  check: ReceiptCheck;
  photo: ReactNode;
  notice: ReactNode;
  /** One more action on all the lines. */
  tool?: ReactNode;
  onChange: (change: FieldsChange) => void;
  /** Left out once the server has the entry, which then stays a receipt. */
  onKeepAsManual?: () => void;
}

export function ReceiptForm({
  fields,
  check,
  photo,
  notice,
  tool,
  onChange,
  onKeepAsManual,
}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {storeDoubt, dateDoubt, lines, refund = false} = fields;
  const {errors, dateFault} = check;
  const days = LIMITS.receiptAgeDays;
  const linesError = errors.lines ?? errors.totalYen;
  const changeLines = useCallback(
    (change: LinesChange) =>
      onChange(current => ({lines: change(current.lines)})),
    [onChange],
  );
  // Typing ends a doubt, but the paper is wanted until the typing is done.
  const [crops] = useState({
    store: storeDoubt && fields.frames?.store,
    date: (dateDoubt ?? dateFault) && fields.frames?.date,
  });
  // Rarely wanted, so it comes last unless the form opens as a refund. It never moves under the thumb.
  const [openedAsRefund] = useState(refund);
  const refundSwitch = (
    <RowGroup>
      <SwitchRow
        icon="arrow-undo-outline"
        tone="success"
        title={t('entry.refund.isRefund')}
        note={t('entry.refund.isRefundNote')}
        on={refund}
        onChange={on => onChange(() => ({refund: on}))}
      />
    </RowGroup>
  );

  return (
    <LineEditor
      ref={check.editor}
      title={t('entry.lines.title')}
      kind="expense"
      lines={lines}
      onChange={changeLines}
      tool={tool}
      above={
        <>
          {notice}
          {openedAsRefund && refundSwitch}
          <View className="flex-row gap-3">
            <View className="flex-1 gap-3">
              <TextField
                label={t('common.store')}
                value={fields.storeName}
                error={errors.storeName}
                warning={
                  storeDoubt ? t(`entry.doubts.store.${storeDoubt}`) : undefined
                }
                autoComplete="off"
                onChangeText={storeName =>
                  onChange(() => ({storeName, storeDoubt: null}))
                }
              />
              <PaperCrop frame={crops.store} />
              <DateField
                label={t('common.date')}
                value={fields.date}
                latest={today}
                error={
                  dateFault
                    ? t(`errors.codes.${dateFault}`, {days})
                    : errors.date
                }
                warning={
                  dateDoubt ? t(`entry.doubts.date.${dateDoubt}`) : undefined
                }
                onChange={date => onChange(() => ({date, dateDoubt: null}))}
              />
              <PaperCrop frame={crops.date} />
            </View>
            {!!photo && <View className="w-20 pt-[22px]">{photo}</View>}
          </View>
          {dateFault === 'receipt_too_old' && onKeepAsManual && (
            <Notice
              message={t('entry.review.tooOld')}
              action={{
                label: t('entry.review.keepAsManual'),
                onPress: onKeepAsManual,
              }}
            />
          )}
          {!!linesError && <Notice status="danger" message={linesError} />}
          {!linesError && lines.length === 0 && (
            <Notice message={t('entry.lines.none')} />
          )}
        </>
      }
      below={
        <>
          <TextField
            label={t('common.memo')}
            value={fields.memo}
            error={errors.memo}
            autoComplete="off"
            className="pt-2"
            onChangeText={memo => onChange(() => ({memo}))}
          />
          <BookingFields
            kind="expense"
            payment={fields.payment ?? null}
            counting={fields.counting ?? 'ordinary'}
            onPayment={payment =>
              onChange(() => ({payment, isPaymentGuessed: false}))
            }
            onCounting={counting => onChange(() => ({counting}))}
          />
          <PayerField
            kind="expense"
            value={fields.payerId}
            onChange={payerId => onChange(() => ({payerId}))}
          />
          {!openedAsRefund && refundSwitch}
        </>
      }
    />
  );
}

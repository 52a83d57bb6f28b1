import * as fields from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OptionField} from '../../../components/option-field';
import {PaymentField} from '../../../components/payment-field';

interface Props {
  kind: fields.Kind;
  payment: fields.Payment | null;
  counting: fields.Counting;
  onPayment: (payment: fields.Payment | null) => void;
  onCounting: (counting: fields.Counting) => void;
}

/** How an entry was paid, and how it counts. */
export function BookingFields({
  kind,
  payment,
  counting,
  onPayment,
  onCounting,
}: Props) {
  const {t} = useTranslation();
  return (
    <View className="flex-row gap-2">
      <PaymentField
        kind={kind}
        value={payment}
        className="flex-1"
        onChange={onPayment}
      />
      <OptionField
        icon="calculator-outline"
        label={t('common.counting')}
        options={fields.counting.options.map(value => ({
          value,
          label: t(`common.countings.${value}`),
          note: t(`forms.countingNotes.${value}`),
        }))}
        value={counting}
        className="flex-1"
        onChange={onCounting}
      />
    </View>
  );
}

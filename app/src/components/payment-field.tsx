import type {Kind, Payment} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {usePaymentOptions} from '../hooks/use-payment-options';
import {OptionField} from './option-field';

interface Props {
  kind: Kind;
  value: Payment | null;
  className?: string;
  onChange: (payment: Payment | null) => void;
}

export function PaymentField({kind, ...field}: Props) {
  const {t} = useTranslation();
  const options = usePaymentOptions(null);
  return (
    <OptionField
      icon="wallet-outline"
      label={t(kind === 'income' ? 'forms.receivedBy' : 'common.payment')}
      options={options}
      {...field}
    />
  );
}

import {payment, type Kind, type Payment} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {OptionField} from './option-field';

interface Props {
  kind: Kind;
  value: Payment | null;
  className?: string;
  onChange: (payment: Payment | null) => void;
}

export function PaymentField({kind, ...field}: Props) {
  const {t} = useTranslation();
  return (
    <OptionField
      icon="wallet-outline"
      label={t(kind === 'income' ? 'forms.receivedBy' : 'common.payment')}
      options={[
        ...payment.options.map(value => ({
          value,
          label: t(`common.payments.${value}`),
        })),
        {value: null, label: t('common.noPayment')},
      ]}
      {...field}
    />
  );
}

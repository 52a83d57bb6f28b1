import {payment} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';

/** Each way of paying with its name, and last `unset`, which stands for having none. */
export function usePaymentOptions<const Unset>(unset: Unset) {
  const {t} = useTranslation();
  return [
    ...payment.options.map(value => ({
      value,
      label: t(`common.payments.${value}`),
    })),
    {value: unset, label: t('common.noPayment')},
  ];
}

import {payment} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/chip';
import {Sheet} from '../../../components/sheet';
import type {FilterModalProps} from './filter';

export function usePaymentChoices() {
  const {t} = useTranslation();
  return [
    ...payment.options.map(value => ({
      value,
      label: t(`common.payments.${value}`),
    })),
    {value: 'none' as const, label: t('common.noPayment')},
  ];
}

export function PaymentModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  return (
    <Sheet icon="card-outline" title={title} onClose={onClose}>
      <ChipGroup label={title}>
        {usePaymentChoices().map(({value, label}) => (
          <Chip
            key={value}
            label={label}
            selected={value === filters.payment}
            onPress={() => onApply({payment: value})}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

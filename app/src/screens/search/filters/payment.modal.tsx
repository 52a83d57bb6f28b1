import {Chip, ChipGroup} from '../../../components/chip';
import {Sheet} from '../../../components/sheet';
import {usePaymentOptions} from '../../../hooks/use-payment-options';
import type {FilterModalProps} from './filter';

export function PaymentFilterModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  return (
    <Sheet icon="card-outline" title={title} onClose={onClose}>
      <ChipGroup label={title}>
        {usePaymentOptions('none').map(({value, label}) => (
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

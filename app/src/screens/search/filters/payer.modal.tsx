import {Chip, ChipGroup} from '../../../components/chip';
import {Sheet} from '../../../components/sheet';
import {usePeople} from '../../../hooks/use-household';
import type {FilterModalProps} from './filter';

export function PayerFilterModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  return (
    <Sheet icon="person-outline" title={title} onClose={onClose}>
      <ChipGroup label={title}>
        {usePeople().map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            selected={id === filters.payerId}
            onPress={() => onApply({payerId: id})}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}

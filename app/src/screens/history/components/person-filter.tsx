import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Chip, ChipGroup} from '../../../components/chip';
import {usePeople} from '../../../hooks/use-household';

interface Props {
  /** Undefined for everyone. */
  value: string | undefined;
  onChange: (payerId: string | undefined) => void;
}

/** Shows nothing unless the book has had several people. */
export function PersonFilter({value, onChange}: Props) {
  const {t} = useTranslation();
  const people = usePeople();
  const everyone = {id: undefined, name: t('household.everyone')};
  return (
    people.length > 1 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="px-4">
        <ChipGroup label={t('household.payer.expense')}>
          {[everyone, ...people].map(({id, name}) => (
            <Chip
              key={id ?? ''}
              label={name}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipGroup>
      </ScrollView>
    )
  );
}

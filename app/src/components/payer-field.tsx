import type {Kind} from '@tsumoreshi/core/api/fields';
import {useTranslation} from 'react-i18next';
import {usePeople} from '../hooks/use-household';
import {Chip, ChipGroup} from './chip';
import {Field} from './field';

interface Props {
  kind: Kind;
  value: string | undefined;
  onChange: (payerId: string) => void;
}

/** Shows nothing in a member's own book. */
export function PayerField({kind, value, onChange}: Props) {
  const {t} = useTranslation();
  const people = usePeople().filter(
    ({id, hasLeft}) => !hasLeft || id === value,
  );
  const label = t(`household.payer.${kind}`);
  return (
    people.length > 0 && (
      <Field label={label}>
        <ChipGroup label={label}>
          {people.map(({id, name}) => (
            <Chip
              key={id}
              icon="person-outline"
              label={name}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </ChipGroup>
      </Field>
    )
  );
}

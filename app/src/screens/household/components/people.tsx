import type {Household, Person} from '@tsumoreshi/core/api/households';
import {currentPeople} from '@tsumoreshi/core/book/writes/households';
import {dayInJapan, monthOf} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/button';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useSync} from '../../../context/sync.context';
import {useDateText} from '../../../hooks/use-date-text';
import {RemovePersonModal} from '../remove-person.modal';
import {RenameModal} from '../rename.modal';

export function People({household}: {household: Household}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const {memberId} = useSync();
  const dateText = useDateText();
  const [chosen, setChosen] = useState<Person | null>(null);
  const people = currentPeople(household);
  const Modal = chosen?.id === memberId ? RenameModal : RemovePersonModal;

  const noteOf = ({id, joinedAt}: Person) =>
    [
      ...(id === memberId ? [t('people.you')] : []),
      id === household.founderId
        ? t('people.founder')
        : t('people.joined', {
            date: dateText.month(monthOf(dayInJapan(new Date(joinedAt)))),
          }),
    ].join(' · ');

  const actionOn = (person: Person) =>
    person.id === memberId ? (
      <IconButton
        icon="create-outline"
        label={t('name.change')}
        onPress={() => setChosen(person)}
      />
    ) : (
      household.founderId === memberId && (
        <IconButton
          icon="person-remove-outline"
          tone="danger"
          label={t('remove.label', {name: person.name})}
          onPress={() => setChosen(person)}
        />
      )
    );

  return (
    <>
      <RowGroup
        title={t('people.title', {
          count: people.length,
          most: LIMITS.householdPeople,
        })}>
        {people.map(person => (
          <GroupRow
            key={person.id}
            icon="person-outline"
            title={person.name}
            note={noteOf(person)}
            trailing={actionOn(person)}
          />
        ))}
      </RowGroup>
      {chosen && <Modal person={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

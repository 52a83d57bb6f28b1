import type {Person} from '@tsumoreshi/core/api/households';
import {currentPeople} from '@tsumoreshi/core/book/writes/households';
import {useTranslation} from 'react-i18next';
import {useSync} from '../context/sync.context';

const NOBODY: Person[] = [];

/** Whom the open book's entries can name, also those who have left. A member's own book has none. */
export function usePeople(): Person[] {
  const {book, household} = useSync();
  return household?.id === book.key ? household.people : NOBODY;
}

export const usePersonName = (id: string | undefined) =>
  usePeople().find(person => person.id === id)?.name;

/** Everyone who is in the household now, in one text. Empty without a household. */
export function useHouseholdNames(): string {
  const {t} = useTranslation();
  return currentPeople(useSync().household ?? {people: NOBODY})
    .map(({name}) => name)
    .join(t('common.listSeparator'));
}
